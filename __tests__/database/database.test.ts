import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createNodeSqlConnection } from '../../dev/fakes/nodeSqlConnection';
import {
  listWorkouts,
  saveWorkout,
} from '../../src/workouts/repositories/workoutRepository';
import {
  buildCustomExercise,
  buildSingle,
  buildWorkout,
} from '../support/builders';
import { openTestDatabase } from '../support/testDatabase';

async function listWorkoutNames(database) {
  return (await listWorkouts(database)).map(workout => workout.name);
}

async function saveWorkoutThenFail(transaction) {
  await saveWorkout(transaction, buildWorkout({ name: 'Rolled back' }));
  throw new Error('simulated failure');
}

test('a transaction that fails halfway changes nothing', async () => {
  const database = await openTestDatabase();

  await expect(database.runTransaction(saveWorkoutThenFail)).rejects.toThrow(
    'simulated failure',
  );

  expect(await listWorkoutNames(database)).toEqual([]);
});

test('a rollback does not undo a concurrent write', async () => {
  const database = await openTestDatabase();

  await Promise.allSettled([
    database.runTransaction(saveWorkoutThenFail),
    saveWorkout(database, buildWorkout({ name: 'Concurrent' })),
  ]);

  expect(await listWorkoutNames(database)).toEqual(['Concurrent']);
});

test('a full disk leaves the database usable', async () => {
  const connection = createNodeSqlConnection();
  const database = await openTestDatabase(connection);
  await connection.executeScript('PRAGMA max_page_count = 1');
  const blocks = Array.from({ length: 200 }, () => buildSingle('push-up'));
  const saveLargeWorkout = transaction =>
    saveWorkout(transaction, buildWorkout({ blocks }));
  await expect(database.runTransaction(saveLargeWorkout)).rejects.toThrow();

  await connection.executeScript('PRAGMA max_page_count = 100000');
  await database.runTransaction(saveLargeWorkout);

  expect(await listWorkoutNames(database)).toEqual(['Leg day']);
});

test('enforces foreign keys', async () => {
  const database = await openTestDatabase();
  const workout = buildWorkout({
    blocks: [buildSingle(buildCustomExercise())],
  });

  await expect(saveWorkout(database, workout)).rejects.toHaveProperty(
    'cause.message',
    'SqliteError: FOREIGN KEY constraint failed',
  );
});

describe('a database file', () => {
  let directory;
  const connectToFile = () =>
    createNodeSqlConnection(path.join(directory, 'test.db'));

  beforeEach(() => {
    directory = mkdtempSync(path.join(tmpdir(), 'repertoire-'));
  });
  afterEach(() => rmSync(directory, { recursive: true }));

  test('uses write-ahead logging', async () => {
    const connection = connectToFile();

    await openTestDatabase(connection);

    expect(
      await connection.executeStatement('PRAGMA journal_mode', []),
    ).toEqual([['wal']]);
  });

  test('keeps its data when it is opened again', async () => {
    await saveWorkout(await openTestDatabase(connectToFile()), buildWorkout());

    const database = await openTestDatabase(connectToFile());

    expect(await listWorkoutNames(database)).toEqual(['Leg day']);
  });
});
