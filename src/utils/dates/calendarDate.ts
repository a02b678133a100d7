import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A local calendar date, `YYYY-MM-DD`, that is the same in every time zone. */
export type CalendarDate = string;

const DEFAULT_VALIDITY_DAYS = 30;

export function toCalendarDate(date: Date): CalendarDate {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Returns local midnight of `calendarDate`. */
export function parseCalendarDate(calendarDate: CalendarDate): Date {
  return parseISO(calendarDate);
}

export function getDefaultValidUntil(now: Date): CalendarDate {
  return toCalendarDate(addDays(now, DEFAULT_VALIDITY_DAYS));
}

/** `validUntil` is inclusive. */
export function isExpired(validUntil: CalendarDate, now: Date): boolean {
  return toCalendarDate(now) > validUntil;
}
