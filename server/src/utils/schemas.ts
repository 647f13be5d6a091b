import { z } from 'zod';
import { practiceAreaEnum } from '../db/schema/columns.js';

/** Trimmed text that PostgreSQL can store. Every free-text input uses this schema. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine((text) => text.isWellFormed() && !text.includes('\0'), 'Text contains NUL or an unpaired surrogate');
}

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** Lower-cased, so that ids from a request compare equal to ids from the database. */
export const idSchema = z.uuid().toLowerCase();
export const timeZoneSchema = z.string().max(64).refine(isTimeZone, 'Expected an IANA time zone');
export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());
export const practiceAreaSchema = z.enum(practiceAreaEnum.enumValues).meta({ id: 'PracticeArea' });
export const practiceAreasSchema = z
  .array(practiceAreaSchema)
  .max(practiceAreaEnum.enumValues.length)
  .overwrite((practiceAreas) => [...new Set(practiceAreas)]);

/** The `response` of a route that returns nothing. */
export const noContentResponse = { 204: z.void() };
