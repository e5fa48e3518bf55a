import { sweepOrphanPhotos } from '../../src/exercises/operations/sweepOrphanPhotos';
import { saveExercise } from '../../src/exercises/repositories/exerciseRepository';
import { buildCustomExercise } from '../support/builders';
import { BENCH_PRESS, logSession } from '../support/logBuilders';
import {
  addAccount,
  addActiveSession,
  addDraftsAndShareCode,
  createPopulatedDevice,
  storeJson,
  US_SETTINGS,
} from './populatedDevice';
import {
  executeSql,
  exportZip,
  readDeviceState,
  readTable,
  restoreZip,
} from './testDevice';
import { editBackup, editJsonText, WEIGHT_INDEX } from './zipEdits';

const DISK_FULL = new Error('ENOSPC');

let zipBytes;
let exportedState;
let device;

beforeAll(async () => {
  const source = await createPopulatedDevice();
  const tyreFlip = buildCustomExercise({
    name: 'Tyre flip',
    photoFileName: 'tyre.jpg',
  });
  await saveExercise(source.database, tyreFlip);
  await source.photoStore.writePhoto('tyre.jpg', Buffer.from('tyre photo'));
  // The target device has another photo with this name.
  await source.photoStore.writePhoto('sled.jpg', Buffer.from('new sled photo'));
  await logSession(source.database, '2027-01-07T18:00', [
    { reps: 1, weight: 80 },
  ]);
  await storeJson(source, 'settings', { ...US_SETTINGS, voice: true });
  zipBytes = await exportZip(source);
  exportedState = await readDeviceState(source);
});

beforeEach(async () => {
  device = await createPopulatedDevice();
  await addDraftsAndShareCode(device);
});

async function findExerciseRow(id) {
  return (await readTable(device, 'exercises')).find(row => row.id === id);
}

test('replaces every table, photo and setting', async () => {
  await restoreZip(device, zipBytes);

  expect(await readDeviceState(device)).toEqual(exportedState);
});

test.each(['workout_drafts', 'workout_shares'])(
  'empties %s',
  async tableName => {
    await restoreZip(device, zipBytes);

    expect(await readTable(device, tableName)).toEqual([]);
  },
);

test('removes the exercise form’s draft', async () => {
  await restoreZip(device, zipBytes);

  expect(await device.keyValueStorage.getItem('exerciseDraft')).toBeNull();
});

test('keeps the user signed in', async () => {
  await addAccount(device);

  await restoreZip(device, zipBytes);

  expect(await device.keyValueStorage.getItem('accountEmail')).toBe(
    'ana@example.com',
  );
});

test('recomputes personal records from the sets', async () => {
  const editedZip = await editBackup(
    zipBytes,
    backup => (backup.sessions[1].sets[0][WEIGHT_INDEX] = 90),
  );

  await restoreZip(device, editedZip);

  const sql =
    "SELECT value FROM personal_records WHERE metric = 'weight' ORDER BY achieved_at";
  expect(await executeSql(device, sql)).toEqual([[60], [90]]);
});

test('keeps this device’s definition of a built-in exercise', async () => {
  const editedZip = await editBackup(
    zipBytes,
    backup => (backup.exercises[0].name = 'Old name'),
  );

  await restoreZip(device, editedZip);

  expect(await findExerciseRow(BENCH_PRESS.id)).toMatchObject({
    name: 'Barbell bench press',
    is_built_in: 1,
  });
});

test('restores a built-in exercise that the catalog lacks as a custom one', async () => {
  const unknownId = '00000000-0000-4000-8000-000000000001';
  const editedZip = await editJsonText(zipBytes, text =>
    text.replaceAll(BENCH_PRESS.id, unknownId),
  );

  await restoreZip(device, editedZip);

  expect(await findExerciseRow(unknownId)).toMatchObject({
    name: 'Barbell bench press',
    is_built_in: 0,
    slug: null,
  });
});

describe('loses nothing', () => {
  async function expectUnchangedAfterFailure(message = 'Couldn’t save.') {
    const stateBefore = await readDeviceState(device);

    await expect(restoreZip(device, zipBytes)).rejects.toThrow(message);

    expect(await readDeviceState(device)).toEqual(stateBefore);
  }

  test('when a workout is in progress', async () => {
    await addActiveSession(device);

    await expectUnchangedAfterFailure('A workout is in progress.');
  });

  test('when writing the second photo fails', async () => {
    const { writePhoto } = device.photoStore;
    jest
      .spyOn(device.photoStore, 'writePhoto')
      .mockImplementationOnce(writePhoto)
      .mockRejectedValue(DISK_FULL);

    await expectUnchangedAfterFailure();
  });

  test.each([
    'DELETE ON sessions',
    'DELETE ON exercises',
    'INSERT ON exercises',
    'INSERT ON exercise_preferences',
    'INSERT ON tracked_exercises',
    'INSERT ON workouts',
    'INSERT ON block_items',
    'INSERT ON schedules',
    'INSERT ON sessions',
    'INSERT ON set_logs',
    'INSERT ON personal_records',
  ])('when %s fails', async event => {
    await executeSql(
      device,
      `CREATE TRIGGER failure AFTER ${event} BEGIN SELECT RAISE(FAIL, 'disk full'); END`,
    );

    await expectUnchangedAfterFailure();
  });

  test('when the commit fails', async () => {
    const connection = await device.openSqlConnection();
    const { executeScript } = connection;
    jest
      .spyOn(connection, 'executeScript')
      .mockImplementation(sql =>
        sql === 'COMMIT' ? Promise.reject(DISK_FULL) : executeScript(sql),
      );

    await expectUnchangedAfterFailure();
  });

  test('when writing the settings fails after the commit', async () => {
    jest.spyOn(device.keyValueStorage, 'setItem').mockRejectedValue(DISK_FULL);

    expect(await restoreZip(device, zipBytes)).toEqual({
      areSettingsRestored: false,
    });
    expect((await readDeviceState(device)).rows).toEqual(exportedState.rows);
  });

  test('when deleting the old photo fails after the commit', async () => {
    jest
      .spyOn(device.photoStore, 'deletePhoto')
      .mockRejectedValue(new Error('EIO'));

    await restoreZip(device, zipBytes);

    expect(await readDeviceState(device)).toEqual({
      ...exportedState,
      photoCount: 3,
    });
  });

  test('when a remount of the app requests a photo sweep before the commit', async () => {
    const sweepPhotos = () =>
      sweepOrphanPhotos(device.database, device.photoStore);
    await sweepPhotos();

    await restoreZip(
      device,
      zipBytes,
      jest.fn().mockImplementationOnce(sweepPhotos),
    );

    expect(await readDeviceState(device)).toEqual(exportedState);
  });
});
