import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Card } from '../../../components/Card';
import { colors, spacing } from '../../../constants/theme';
import { useServices } from '../../../contexts/ServicesContext';
import {
  MonthGridContext,
  type MonthGridState,
} from '../../hooks/MonthGridContext';
import { DayCell } from './DayCell';
import { MonthHeader } from './MonthHeader';
import { MonthLegend } from './MonthLegend';

const MemoizedCalendar = memo(Calendar);

const CALENDAR_THEME = {
  calendarBackground: colors.transparent,
  weekVerticalMargin: 0,
};

/** The distance in points after which a drag is a swipe or a scroll. */
const DRAG_THRESHOLD = 24;

export function MonthGrid(state: MonthGridState): ReactElement {
  const { locale } = useServices();
  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted) {
        state.selection.shiftMonth(translationX < 0 ? 1 : -1);
      }
    });

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <Card style={styles.card}>
        <MonthGridContext value={state}>
          <MemoizedCalendar
            hideExtraDays
            // Despite its name, the calendar follows every change of this prop.
            initialDate={state.month.monthStart}
            firstDay={locale.firstWeekday}
            customHeader={MonthHeader}
            dayComponent={DayCell}
            theme={CALENDAR_THEME}
            style={styles.calendar}
          />
        </MonthGridContext>
        <MonthLegend />
      </Card>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // Leaves seven columns of 44 pt on a screen that is 360 pt wide.
  card: { padding: spacing.sm, gap: spacing.xxs },
  calendar: { paddingLeft: 0, paddingRight: 0 },
});
