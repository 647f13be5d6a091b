import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../utils/pagination.js';
import { createTextSchema, practiceAreaSchema } from '../../utils/schemas.js';
import { relatedMemberSchema } from '../relationships/schemas.js';

export const memberSearchQuerySchema = pageQuerySchema.extend({
  query: createTextSchema(0, 100).default(''),
  practiceArea: practiceAreaSchema.optional(),
  jurisdiction: createTextSchema(0, 100).default(''),
});

const suggestedMemberSchema = relatedMemberSchema
  .extend({ mutualConnectionName: z.string().nullable(), sharedPracticeArea: practiceAreaSchema.nullable() })
  .meta({ id: 'SuggestedMember' });

export const suggestedMemberPageSchema = createPageSchema(suggestedMemberSchema).meta({ id: 'SuggestedMemberPage' });

export type MemberSearchQuery = z.output<typeof memberSearchQuerySchema>;
export type SuggestedMember = z.output<typeof suggestedMemberSchema>;
