import type { Queryable } from '../../src/database/database';
import { insertRows } from '../../src/database/insertRows';
import { sessions, setLogs } from '../../src/database/schema/logs';
import type { Metric } from '../../src/exercises/models/metrics';
import { recomputeRecords } from '../../src/logs/repositories/recordRepository';
import { setExerciseTracked } from '../../src/logs/repositories/trackedExerciseRepository';
import type { Workout } from '../../src/workouts/models/workout';
import { saveWorkout } from '../../src/workouts/repositories/workoutRepository';
import { listExerciseIds } from '../../src/workouts/utils/blockIds';
import { createSampleHistory } from './sampleHistory';
import { createSampleRandom } from './sampleRandom';
import { createSampleWorkouts, EXERCISE_IDS_BY_SLUG } from './sampleWorkouts';

const TRACKED_METRICS_BY_SLUG: Record<string, Metric> = {
  'assisted-pull-up': 'weight',
  'barbell-back-squat': 'weight',
  'barbell-bench-press': 'weight',
  plank: 'time',
  'push-up': 'reps',
  'rowing-machine': 'distance',
};

interface SampleDataOptions {
  now: number;
  /** At least 1, unless `setLogCount` is 0. */
  workoutCount: number;
  setLogCount: number;
  /** Determines the ids too, so a second call on one database needs another. */
  seed?: number;
}

/** Inserts workouts, their history and tracked exercises. Returns the workouts. */
export async function insertSampleData(
  transaction: Queryable,
  { now, workoutCount, setLogCount, seed = 1 }: SampleDataOptions,
): Promise<Workout[]> {
  const random = createSampleRandom(seed);
  const workouts = createSampleWorkouts(workoutCount, now, random.createId);
  for (const workout of workouts) {
    await saveWorkout(transaction, workout);
  }
  const history = createSampleHistory(workouts, setLogCount, now, random);
  await insertRows(
    transaction,
    sessions,
    history.map(entry => entry.session),
  );
  await insertRows(
    transaction,
    setLogs,
    history.flatMap(entry => entry.sets),
  );
  await recomputeRecords(
    transaction,
    listExerciseIds(workouts.flatMap(workout => workout.blocks)),
  );
  for (const [slug, metric] of Object.entries(TRACKED_METRICS_BY_SLUG)) {
    const exerciseId = EXERCISE_IDS_BY_SLUG[slug];
    await setExerciseTracked(transaction, { exerciseId, metric }, true);
  }
  return workouts;
}
