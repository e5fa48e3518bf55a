import { useWorkoutSummaries } from '../../workouts/hooks/useWorkouts';
import type { WorkoutSummary } from '../../workouts/models/workout';

/** Returns undefined while loading, and if the workout does not exist. */
export function useWorkoutSummary(
  workoutId: string,
): WorkoutSummary | undefined {
  return useWorkoutSummaries({ workoutIds: [workoutId] }).items?.[0];
}
