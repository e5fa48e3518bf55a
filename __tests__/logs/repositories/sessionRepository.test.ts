import {
  deleteSession,
  findSessionDetail,
  saveSession,
  updateSessionNotes,
} from '../../../src/logs/repositories/sessionRepository';
import {
  deleteWorkout,
  saveWorkout,
} from '../../../src/workouts/repositories/workoutRepository';
import { buildWorkout, getBuiltIn } from '../../support/builders';
import {
  buildLoggedSession,
  logBenchPresses,
  logSession,
} from '../../support/logBuilders';
import { openTestDatabase } from '../../support/testDatabase';

const MONDAY = '2027-01-04T18:00';
const TUESDAY = '2027-01-05T18:00';
const WEDNESDAY = '2027-01-06T18:00';

let database;

beforeEach(async () => {
  database = await openTestDatabase();
});

const loadDetail = session => findSessionDetail(database, session.id);

async function listFlaggedRecords(session) {
  const { records } = await loadDetail(session);
  return records.map(record => [record.previousValue, record.value]);
}

test('the first session of an exercise flags no record', async () => {
  const [first] = await logBenchPresses(database, { [MONDAY]: 60 });
  expect(await listFlaggedRecords(first)).toEqual([]);
});

test('a heavier session flags a record with the previous best', async () => {
  const [, second] = await logBenchPresses(database, {
    [MONDAY]: 60,
    [TUESDAY]: 65,
  });
  expect(await listFlaggedRecords(second)).toEqual([[60, 65]]);
});

test('a back-dated heavier session takes the record from a later one', async () => {
  const [, later, backDated] = await logBenchPresses(database, {
    [MONDAY]: 60,
    [WEDNESDAY]: 65,
    [TUESDAY]: 70,
  });
  expect(await listFlaggedRecords(backDated)).toEqual([[60, 70]]);
  expect(await listFlaggedRecords(later)).toEqual([]);
});

test('deleting a record gives it to the next best session', async () => {
  const [, best, next] = await logBenchPresses(database, {
    [MONDAY]: 60,
    [TUESDAY]: 70,
    [WEDNESDAY]: 65,
  });
  await deleteSession(database, best.id);
  expect(await listFlaggedRecords(next)).toEqual([[60, 65]]);
});

test('completing a session twice logs its sets once', async () => {
  const { id } = await logSession(database, MONDAY, [{ reps: 5 }]);
  const session = await logSession(database, MONDAY, [{ reps: 5 }], { id });
  expect(await loadDetail(session)).toMatchObject({ setCount: 1 });
});

test('an unfinished session has no detail', async () => {
  const session = buildLoggedSession(MONDAY, { state: 'running' });
  await saveSession(database, session);
  expect(await loadDetail(session)).toBeNull();
});

test('groups sets by exercise, in the order of their first sets', async () => {
  const exercise = getBuiltIn('pull-up');
  const session = await logSession(database, MONDAY, [
    { exercise, reps: 1 },
    { reps: 2 },
    { exercise, reps: 3 },
  ]);
  expect((await loadDetail(session)).exerciseLogs).toMatchObject([
    {
      exercise: { name: 'Pull-up' },
      sets: [
        { setIndex: 0, reps: 1 },
        { setIndex: 1, reps: 3 },
      ],
    },
    {
      exercise: { name: 'Barbell bench press' },
      sets: [{ setIndex: 0, reps: 2 }],
    },
  ]);
});

test('volume sums reps × weight, without assisted exercises', async () => {
  const session = await logSession(database, MONDAY, [
    { reps: 5, weight: 60 },
    { reps: 4, weight: 62.5 },
    { timeSec: 40, weight: 20 },
    { exercise: getBuiltIn('assisted-pull-up'), reps: 8, weight: 20 },
  ]);
  expect(await loadDetail(session)).toMatchObject({ volumeKg: 550 });
});

test('a session whose workout was deleted meanwhile is still logged', async () => {
  const workout = buildWorkout();
  await saveWorkout(database, workout);
  await deleteWorkout(database, workout.id);
  const session = await logSession(database, MONDAY, [{ reps: 5 }], {
    workoutId: workout.id,
  });
  expect(await loadDetail(session)).toMatchObject({
    workoutId: null,
    workoutName: 'Push day',
  });
});

test.each([
  [' Felt strong\n', 'Felt strong'],
  ['  ', null],
])('stores the notes %j as %j', async (notes, expected) => {
  const session = await logSession(database, MONDAY, [], { notes: 'Old' });
  await updateSessionNotes(database, session.id, notes);
  expect(await loadDetail(session)).toMatchObject({ notes: expected });
});
