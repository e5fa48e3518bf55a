import { useMemo } from 'react';
import {
  useFirstLoggedDay,
  useTrainedDays,
} from '../../logs/hooks/useLoggedDays';
import type { LocalDate } from '../../utils/localDate';
import { getMonthStart, listMonthDays } from '../utils/calendarDays';
import { countSkippedDays } from '../utils/countSkippedDays';
import { listSchedulesOnDay } from '../utils/occurrences';
import { useSchedules } from './useSchedules';
import type { DaySelection } from './useDaySelection';

export interface CalendarMonth {
  monthStart: LocalDate;
  trainedDays: LocalDate[];
  scheduledDays: LocalDate[];
  /** Undefined while loading. `skipped` is null before the first log. */
  dayCounts?: { trained: number; skipped: number | null };
}

export function useCalendarMonth({
  selectedDate,
  today,
}: DaySelection): CalendarMonth {
  const monthStart = getMonthStart(selectedDate);
  const monthDays = useMemo(() => listMonthDays(monthStart), [monthStart]);
  const monthEnd = monthDays[monthDays.length - 1];
  const trainedDays = useTrainedDays(monthStart, monthEnd);
  const firstLoggedDay = useFirstLoggedDay();
  const schedules = useSchedules();
  const scheduledDays = useMemo(
    () =>
      monthDays.filter(
        day => listSchedulesOnDay(schedules ?? [], day).length > 0,
      ),
    [monthDays, schedules],
  );

  if (trainedDays === undefined || firstLoggedDay === undefined) {
    return { monthStart, trainedDays: [], scheduledDays };
  }
  const dayCounts = {
    trained: trainedDays.length,
    skipped: countSkippedDays({
      monthDays,
      trainedDays,
      firstLoggedDay,
      today,
    }),
  };
  return { monthStart, trainedDays, scheduledDays, dayCounts };
}
