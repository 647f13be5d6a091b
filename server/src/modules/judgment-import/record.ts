import { z } from 'zod';
import { practiceAreaEnum } from '../../db/schema/columns.js';
import { createTextSchema, practiceAreasSchema } from '../../utils/schemas.js';

const MAX_TEXT_LENGTH = 10_000_000;
const MIN_DECISION_DATE = '1600-01-01';
const MAX_DECISION_DATE = '2099-12-31';

function normalizePracticeArea(name: string): string {
  return practiceAreaEnum.enumValues.find((area) => area.toLowerCase() === name.trim().toLowerCase()) ?? name;
}

const judgmentRecordSchema = z.object({
  id: z.union([createTextSchema(1, 200), z.int().transform(String)], 'Expected a string or an integer').nullish(),
  title: createTextSchema(1, 2000),
  court: createTextSchema(1, 200),
  decidedOn: z
    .string()
    .trim()
    .pipe(z.iso.date({ error: ({ input }) => `Expected a date as YYYY-MM-DD, received ${JSON.stringify(input)}` }))
    .refine((date) => date >= MIN_DECISION_DATE && date <= MAX_DECISION_DATE, {
      error: `Expected a date from ${MIN_DECISION_DATE} to ${MAX_DECISION_DATE}`,
      when: ({ issues }) => issues.length === 0,
    }),
  citation: createTextSchema(0, 500).nullish(),
  text: createTextSchema(1, MAX_TEXT_LENGTH),
  practiceAreas: z.array(z.string().transform(normalizePracticeArea)).pipe(practiceAreasSchema).nullish(),
  isFree: z.boolean().nullish(),
  isLandmark: z.boolean().nullish(),
});

export type JudgmentRecord = z.output<typeof judgmentRecordSchema>;

/** Validates `value`, or throws an error that names each invalid field. */
export function parseJudgmentRecord(value: unknown): JudgmentRecord {
  const { data, error } = judgmentRecordSchema.safeParse(value, {
    error: ({ input }) => (input === undefined ? 'Required field is missing' : undefined),
  });
  if (error) {
    throw new Error(error.issues.map(({ path, message }) => `${path.join('.') || 'record'}: ${message}`).join('; '));
  }
  return data;
}
