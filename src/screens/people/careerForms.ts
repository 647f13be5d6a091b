import { format } from 'date-fns';
import { z } from 'zod';
import type { Experience, SaveExperienceBody } from '../../services/api';

export const MAX_CAREER_TEXT_LENGTH = 100;

export const YEAR_INPUT_PROPS = { keyboardType: 'number-pad', maxLength: 4, placeholder: 'YYYY' } as const;

const YEAR_MESSAGE = 'Enter a year, like 2019';

const isYear = (text: string): boolean => /^(19|20)\d\d$/.test(text);
const createCareerTextSchema = (message: string): z.ZodString =>
  z.string().trim().min(2, message).max(MAX_CAREER_TEXT_LENGTH);

export const qualificationFormSchema = z.object({
  title: createCareerTextSchema('Enter the degree or qualification'),
  institution: createCareerTextSchema('Enter the institution'),
  year: z.string().refine(isYear, YEAR_MESSAGE).transform(Number),
});

export type QualificationFormValues = z.input<typeof qualificationFormSchema>;

const experienceFieldsSchema = z.object({
  position: createCareerTextSchema('Enter your position'),
  organization: createCareerTextSchema('Enter the firm, chambers or company'),
  startMonth: z.string().min(1, 'Choose a month'),
  startYear: z.string().refine(isYear, YEAR_MESSAGE),
  isCurrent: z.boolean(),
  endMonth: z.string(),
  endYear: z.string(),
});

export type ExperienceFormValues = z.input<typeof experienceFieldsSchema>;

const getStartDate = ({ startYear, startMonth }: ExperienceFormValues): string => `${startYear}-${startMonth}-01`;
const getEndDate = ({ endYear, endMonth }: ExperienceFormValues): string => `${endYear}-${endMonth}-01`;

export const experienceFormSchema = experienceFieldsSchema
  .refine((values) => values.isCurrent || values.endMonth !== '', { path: ['endMonth'], message: 'Choose a month' })
  .refine((values) => values.isCurrent || isYear(values.endYear), { path: ['endYear'], message: YEAR_MESSAGE })
  .refine((values) => values.isCurrent || getEndDate(values) >= getStartDate(values), {
    path: ['endYear'],
    message: 'The end can’t be before the start',
  })
  .transform((values): SaveExperienceBody => ({
    position: values.position,
    organization: values.organization,
    startDate: getStartDate(values),
    endDate: values.isCurrent ? null : getEndDate(values),
  }));

export function getExperienceFormValues(experience: Experience | undefined): ExperienceFormValues {
  const [startYear = '', startMonth = ''] = experience?.startDate.split('-') ?? [];
  const [endYear = '', endMonth = ''] = experience?.endDate?.split('-') ?? [];
  return {
    position: experience?.position ?? '',
    organization: experience?.organization ?? '',
    startMonth,
    startYear,
    isCurrent: !experience?.endDate,
    endMonth,
    endYear,
  };
}

export const MONTH_OPTIONS = Array.from({ length: 12 }, (_, monthIndex) => {
  const date = new Date(2000, monthIndex);
  return { value: format(date, 'MM'), label: format(date, 'MMMM') };
});
