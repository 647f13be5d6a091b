import { differenceInMinutes, format, isThisYear, parseISO } from 'date-fns';
import { minutesInDay, minutesInHour } from 'date-fns/constants';

const numberFormat = new Intl.NumberFormat('en-IN');

export const formatNumber = (value: number): string => numberFormat.format(value);

/** `formatCount(2, 'answer')` is "2 answers". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Formats an ISO timestamp in the device's time zone. An ISO date without a time is the same in every time zone. */
export function formatDate(isoDate: string, pattern = 'd MMM yyyy'): string {
  return format(parseISO(isoDate), pattern);
}

/** Omits the current year. */
export function formatShortDate(isoDate: string): string {
  return formatDate(isoDate, isThisYear(parseISO(isoDate)) ? 'd MMM' : undefined);
}

/** "now", "5m", "2h" or "3d", then the date. */
export function formatAge(isoTimestamp: string): string {
  const minutes = differenceInMinutes(new Date(), parseISO(isoTimestamp));
  if (minutes < 1) return 'now';
  if (minutes < minutesInHour) return `${minutes}m`;
  if (minutes < minutesInDay) return `${Math.floor(minutes / minutesInHour)}h`;
  if (minutes < 7 * minutesInDay) return `${Math.floor(minutes / minutesInDay)}d`;
  return formatShortDate(isoTimestamp);
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function getInitials(name: string): string {
  const initials = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u)?.[0] ?? []);
  return [initials[0], initials.slice(1).at(-1)].join('').toUpperCase();
}
