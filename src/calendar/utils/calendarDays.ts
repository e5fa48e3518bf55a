import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import {
  parseLocalDate,
  toLocalDate,
  type LocalDate,
} from '../../utils/localDate';

/** Indexed as in `Date.getDay()`. */
export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];
export const DAYS_PER_WEEK = 7;

export function getWeekday(localDate: LocalDate): number {
  return parseLocalDate(localDate).getDay();
}

/** The seven weekdays, starting with `firstWeekday`. */
export function listWeekdays(firstWeekday: number): number[] {
  return WEEKDAY_NAMES.map(
    (_, index) => (firstWeekday + index) % DAYS_PER_WEEK,
  );
}

export function shiftDate(localDate: LocalDate, dayOffset: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(localDate), dayOffset));
}

export function countDaysBetween(earlier: LocalDate, later: LocalDate): number {
  return differenceInCalendarDays(
    parseLocalDate(later),
    parseLocalDate(earlier),
  );
}

/** The 1st of the month that is `monthOffset` months after that of `localDate`. */
export function getMonthStart(
  localDate: LocalDate,
  monthOffset = 0,
): LocalDate {
  return toLocalDate(
    addMonths(startOfMonth(parseLocalDate(localDate)), monthOffset),
  );
}

export function listMonthDays(monthStart: LocalDate): LocalDate[] {
  const length = getDaysInMonth(parseLocalDate(monthStart));
  return Array.from({ length }, (_, index) => shiftDate(monthStart, index));
}
