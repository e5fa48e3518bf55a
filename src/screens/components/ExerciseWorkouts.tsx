import type { ReactElement } from 'react';
import { Section } from '../../components/Section';
import { WorkoutRows } from '../../workouts/components/WorkoutRows';
import { useWorkoutSummaries } from '../../workouts/hooks/useWorkouts';
import type { WorkoutSummary } from '../../workouts/models/workout';

interface ExerciseWorkoutsProps {
  exerciseId: string;
  onPress?: (workout: WorkoutSummary) => unknown;
}

/** The workouts that use one exercise. */
export function ExerciseWorkouts({
  exerciseId,
  onPress,
}: ExerciseWorkoutsProps): ReactElement | null {
  const workouts = useWorkoutSummaries({ exerciseId });
  if (!workouts.items?.length) {
    return null;
  }
  return (
    <Section title="In your workouts">
      <WorkoutRows workouts={workouts} onPress={onPress} />
    </Section>
  );
}
