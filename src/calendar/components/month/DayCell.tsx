import type { ReactElement } from 'react';
import type { DateData } from 'react-native-calendars';
import { useMonthGrid } from '../../hooks/MonthGridContext';
import { DayButton } from './DayButton';

/** Selects one day's state, so that only the days that change render again. */
export function DayCell({ date }: { date?: DateData }): ReactElement | null {
  const { month, selection } = useMonthGrid();
  if (!date) {
    return null;
  }
  const localDate = date.dateString;
  return (
    <DayButton
      localDate={localDate}
      dayOfMonth={date.day}
      today={selection.today}
      isSelected={localDate === selection.selectedDate}
      isTrained={month.trainedDays.includes(localDate)}
      isScheduled={month.scheduledDays.includes(localDate)}
      onSelect={selection.selectDate}
    />
  );
}
