import type { ReactElement } from 'react';
import { BlockedRemindersNotice } from '../calendar/components/BlockedRemindersNotice';
import { DayAgenda } from '../calendar/components/DayAgenda';
import { MonthCounters } from '../calendar/components/month/MonthCounters';
import { MonthGrid } from '../calendar/components/month/MonthGrid';
import { useCalendarMonth } from '../calendar/hooks/useCalendarMonth';
import { useDaySelection } from '../calendar/hooks/useDaySelection';
import { Button } from '../components/Button';
import { IconButton } from '../components/IconButton';
import { Screen } from '../components/screen/Screen';
import { ScreenScrollView } from '../components/screen/ScreenScrollView';
import { useRootNavigation } from '../navigation/hooks/useRootNavigation';
import { useStartWorkout } from '../navigation/hooks/useStartWorkout';

export function CalendarScreen(): ReactElement {
  const navigation = useRootNavigation();
  const startWorkout = useStartWorkout();
  const selection = useDaySelection();
  const month = useCalendarMonth(selection);
  const { today, selectedDate, selectDate } = selection;

  function openNewSchedule(): void {
    navigation.navigate('ScheduleEditor', { startDate: selectedDate });
  }

  return (
    <Screen
      title="Calendar"
      titleMode="large"
      actions={
        <>
          <Button
            isCompact
            variant="secondary"
            label="Today"
            onPress={() => selectDate(today)}
          />
          <IconButton
            variant="accent"
            icon="plus"
            label="New schedule"
            onPress={openNewSchedule}
          />
        </>
      }
    >
      <ScreenScrollView>
        <BlockedRemindersNotice />
        <MonthGrid month={month} selection={selection} />
        <MonthCounters dayCounts={month.dayCounts} />
        <DayAgenda
          localDate={selectedDate}
          today={today}
          onOpenSession={sessionId =>
            navigation.navigate('SessionDetail', { sessionId })
          }
          onEditSchedule={scheduleId =>
            navigation.navigate('ScheduleEditor', { scheduleId })
          }
          onStartWorkout={startWorkout}
          onLogWorkout={() =>
            navigation.navigate('SessionEditor', { localDate: selectedDate })
          }
          onScheduleWorkout={openNewSchedule}
        />
      </ScreenScrollView>
    </Screen>
  );
}
