import { createFakePhotoStore } from '../../../dev/fakes/fakePhotoStore';
import { saveExerciseWithPhoto } from '../../../src/exercises/operations/saveExerciseWithPhoto';
import { buildCustomExercise } from '../../support/builders';

const OLD_BYTES = Uint8Array.of(9, 9);
const NEW_BASE64 = 'AQID';

let photoStore;
let writeExercise;

beforeEach(async () => {
  photoStore = createFakePhotoStore();
  await photoStore.writePhoto('old.jpg', OLD_BYTES);
  writeExercise = jest.fn();
});

/** Saves an exercise whose stored row names old.jpg. */
function saveEdit({ photoFileName = 'old.jpg', ...overrides } = {}) {
  return saveExerciseWithPhoto(
    { photoStore, random: { createId: () => 'new' } },
    {
      exercise: buildCustomExercise({ photoFileName }),
      newPhotoBase64: null,
      storedFileName: 'old.jpg',
      writeExercise,
      ...overrides,
    },
  );
}

async function getOutcome() {
  return {
    rowFileName: writeExercise.mock.lastCall[0].photoFileName,
    fileNames: await photoStore.listFileNames(),
  };
}

test('keeps an unchanged photo', async () => {
  await saveEdit();

  expect(await getOutcome()).toEqual({
    rowFileName: 'old.jpg',
    fileNames: ['old.jpg'],
  });
});

test('deletes the file of a replaced photo', async () => {
  await saveEdit({ newPhotoBase64: NEW_BASE64 });

  expect(await getOutcome()).toEqual({
    rowFileName: 'new.jpg',
    fileNames: ['new.jpg'],
  });
});

test('deletes the file of a removed photo', async () => {
  await saveEdit({ photoFileName: null });

  expect(await getOutcome()).toEqual({ rowFileName: null, fileNames: [] });
});

test('gives a duplicate a file of its own', async () => {
  await saveEdit({ storedFileName: null });

  expect(await getOutcome()).toEqual({
    rowFileName: 'new.jpg',
    fileNames: ['old.jpg', 'new.jpg'],
  });
});

test('has both files while the row is written', async () => {
  writeExercise.mockImplementation(photoStore.listFileNames);

  await saveEdit({ newPhotoBase64: NEW_BASE64 });

  expect(await writeExercise.mock.results[0].value).toEqual([
    'old.jpg',
    'new.jpg',
  ]);
});

test('keeps only the old file if the row cannot be written', async () => {
  writeExercise.mockRejectedValue(new Error('database or disk is full'));

  await expect(saveEdit({ newPhotoBase64: NEW_BASE64 })).rejects.toThrow(
    'Couldn’t save',
  );

  expect(await photoStore.listFileNames()).toEqual(['old.jpg']);
});

test('writes no row if the file cannot be written', async () => {
  jest.spyOn(photoStore, 'writePhoto').mockRejectedValue(new Error('ENOSPC'));

  await expect(saveEdit({ newPhotoBase64: NEW_BASE64 })).rejects.toThrow(
    'Couldn’t save',
  );

  expect(writeExercise).not.toHaveBeenCalled();
});

test('succeeds although the old file cannot be deleted', async () => {
  jest.spyOn(photoStore, 'deletePhoto').mockRejectedValue(new Error('EIO'));

  await expect(
    saveEdit({ newPhotoBase64: NEW_BASE64 }),
  ).resolves.toBeUndefined();
});
