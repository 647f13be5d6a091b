import { differenceInCalendarDays, isToday } from 'date-fns';
import type { Thread } from '../../services/api';
import { formatDate, formatShortDate } from '../../utils/format';

export const formatMessageTime = (isoTimestamp: string): string => formatDate(isoTimestamp, 'h:mm aaa');

export function formatMessageDay(isoTimestamp: string, weekdayPattern = 'EEEE'): string {
  const dayCount = differenceInCalendarDays(new Date(), isoTimestamp);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  return dayCount > 1 && dayCount < 7 ? formatDate(isoTimestamp, weekdayPattern) : formatShortDate(isoTimestamp);
}

export function formatThreadTime(isoTimestamp: string): string {
  return isToday(isoTimestamp) ? formatMessageTime(isoTimestamp) : formatMessageDay(isoTimestamp, 'EEE');
}

export function getThreadTitle({ member, status }: Thread): string {
  return member?.name ?? (status === 'deleted' ? 'Deleted member' : 'Unavailable member');
}
