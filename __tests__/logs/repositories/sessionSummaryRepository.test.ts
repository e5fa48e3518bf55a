import { saveSession } from '../../../src/logs/repositories/sessionRepository';
import {
  findFirstLoggedDay,
  listDaySessions,
  listSessionSummaries,
  listTrainedDays,
} from '../../../src/logs/repositories/sessionSummaryRepository';
import { getBuiltIn } from '../../support/builders';
import { buildLoggedSession, logSession } from '../../support/logBuilders';
import { openTestDatabase } from '../../support/testDatabase';

const listNames = summaries => summaries.map(summary => summary.workoutName);

let database;

beforeAll(async () => {
  database = await openTestDatabase();
  const eveningSets = [
    { exercise: getBuiltIn('plank'), timeSec: 30 },
    { weight: 65 },
  ];
  await saveSession(
    database,
    buildLoggedSession('2027-01-02T18:00', { state: 'paused' }),
  );
  await logSession(database, '2027-01-04T18:00', [{ weight: 60 }], {
    workoutName: 'Monday',
  });
  await logSession(database, '2027-01-06T18:00', eveningSets, {
    workoutName: 'Evening',
  });
  await logSession(database, '2027-01-06T08:00', [], {
    workoutName: 'Morning',
  });
});

test('lists only completed sessions, newest first', async () => {
  const summaries = await listSessionSummaries(database, {
    limit: 10,
    offset: 0,
  });
  expect(listNames(summaries)).toEqual(['Evening', 'Morning', 'Monday']);
});

test('lists one page', async () => {
  const summaries = await listSessionSummaries(database, {
    limit: 1,
    offset: 1,
  });
  expect(listNames(summaries)).toEqual(['Morning']);
});

test('a summary has its first exercise, its set count and its flagged records', async () => {
  expect(
    await listSessionSummaries(database, { limit: 2, offset: 0 }),
  ).toMatchObject([
    { firstExercise: { name: 'Plank' }, setCount: 2, recordCount: 1 },
    { firstExercise: null, setCount: 0, recordCount: 0 },
  ]);
});

test('lists the sessions of a day, earliest first', async () => {
  expect(listNames(await listDaySessions(database, '2027-01-06'))).toEqual([
    'Morning',
    'Evening',
  ]);
});

test.each([
  ['2027-01-01', '2027-01-31', ['2027-01-04', '2027-01-06']],
  ['2027-01-04', '2027-01-05', ['2027-01-04']],
  ['2027-01-05', '2027-01-06', ['2027-01-06']],
])(
  'the trained days from %s to %s are %j',
  async (firstDate, lastDate, expected) => {
    expect(await listTrainedDays(database, firstDate, lastDate)).toEqual(
      expected,
    );
  },
);

test('the first logged day ignores an earlier unfinished session', async () => {
  expect(await findFirstLoggedDay(database)).toBe('2027-01-04');
});

test('there is no first logged day before any log', async () => {
  expect(await findFirstLoggedDay(await openTestDatabase())).toBeNull();
});
