import { parseISO } from 'date-fns/parseISO';
import { toLocalDate, type LocalDate } from '../../utils/localDate';
import type { Occurrence, Recurrence } from '../models/schedule';
import { DAYS_PER_WEEK, getWeekday, shiftDate } from './calendarDays';

/** A schedule that repeats never ends. */
export function hasEndedBefore(
  { repeat, startDate }: Recurrence,
  localDate: LocalDate,
): boolean {
  return repeat === 'none' && startDate < localDate;
}

export function listSchedulesOnDay<Item extends Recurrence>(
  schedules: readonly Item[],
  localDate: LocalDate,
): Item[] {
  const weekday = getWeekday(localDate);
  return schedules.filter(({ startDate, repeat, weekdays }) => {
    switch (repeat) {
      case 'none':
        return localDate === startDate;
      case 'daily':
        return localDate >= startDate;
      case 'weekly':
        return localDate >= startDate && weekdays.includes(weekday);
    }
  });
}

/**
 * The first occurrence later than the instant `after`. When the clocks change,
 * a skipped time moves forward with them, and a repeated time occurs once.
 */
export function findNextOccurrence(
  recurrence: Recurrence,
  after: number,
): Occurrence | null {
  const { startDate, timeOfDay } = recurrence;
  const afterDate = toLocalDate(after);
  if (hasEndedBefore(recurrence, afterDate)) {
    return null;
  }
  const firstDate = startDate > afterDate ? startDate : afterDate;
  for (let dayOffset = 0; dayOffset <= DAYS_PER_WEEK; dayOffset++) {
    const localDate = shiftDate(firstDate, dayOffset);
    if (listSchedulesOnDay([recurrence], localDate).length > 0) {
      const startsAt = parseISO(`${localDate}T${timeOfDay}`).getTime();
      if (startsAt > after) {
        return { localDate, startsAt };
      }
    }
  }
  return null;
}

/** The first occurrence of any of `recurrences` later than the instant `after`. */
export function findEarliestOccurrence(
  recurrences: readonly Recurrence[],
  after: number,
): Occurrence | null {
  const [earliest] = recurrences
    .flatMap(recurrence => findNextOccurrence(recurrence, after) ?? [])
    .sort((a, b) => a.startsAt - b.startsAt);
  return earliest ?? null;
}

export function listNextOccurrences(
  recurrence: Recurrence,
  after: number,
  maxCount: number,
): Occurrence[] {
  const occurrences: Occurrence[] = [];
  let next = findNextOccurrence(recurrence, after);
  while (next && occurrences.length < maxCount) {
    occurrences.push(next);
    next = findNextOccurrence(recurrence, next.startsAt);
  }
  return occurrences;
}
