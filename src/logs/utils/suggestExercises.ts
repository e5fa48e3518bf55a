import type { LoggedExercise, PersonalRecord } from '../models/personalRecord';
import { rankMetrics } from './recordMetrics';

const SUGGESTION_COUNT = 5;

export interface TrackingSuggestion {
  exercise: LoggedExercise;
  best: PersonalRecord;
}

function getScore({ exercise, best }: TrackingSuggestion): number {
  const isFlexibility = ['stretch', 'mobility'].includes(exercise.type);
  return 2 * Number(!isFlexibility) + Number(best.metric === 'weight');
}

/** Ranks the heaviest lifts first and stretches last, each in its main metric. */
export function suggestExercises(
  exercises: readonly LoggedExercise[],
  allBests: readonly PersonalRecord[],
): TrackingSuggestion[] {
  return exercises
    .flatMap(exercise => {
      const bests = allBests.filter(best => best.exerciseId === exercise.id);
      const [mainMetric] = rankMetrics(
        exercise,
        bests.map(best => best.metric),
      );
      return bests
        .filter(best => best.metric === mainMetric)
        .map(best => ({ exercise, best }));
    })
    .sort((a, b) => getScore(b) - getScore(a) || b.best.value - a.best.value)
    .slice(0, SUGGESTION_COUNT);
}
