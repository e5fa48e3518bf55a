import { createFakePhotoStore } from '../../../dev/fakes/fakePhotoStore';
import { sweepOrphanPhotos } from '../../../src/exercises/operations/sweepOrphanPhotos';
import { saveExercise } from '../../../src/exercises/repositories/exerciseRepository';
import { buildCustomExercise } from '../../support/builders';
import { openTestDatabase } from '../../support/testDatabase';

let database;
let photoStore;

beforeEach(async () => {
  database = await openTestDatabase();
  photoStore = createFakePhotoStore();
  await photoStore.writePhoto('sled.jpg', Uint8Array.of(1));
});

test('deletes a file that no exercise names', async () => {
  await sweepOrphanPhotos(database, photoStore);

  expect(await photoStore.listFileNames()).toEqual([]);
});

test.each([null, 5])(
  'keeps the photo of an exercise with deletedAt %p',
  async deletedAt => {
    await saveExercise(
      database,
      buildCustomExercise({ photoFileName: 'sled.jpg', deletedAt }),
    );

    await sweepOrphanPhotos(database, photoStore);

    expect(await photoStore.listFileNames()).toEqual(['sled.jpg']);
  },
);

test('keeps the file of an uncommitted import when the app remounts', async () => {
  await sweepOrphanPhotos(database, photoStore);
  await photoStore.writePhoto('imported.jpg', Uint8Array.of(2));

  await sweepOrphanPhotos(database, photoStore);

  expect(await photoStore.listFileNames()).toEqual(['imported.jpg']);
});
