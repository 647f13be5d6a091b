import { z } from 'zod';
import { createTextSchema, practiceAreaSchema, practiceAreasSchema, timeZoneSchema } from '../../utils/schemas.js';
import { memberSummarySchema, roleSchema } from '../members/summary.js';

export const accountSchema = memberSummarySchema
  .extend({
    email: z.string(),
    jurisdiction: z.string(),
    practiceAreas: z.array(practiceAreaSchema),
    timeZone: z.string(),
    isStaff: z.boolean(),
    isOnboarded: z.boolean(),
  })
  .meta({ id: 'Account' });

export const onboardingBodySchema = z.object({
  name: createTextSchema(2, 80),
  role: roleSchema,
  jurisdiction: createTextSchema(2, 80),
  practiceAreas: practiceAreasSchema.min(1),
});

export const timeZoneBodySchema = z.object({ timeZone: timeZoneSchema });
export const deleteAccountBodySchema = z.object({ confirmation: z.literal('DELETE') });

export type Account = z.output<typeof accountSchema>;
export type OnboardingBody = z.output<typeof onboardingBodySchema>;
