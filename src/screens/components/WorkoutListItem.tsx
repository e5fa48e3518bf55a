import { memo, type ReactElement } from 'react';
import { NextSchedule } from '../../calendar/components/NextSchedule';
import { useRootNavigation } from '../../navigation/hooks/useRootNavigation';
import { useStartWorkout } from '../../navigation/hooks/useStartWorkout';
import { useWorkoutEditorNavigation } from '../../navigation/hooks/useWorkoutEditorNavigation';
import { WorkoutCard } from '../../workouts/components/WorkoutCard';
import type { WorkoutSummary } from '../../workouts/models/workout';

/** A workout's card, joined to the timer, the calendar and sharing. */
export const WorkoutListItem = memo(function WorkoutListItem({
  workout,
}: {
  workout: WorkoutSummary;
}): ReactElement {
  const navigation = useRootNavigation();
  const { openWorkout } = useWorkoutEditorNavigation();
  const startWorkout = useStartWorkout();
  const workoutId = workout.id;
  return (
    <WorkoutCard
      workout={workout}
      nextSchedule={<NextSchedule workoutId={workoutId} />}
      onOpen={() => openWorkout(workoutId)}
      onStart={() => startWorkout(workoutId)}
      menuOptions={[
        {
          label: 'Schedule',
          icon: 'calendar-plus',
          onPress: () => navigation.navigate('ScheduleEditor', { workoutId }),
        },
        {
          label: 'Share',
          icon: 'export-variant',
          onPress: () => navigation.navigate('ShareWorkout', { workoutId }),
        },
        {
          label: 'Log without the timer',
          icon: 'clipboard-check-outline',
          onPress: () => navigation.navigate('SessionEditor', { workoutId }),
        },
      ]}
    />
  );
});
