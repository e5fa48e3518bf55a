import { readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { createNodeSqlConnection } from '../../dev/fakes/nodeSqlConnection';
import { BACKUP_VERSION, backupSchema } from '../../src/backup/models/backup';
import { readPreferences } from '../../src/backup/operations/storedPreferences';
import { listSchedules } from '../../src/calendar/repositories/scheduleRepository';
import {
  listExercisePreferences,
  listExercises,
  listPhotoFileNames,
} from '../../src/exercises/repositories/exerciseRepository';
import { findSessionDetail } from '../../src/logs/repositories/sessionRepository';
import { listTrackedMetrics } from '../../src/logs/repositories/trackedExerciseRepository';
import { findWorkoutShare } from '../../src/sharing/repositories/shareRepository';
import { findActiveSession } from '../../src/timer/repositories/activeSessionRepository';
import { listDrafts } from '../../src/workouts/repositories/draftRepository';
import { findWorkout } from '../../src/workouts/repositories/workoutRepository';
import { BENCH_PRESS } from '../support/logBuilders';
import { createTestServices } from '../support/testServices';
import { createDevice, executeSql, exportZip, restoreZip } from './testDevice';
import { readZipText } from './zipEdits';

// Users have files like these fixtures. If a test fails, fix the app instead.
const WORKOUT_ID = '00000000-0000-4000-8000-000000000003';
const SESSION_ID = '00000000-0000-4000-8000-000000000006';

function readFixture(fileName) {
  return readFileSync(path.join(__dirname, '../fixtures', fileName));
}

/** Migrates a copy in memory. */
function openDatabaseFixture() {
  const connection = createNodeSqlConnection(readFixture('databaseV1.db'));
  return createDevice(
    createTestServices({ openSqlConnection: async () => connection }),
  );
}

async function restoreBackupFixture() {
  const device = await createDevice();
  await restoreZip(device, readFixture('backupV1.zip'));
  return device;
}

/** Omits built-in exercises, which follow the catalog, and photo file names. */
async function readUserRows(zipBytes) {
  const backup = JSON.parse(await readZipText(zipBytes, 'backup.json'));
  return {
    customExercises: backup.exercises
      .filter(exercise => !exercise.isBuiltIn)
      .map(exercise => ({ ...exercise, photoFileName: null })),
    exercisePreferences: backup.exercisePreferences,
    trackedExercises: backup.trackedExercises,
    workouts: backup.workouts,
    schedules: backup.schedules,
    sessions: backup.sessions,
  };
}

describe.each([
  ['databaseV1.db', openDatabaseFixture],
  ['backupV1.zip', restoreBackupFixture],
])('%s', (_fileName, loadDevice) => {
  let database;

  beforeAll(async () => {
    ({ database } = await loadDevice());
  });

  test('exports every value that version 1 exported', async () => {
    const zipBytes = await exportZip(await loadDevice());

    expect(await readUserRows(zipBytes)).toMatchObject(
      await readUserRows(readFixture('backupV1.zip')),
    );
  });

  test('has its custom exercises, including a deleted one', async () => {
    const exercises = await listExercises(database);

    expect(exercises.filter(exercise => !exercise.isBuiltIn)).toMatchObject([
      {
        name: 'Björn’s sled push',
        notes: 'Use the turf lane',
        deletedAt: null,
      },
      { name: 'Tyre flip', deletedAt: 1_799_421_200_000 },
    ]);
  });

  test('has its favourite', async () => {
    expect(await listExercisePreferences(database)).toMatchObject([
      { isFavorite: true, isExcluded: false },
    ]);
  });

  test('has its workout with each kind of block', async () => {
    expect(await findWorkout(database, WORKOUT_ID)).toMatchObject({
      name: 'Push day',
      blocks: [
        { kind: 'single', phase: 'warmUp' },
        {
          kind: 'superset',
          items: [
            { sets: [{ reps: 5, weight: 62.5 }] },
            { sets: [{ reps: 10, restSec: 60 }] },
          ],
        },
        { kind: 'circuit', rounds: 3 },
      ],
    });
  });

  test('has its schedule', async () => {
    expect(await listSchedules(database)).toMatchObject([
      { repeat: 'weekly', weekdays: [1, 3], timeOfDay: '18:00', remind: true },
    ]);
  });

  test('has its session with a personal record', async () => {
    expect(await findSessionDetail(database, SESSION_ID)).toMatchObject({
      localDate: '2027-01-06',
      notes: 'Felt strong',
      exerciseLogs: [
        { sets: [{ timeSec: 30 }] },
        { sets: [{ reps: 5, weight: 62.5 }] },
        { sets: [{ distance: 0.05, timeSec: 21 }] },
      ],
      records: [{ metric: 'weight', value: 62.5, previousValue: 60 }],
    });
  });

  test('has its tracked exercise', async () => {
    expect(await listTrackedMetrics(database, BENCH_PRESS.id)).toEqual([
      'weight',
    ]);
  });
});

test('backupSchema equals the JSON Schema of its version', () => {
  const expectedSchema = JSON.parse(
    readFixture(`backupV${BACKUP_VERSION}.schema.json`),
  );

  expect(z.toJSONSchema(backupSchema, { io: 'input' })).toEqual(expectedSchema);
});

test('databaseV1.db migrates to the schema of a new database', async () => {
  const sql = 'SELECT sql FROM sqlite_schema ORDER BY name';

  expect(await executeSql(await openDatabaseFixture(), sql)).toEqual(
    await executeSql(await createDevice(), sql),
  );
});

test('databaseV1.db has its unfinished session', async () => {
  const { database } = await openDatabaseFixture();

  expect((await findActiveSession(database)).session.player).toMatchObject({
    pausedAt: 1_799_431_200_000,
    results: [{ durationSec: 30 }],
  });
});

test('databaseV1.db has its workout draft', async () => {
  const { database } = await openDatabaseFixture();

  expect(await listDrafts(database)).toMatchObject([
    { name: 'Push day, edited' },
  ]);
});

test('databaseV1.db has its share code', async () => {
  const { database } = await openDatabaseFixture();

  expect((await findWorkoutShare(database, WORKOUT_ID)).code).toBe('K7P2QX');
});

test('backupV1.zip has its settings', async () => {
  expect(await readPreferences(await restoreBackupFixture())).toMatchObject({
    settings: { weightUnit: 'lb', distanceUnit: 'mi', voice: false },
    generatorCriteria: { style: 'hiit', durationMinutes: 20 },
  });
});

test('backupV1.zip has its JPEG photo', async () => {
  const { database, photoStore } = await restoreBackupFixture();
  const [fileName] = await listPhotoFileNames(database);

  expect((await photoStore.readPhoto(fileName)).slice(0, 3)).toEqual(
    Uint8Array.of(0xff, 0xd8, 0xff),
  );
});
