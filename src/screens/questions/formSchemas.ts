import { z } from 'zod';
import { PracticeArea } from '../../services/api';

export const MAX_TITLE_LENGTH = 150;
export const MAX_BODY_LENGTH = 10_000;

export const answerFormSchema = z.object({
  body: z.string().trim().min(1, 'Write your answer').max(MAX_BODY_LENGTH),
  quotedParagraphId: z.string().nullable(),
});

export const questionFormSchema = answerFormSchema.extend({
  title: z.string().trim().min(10, 'Use at least 10 characters').max(MAX_TITLE_LENGTH),
  body: z.string().trim().min(1, 'Add the facts that matter').max(MAX_BODY_LENGTH),
  tags: z
    .array(z.enum(PracticeArea))
    .min(1, 'Choose at least one practice area')
    .max(5, 'Choose up to five practice areas'),
});
