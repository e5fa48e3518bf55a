import { formatDay, formatTimeOfDay } from '../../utils/formatDate';
import type { LocalDate } from '../../utils/localDate';
import type { Occurrence, Recurrence } from '../models/schedule';
import {
  countDaysBetween,
  DAYS_PER_WEEK,
  getWeekday,
  listWeekdays,
  WEEKDAY_NAMES,
} from './calendarDays';

function abbreviateWeekday(weekday: number): string {
  return WEEKDAY_NAMES[weekday].slice(0, 3);
}

function formatUpcomingDay(localDate: LocalDate, today: LocalDate): string {
  const dayCount = countDaysBetween(today, localDate);
  if (dayCount === 0) {
    return 'Today';
  }
  if (dayCount === 1) {
    return 'Tomorrow';
  }
  return dayCount < DAYS_PER_WEEK
    ? abbreviateWeekday(getWeekday(localDate))
    : formatDay(localDate, 'short', today);
}

/** "Today, 18:00", "Mon, 12:30", or from a week ahead "15 Jan, 18:00". */
export function formatOccurrence(
  { localDate, startsAt }: Occurrence,
  today: LocalDate,
): string {
  return `${formatUpcomingDay(localDate, today)}, ${formatTimeOfDay(startsAt)}`;
}

/** "Once", "Every day", "Every Friday" or "Mon, Wed, Fri" */
export function formatRepeatRule(
  { repeat, weekdays }: Recurrence,
  firstWeekday: number,
): string {
  if (repeat === 'none') {
    return 'Once';
  }
  if (repeat === 'daily' || weekdays.length === DAYS_PER_WEEK) {
    return 'Every day';
  }
  if (weekdays.length === 1) {
    return `Every ${WEEKDAY_NAMES[weekdays[0]]}`;
  }
  return listWeekdays(firstWeekday)
    .filter(weekday => weekdays.includes(weekday))
    .map(abbreviateWeekday)
    .join(', ');
}
