import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { CalendarDate, Timestamp } from './request';

export function toCalendarDate(date: Date): CalendarDate {
  return format(date, 'yyyy-MM-dd');
}

/** Formats in the local time zone, as `January 10, 2027`. */
export function formatLongDate(date: CalendarDate | Timestamp): string {
  return format(parseISO(date), 'MMMM d, yyyy');
}

/** Formats as `2:41 p.m.` on the same day as `now`, otherwise as `Jan 8, 2:41 p.m.`. */
export function formatRecentTime(timestamp: Timestamp, now: Date): string {
  const date = parseISO(timestamp);
  const isSameDay = toCalendarDate(date) === toCalendarDate(now);
  return format(date, isSameDay ? 'h:mm aaaa' : 'MMM d, h:mm aaaa');
}
