import { createContext } from 'react';
import { useRequiredContext } from '../../contexts/useRequiredContext';
import type { CalendarMonth } from './useCalendarMonth';
import type { DaySelection } from './useDaySelection';

export interface MonthGridState {
  month: CalendarMonth;
  selection: DaySelection;
}

/** react-native-calendars passes no custom props to its day component. */
export const MonthGridContext = createContext<MonthGridState | null>(null);

export function useMonthGrid(): MonthGridState {
  return useRequiredContext(MonthGridContext, 'MonthGridContext');
}
