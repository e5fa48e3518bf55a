import JSZip from 'jszip';
import { createCopyName } from '../../src/utils/copyName';
import { saveWorkout } from '../../src/workouts/repositories/workoutRepository';
import {
  addAccount,
  addActiveSession,
  addDraftsAndShareCode,
  createPopulatedDevice,
  LEG_DAY,
  storeJson,
} from './populatedDevice';
import { executeSql, exportData, exportZip, openZip } from './testDevice';
import { readZipText } from './zipEdits';

let device;

beforeEach(async () => {
  device = await createPopulatedDevice();
});

test('holds backup.json, logs.csv and the photos', async () => {
  const zip = await JSZip.loadAsync(await exportZip(device));

  expect(Object.keys(zip.files)).toEqual([
    'backup.json',
    'logs.csv',
    'photos/',
    'photos/sled.jpg',
  ]);
});

test('stores entries without compression', async () => {
  const zipBytes = await exportZip(device);

  expect(
    Buffer.from(zipBytes).includes(
      '{"format":"repertoire-backup","version":1,',
    ),
  ).toBe(true);
});

test('names the file after the local date and time', async () => {
  expect((await exportData(device)).fileName).toBe(
    'repertoire-2027-01-08-1800.zip',
  );
});

test('holds no account, entitlement, share code or draft', async () => {
  const jsonBefore = await readZipText(await exportZip(device), 'backup.json');
  await addAccount(device);
  await addDraftsAndShareCode(device);
  await storeJson(device, 'entitlement', {
    active: true,
    trial: false,
    expiresAt: 1,
    checkedAt: 1,
  });

  expect(await readZipText(await exportZip(device), 'backup.json')).toBe(
    jsonBefore,
  );
});

test('holds only the built-in exercises that the data refers to', async () => {
  const { backup } = await openZip(await exportZip(device));

  expect(backup.exercises.map(exercise => exercise.name)).toEqual([
    'Barbell bench press',
    'Sled push',
  ]);
});

test('omits an unfinished session', async () => {
  await addActiveSession(device);

  expect((await exportData(device)).counts.sessions).toBe(2);
});

test('exports a duplicate whose name was shortened at an emoji', async () => {
  const prefix = 'a'.repeat(54);
  const name = createCopyName(`${prefix}💪 day`);
  await saveWorkout(device.database, { ...LEG_DAY, name });

  const { backup } = await openZip(await exportZip(device));

  expect(backup.workouts[0].name).toBe(`${prefix}💪 copy`);
});

test('reports a photo whose file is missing', async () => {
  await device.photoStore.deletePhoto('sled.jpg');

  expect((await exportData(device)).missingPhotoCount).toBe(1);
});

test('writes a restorable file when a photo file is missing', async () => {
  await device.photoStore.deletePhoto('sled.jpg');

  const { backup } = await openZip(await exportZip(device));

  expect(backup.exercises[1]).toMatchObject({
    name: 'Sled push',
    photoFileName: null,
  });
});

test('fails when an existing photo cannot be read', async () => {
  jest
    .spyOn(device.photoStore, 'readPhoto')
    .mockRejectedValue(new Error('EIO'));

  await expect(exportZip(device)).rejects.toThrow('EIO');
});

test('writes no file that is too large to restore', async () => {
  jest
    .spyOn(device.photoStore, 'readPhoto')
    .mockResolvedValue(new Uint8Array(500_000_000));

  await expect(exportZip(device)).rejects.toThrow('up to 500 MB unpacked');
});

test('writes no file with a value that a restore refuses', async () => {
  await executeSql(device, 'UPDATE set_logs SET reps = -1');

  await expect(exportZip(device)).rejects.toThrow('sessions[0].sets[0][2]');
});

test('reports progress that never decreases', async () => {
  const fractions = [];

  await exportData(device, async fraction =>
    fractions.push(Math.round(fraction * 100)),
  );

  expect(fractions).toEqual([21, 42, 49, 70, 70, 80, 90]);
});
