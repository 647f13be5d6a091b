import { tz } from '@date-fns/tz';
import { addDays, addMonths, formatISO, max, parseISO, startOfDay, startOfMonth } from 'date-fns';
import type { CounterKind } from '../../db/schema/plans.js';

export interface UsagePeriod {
  usedCount: number;
  startsOn: string;
  resetsAt: Date;
}

const PERIOD_UNITS = {
  posts: { getStart: startOfDay, addPeriods: addDays },
  applications: { getStart: startOfMonth, addPeriods: addMonths },
};

/**
 * Returns `latestPeriod` until it ends, then an unused day or month in `timeZone`. The new period is later
 * on the calendar than `latestPeriod`, so a change of time zone never grants the same date twice.
 */
export function getCurrentPeriod(
  kind: CounterKind,
  latestPeriod: UsagePeriod | null,
  timeZone: string,
  now: Date,
): UsagePeriod {
  if (latestPeriod && latestPeriod.resetsAt > now) {
    return latestPeriod;
  }
  const { getStart, addPeriods } = PERIOD_UNITS[kind];
  const options = { in: tz(timeZone) };
  const earliestStart = latestPeriod ? addPeriods(parseISO(latestPeriod.startsOn, options), 1) : now;
  const start = getStart(max([now, earliestStart]), options);
  return {
    usedCount: 0,
    startsOn: formatISO(start, { representation: 'date' }),
    resetsAt: new Date(getStart(addPeriods(start, 1)).getTime()),
  };
}
