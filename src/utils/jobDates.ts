import { differenceInCalendarDays, formatISO, parseISO } from 'date-fns';
import { formatShortDate } from './format';

const RELATIVE_DAY_LIMIT = 7;

const getDaysUntil = (isoDate: string): number => differenceInCalendarDays(parseISO(isoDate), new Date());

/** The calendar day of `date` on this device. */
export const formatIsoDate = (date: Date): string => formatISO(date, { representation: 'date' });

/** "today", "yesterday" or "3 days ago", then the date. */
export function formatPastDay(isoTimestamp: string): string {
  const dayCount = -getDaysUntil(isoTimestamp);
  if (dayCount <= 0) return 'today';
  if (dayCount === 1) return 'yesterday';
  return dayCount < RELATIVE_DAY_LIMIT ? `${dayCount} days ago` : formatShortDate(isoTimestamp);
}

export const isClosingSoon = (closesOn: string): boolean => getDaysUntil(closesOn) < RELATIVE_DAY_LIMIT;

/** Describes an open job's closing date, which may be yesterday on a device east of the poster. */
export function describeClosingDate(closesOn: string): string {
  const dayCount = getDaysUntil(closesOn);
  if (dayCount <= 0) return 'Closes today';
  if (dayCount === 1) return 'Closes tomorrow';
  return isClosingSoon(closesOn) ? `Closes in ${dayCount} days` : `Closes ${formatShortDate(closesOn)}`;
}
