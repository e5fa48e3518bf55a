import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { LoadingState } from '../../components/LoadingState';
import { Section } from '../../components/Section';
import { colors, spacing } from '../../constants/theme';
import { SessionRow } from '../../logs/components/SessionRow';
import { useDaySessions } from '../../logs/hooks/useLoggedDays';
import { formatDay } from '../../utils/formatDate';
import type { LocalDate } from '../../utils/localDate';
import { useSchedules } from '../hooks/useSchedules';
import { listSchedulesOnDay } from '../utils/occurrences';
import { ScheduleRow } from './ScheduleRow';

interface DayEntriesProps {
  localDate: LocalDate;
  today: LocalDate;
  onOpenSession: (sessionId: string) => unknown;
  onEditSchedule: (scheduleId: string) => unknown;
  onStartWorkout: (workoutId: string) => unknown;
}

interface DayAgendaProps extends DayEntriesProps {
  onLogWorkout: () => unknown;
  onScheduleWorkout: () => unknown;
}

function getEmptyMessage(localDate: LocalDate, today: LocalDate): string {
  if (localDate === today) {
    return 'Nothing logged or scheduled yet';
  }
  return localDate < today ? 'Nothing logged' : 'Nothing scheduled';
}

function DayEntries({
  localDate,
  today,
  onOpenSession,
  onEditSchedule,
  onStartWorkout,
}: DayEntriesProps): ReactElement {
  const sessions = useDaySessions(localDate);
  const allSchedules = useSchedules();
  if (!sessions || !allSchedules) {
    return <LoadingState />;
  }
  const schedules = listSchedulesOnDay(allSchedules, localDate);
  return (
    <ListCard>
      {sessions.map(session => (
        <SessionRow
          key={session.id}
          session={session}
          onPress={() => onOpenSession(session.id)}
        />
      ))}
      {schedules.map(schedule => (
        <ScheduleRow
          key={schedule.id}
          schedule={schedule}
          onEdit={() => onEditSchedule(schedule.id)}
          onStart={() => onStartWorkout(schedule.workoutId)}
        />
      ))}
      {sessions.length === 0 && schedules.length === 0 && (
        <ListRow
          title={getEmptyMessage(localDate, today)}
          titleColor={colors.secondaryText}
        />
      )}
    </ListCard>
  );
}

/** One day's sessions and schedules, and the actions that add to them. */
export function DayAgenda({
  onLogWorkout,
  onScheduleWorkout,
  ...entriesProps
}: DayAgendaProps): ReactElement {
  const { localDate, today } = entriesProps;
  return (
    <Section title={formatDay(localDate, 'long', today)}>
      <DayEntries {...entriesProps} />
      <View style={styles.actions}>
        {localDate <= today && (
          <Button
            isCompact
            variant="secondary"
            icon="clipboard-check-outline"
            label="Log a workout"
            onPress={onLogWorkout}
            style={styles.action}
          />
        )}
        {localDate >= today && (
          <Button
            isCompact
            variant="tinted"
            icon="calendar-plus"
            label="Schedule"
            accessibleName="Schedule a workout"
            onPress={onScheduleWorkout}
            style={styles.action}
          />
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
