import { tz, TZDate } from '@date-fns/tz';
import { addDays, addYears, formatISO, parseISO, startOfDay } from 'date-fns';
import { ApiError } from '../../utils/errors.js';

const formatIsoDate = (date: Date): string => formatISO(date, { representation: 'date' });

/** Returns the first instant after the day `closesOn` in `timeZone`. That day is from today to one year ahead. */
export function calculateClosingTime(closesOn: string, timeZone: string, now: Date): Date {
  const localNow = new TZDate(now, timeZone);
  if (closesOn < formatIsoDate(localNow) || closesOn > formatIsoDate(addYears(localNow, 1))) {
    throw new ApiError(400, 'invalid_closing_date', `closesOn ${closesOn} is not between today and one year ahead`);
  }
  const closingDay = parseISO(closesOn, { in: tz(timeZone) });
  return new Date(startOfDay(addDays(closingDay, 1)).getTime());
}
