import { seededCatalog } from '../../../src/database/schema/exercises';
import { seedBuiltInExercises } from '../../../src/exercises/repositories/catalogRepository';
import {
  listExercisePreferences,
  listExercises,
  saveExercise,
  updateExercisePreference,
} from '../../../src/exercises/repositories/exerciseRepository';
import { buildCustomExercise, getBuiltIn } from '../../support/builders';
import { openTestDatabase } from '../../support/testDatabase';

const plank = getBuiltIn('plank');

async function seedChangedCatalog(database) {
  await database.update(seededCatalog).set({ checksum: 'previous' });
  await seedBuiltInExercises(database);
}

test('seeds 340 exercises into a new database', async () => {
  const database = await openTestDatabase();

  expect(await listExercises(database)).toHaveLength(340);
});

test('writes nothing while the catalog is unchanged', async () => {
  const database = await openTestDatabase();
  const runTransaction = jest.spyOn(database, 'runTransaction');

  await seedBuiltInExercises(database);

  expect(runTransaction).not.toHaveBeenCalled();
});

test('a changed catalog updates the built-in exercises', async () => {
  const database = await openTestDatabase();
  await saveExercise(database, { ...plank, name: 'Outdated', isPerSide: true });

  await seedChangedCatalog(database);

  expect(await listExercises(database)).toContainEqual(plank);
});

test('a changed catalog keeps custom exercises', async () => {
  const database = await openTestDatabase();
  const customExercise = buildCustomExercise();
  await saveExercise(database, customExercise);

  await seedChangedCatalog(database);

  expect(await listExercises(database)).toContainEqual(customExercise);
});

test('a changed catalog keeps favourites', async () => {
  const database = await openTestDatabase();
  await updateExercisePreference(database, plank.id, { isFavorite: true });

  await seedChangedCatalog(database);

  expect(await listExercisePreferences(database)).toEqual([
    { exerciseId: plank.id, isFavorite: true, isExcluded: false },
  ]);
});
