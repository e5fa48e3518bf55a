import { createSampleExercises } from '../../../dev/sampleData/sampleExercises';
import { insertRows } from '../../../src/database/insertRows';
import { exercises } from '../../../src/database/schema/exercises';
import { listCustomExercises } from '../../../src/exercises/repositories/exerciseRepository';
import { openTestDatabase } from '../../support/testDatabase';

test.each([0, 250, 501])(
  'lists each of %i custom exercises once, across pages',
  async exerciseCount => {
    const database = await openTestDatabase();
    const customExercises = createSampleExercises(exerciseCount);
    await insertRows(database, exercises, customExercises);

    expect(await listCustomExercises(database)).toEqual(customExercises);
  },
);
