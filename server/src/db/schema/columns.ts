import { pgEnum, timestamp, uuid } from 'drizzle-orm/pg-core';

export const practiceAreaEnum = pgEnum('practice_area', [
  'Administrative',
  'Arbitration',
  'Civil',
  'Constitutional',
  'Consumer',
  'Corporate',
  'Criminal',
  'Environment',
  'Family',
  'Insolvency',
  'Intellectual property',
  'Labour',
  'Property',
  'Tax',
  'Technology',
]);

export type PracticeArea = (typeof practiceAreaEnum.enumValues)[number];

export const defineId = () => uuid().primaryKey().defaultRandom();

/** Millisecond precision matches a JavaScript `Date`, which keeps timestamp cursors exact. */
export const defineTimestamp = () => timestamp({ withTimezone: true, precision: 3 });

export const definePracticeAreas = () => practiceAreaEnum().array().notNull().default([]);
