import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { type CalendarDate, parseCalendarDate } from './calendarDate';

/** `Jan 7, 2027`. The month is a word, so the date is unambiguous in every region. */
export function formatDate(date: Date): string {
  return format(date, 'MMM d, yyyy');
}

export function formatCalendarDate(calendarDate: CalendarDate): string {
  return formatDate(parseCalendarDate(calendarDate));
}

/** `today`, `yesterday`, `Jan 5`, or the full date outside the year of `now`. */
export function formatRelativeDate(date: Date, now: Date): string {
  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount === 0) return 'today';
  if (dayCount === 1) return 'yesterday';
  return date.getFullYear() === now.getFullYear() ? format(date, 'MMM d') : formatDate(date);
}

/** `Jan 7, 2027, 3:05 PM`. */
export function formatTimestamp(timestamp: string): string {
  const date = new Date(timestamp);
  return `${formatDate(date)}, ${format(date, 'h:mm a')}`;
}
