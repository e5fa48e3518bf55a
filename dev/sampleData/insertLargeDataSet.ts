import type { Queryable } from '../../src/database/database';
import { insertRows } from '../../src/database/insertRows';
import { exercises } from '../../src/database/schema/exercises';
import { insertSampleData } from './insertSampleData';
import { createSampleLibrary } from './sampleExercises';

const EXERCISE_COUNT = 3400;
const HISTORY_SIZE = { workoutCount: 500, setLogCount: 200_000 };

/** Its ids are fixed, so a second call on one database rejects. */
export async function insertLargeDataSet(
  transaction: Queryable,
  now: number,
): Promise<void> {
  const customExercises = createSampleLibrary(EXERCISE_COUNT).filter(
    exercise => !exercise.isBuiltIn,
  );
  await insertRows(transaction, exercises, customExercises);
  await insertSampleData(transaction, { now, ...HISTORY_SIZE });
}
