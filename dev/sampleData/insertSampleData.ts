import type { Queryable } from '../../src/database/database';
import { insertRows } from '../../src/database/insertRows';
import { sessions, setLogs } from '../../src/database/schema/logs';
import { recomputeRecords } from '../../src/logs/repositories/recordRepository';
import type { Workout } from '../../src/workouts/models/workout';
import { saveWorkout } from '../../src/workouts/repositories/workoutRepository';
import { listExerciseIds } from '../../src/workouts/utils/blockIds';
import { createSampleHistory } from './sampleHistory';
import { createSampleRandom } from './sampleRandom';
import { createSampleWorkouts } from './sampleWorkouts';

interface SampleDataOptions {
  now: number;
  /** At least 1, unless `setLogCount` is 0. */
  workoutCount: number;
  setLogCount: number;
  /** Determines the ids too, so a second call on one database needs another. */
  seed?: number;
}

/** Inserts workouts, their history and its records. Returns the workouts. */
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
  return workouts;
}
