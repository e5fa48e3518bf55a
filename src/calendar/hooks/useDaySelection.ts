import { useCallback, useState } from 'react';
import { toLocalDate, type LocalDate } from '../../utils/localDate';
import { getMonthStart } from '../utils/calendarDays';
import { useNow } from './useNow';

export interface DaySelection {
  today: LocalDate;
  /** The calendar shows the month of this day. */
  selectedDate: LocalDate;
  selectDate: (localDate: LocalDate) => void;
  /** Selects today if the new month contains it, else the 1st. */
  shiftMonth: (monthOffset: number) => void;
}

/** While today is selected, the selection moves with it at midnight. */
export function useDaySelection(): DaySelection {
  const today = toLocalDate(useNow());
  const [otherDate, setOtherDate] = useState<LocalDate | null>(null);
  const selectedDate = otherDate ?? today;

  const selectDate = useCallback(
    (localDate: LocalDate) =>
      setOtherDate(localDate === today ? null : localDate),
    [today],
  );

  function shiftMonth(monthOffset: number): void {
    const monthStart = getMonthStart(selectedDate, monthOffset);
    selectDate(monthStart === getMonthStart(today) ? today : monthStart);
  }

  return { today, selectedDate, selectDate, shiftMonth };
}
