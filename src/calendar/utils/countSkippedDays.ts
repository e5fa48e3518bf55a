import type { LocalDate } from '../../utils/localDate';

interface MonthHistory {
  monthDays: readonly LocalDate[];
  trainedDays: readonly LocalDate[];
  /** The first of the whole history, or null if there is none. */
  firstLoggedDay: LocalDate | null;
  today: LocalDate;
}

/** Returns null before the first log. Today is not skipped until it is over. */
export function countSkippedDays({
  monthDays,
  trainedDays,
  firstLoggedDay,
  today,
}: MonthHistory): number | null {
  if (firstLoggedDay === null) {
    return null;
  }
  return monthDays.filter(
    day => day >= firstLoggedDay && day < today && !trainedDays.includes(day),
  ).length;
}
