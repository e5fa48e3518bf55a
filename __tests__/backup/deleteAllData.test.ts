import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createNodeSqlConnection } from '../../dev/fakes/nodeSqlConnection';
import { logSession } from '../support/logBuilders';
import { createTestServices } from '../support/testServices';
import {
  addActiveSession,
  addDraftsAndShareCode,
  createPopulatedDevice,
  storeJson,
} from './populatedDevice';
import { createDevice, deleteData, readDeviceState } from './testDevice';

let device;

beforeEach(async () => {
  device = await createPopulatedDevice();
  await addDraftsAndShareCode(device);
});

test('leaves the tables, photos and settings of a fresh install', async () => {
  await deleteData(device);

  expect(await readDeviceState(device)).toEqual(
    await readDeviceState(await createDevice()),
  );
});

test('removes the exercise form’s draft', async () => {
  await deleteData(device);

  expect(await device.keyValueStorage.getItem('exerciseDraft')).toBeNull();
});

test('removes the cached copies of backups', async () => {
  jest.spyOn(device.files, 'deleteTemporaryFiles');

  await deleteData(device);

  expect(device.files.deleteTemporaryFiles).toHaveBeenCalledTimes(1);
});

test('keeps the cached entitlement', async () => {
  await storeJson(device, 'entitlement', { active: true });

  await deleteData(device);

  expect(await device.keyValueStorage.getItem('entitlement')).toBe(
    '{"active":true}',
  );
});

test('is refused during a workout', async () => {
  await addActiveSession(device);
  const stateBefore = await readDeviceState(device);

  await expect(deleteData(device)).rejects.toThrow('A workout is in progress.');

  expect(await readDeviceState(device)).toEqual(stateBefore);
});

test('reports a failed step after finishing the others', async () => {
  jest
    .spyOn(device.photoStore, 'deletePhoto')
    .mockRejectedValue(new Error('EIO'));

  await expect(deleteData(device)).rejects.toThrow(
    'some photos or settings are left',
  );

  expect(await device.keyValueStorage.getItem('settings')).toBeNull();
});

describe('with a database on disk', () => {
  let directory;
  beforeEach(() => {
    directory = mkdtempSync(path.join(tmpdir(), 'repertoire-deletion-'));
  });
  afterEach(() => rmSync(directory, { recursive: true }));

  test('leaves no deleted text in its files', async () => {
    const connection = createNodeSqlConnection(path.join(directory, 'app.db'));
    const diskDevice = await createDevice(
      createTestServices({ openSqlConnection: async () => connection }),
    );
    await logSession(diskDevice.database, '2027-01-04T18:00', [], {
      notes: 'Knee surgery',
    });

    await deleteData(diskDevice);

    const matchingFileNames = readdirSync(directory).filter(fileName =>
      readFileSync(path.join(directory, fileName)).includes('Knee surgery'),
    );
    expect(matchingFileNames).toEqual([]);
  });
});
