import { format } from 'date-fns/format';
import { lightFormat } from 'date-fns/lightFormat';
import { type LocalDate, parseLocalDate, toLocalDate } from './localDate';

const DAY_PATTERNS = {
  /** "8 Jan" */
  short: 'd MMM',
  /** "Fri 8 Jan" */
  medium: 'EEE d MMM',
  /** "Friday 8 January" */
  long: 'EEEE d MMMM',
};

/** Appends the year if `today` is given and lies in another one. */
export function formatDay(
  localDate: LocalDate,
  length: keyof typeof DAY_PATTERNS,
  today: LocalDate = localDate,
): string {
  const date = parseLocalDate(localDate);
  const text = format(date, DAY_PATTERNS[length]);
  const year = date.getFullYear();
  return year === parseLocalDate(today).getFullYear()
    ? text
    : `${text} ${year}`;
}

/** "January 2027" */
export function formatMonth(localDate: LocalDate): string {
  return format(parseLocalDate(localDate), 'MMMM yyyy');
}

/** "18:02", in the device's time zone. */
export function formatTimeOfDay(instant: number | Date): string {
  return lightFormat(instant, 'HH:mm');
}

/** "8 Jan, 18:02", in the device's time zone. */
export function formatDayAndTime(
  instant: number,
  length: keyof typeof DAY_PATTERNS,
  today: LocalDate,
): string {
  const day = formatDay(toLocalDate(instant), length, today);
  return `${day}, ${formatTimeOfDay(instant)}`;
}
