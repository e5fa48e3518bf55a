import { toRoundedDurationQuantity } from '../../utils/formatDuration';
import { formatCount } from '../../utils/formatNumber';
import { joinQuantity } from '../../utils/quantity';
import type { WorkoutSummary } from '../models/workout';

/** "48 min · 6 exercises" */
export function formatWorkoutTotals(workout: WorkoutSummary): string {
  const duration = toRoundedDurationQuantity(workout.estimatedDurationSec);
  return `${joinQuantity(duration)} · ${formatCount(workout.exerciseCount, 'exercise')}`;
}
