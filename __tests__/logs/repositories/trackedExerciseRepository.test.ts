import {
  listTrackedMetrics,
  listTrackedSummaries,
  listTrackingSuggestions,
  setExerciseTracked,
} from '../../../src/logs/repositories/trackedExerciseRepository';
import { getBuiltIn } from '../../support/builders';
import { BENCH_PRESS, logSession } from '../../support/logBuilders';
import { openTestDatabase } from '../../support/testDatabase';

const FIRST_PAGE = { limit: 10, offset: 0 };
const BENCH_WEIGHT = { exerciseId: BENCH_PRESS.id, metric: 'weight' };

let database;

beforeEach(async () => {
  database = await openTestDatabase();
  await setExerciseTracked(database, BENCH_WEIGHT, true);
});

test('tracking a metric again changes nothing', async () => {
  await setExerciseTracked(database, BENCH_WEIGHT, true);
  expect(await listTrackedMetrics(database, BENCH_PRESS.id)).toEqual([
    'weight',
  ]);
});

test('untracking one metric keeps the other', async () => {
  await setExerciseTracked(database, { ...BENCH_WEIGHT, metric: 'reps' }, true);
  await setExerciseTracked(database, BENCH_WEIGHT, false);
  expect(await listTrackedMetrics(database, BENCH_PRESS.id)).toEqual(['reps']);
});

test('a tracked exercise without logs has no best and no trend', async () => {
  expect(await listTrackedSummaries(database, FIRST_PAGE)).toMatchObject([
    { best: null, trend: [] },
  ]);
});

describe('with nine sessions', () => {
  let summary;

  beforeEach(async () => {
    for (const [index, weight] of [90, 1, 2, 3, 4, 5, 6, 7, 8].entries()) {
      await logSession(database, `2027-01-0${index + 1}T18:00`, [
        { weight: 0.5 },
        { weight },
      ]);
    }
    [summary] = await listTrackedSummaries(database, FIRST_PAGE);
  });

  test('the best spans all of them', () => {
    expect(summary.best).toMatchObject({ value: 90, localDate: '2027-01-01' });
  });

  test('the trend spans the latest eight', () => {
    expect(summary.trend).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
  });
});

test('suggests untracked exercises, lifts first and stretches last', async () => {
  await logSession(database, '2027-01-04T18:00', [
    { exercise: getBuiltIn('pigeon-pose'), timeSec: 60 },
    { exercise: getBuiltIn('push-up'), reps: 12 },
    { exercise: getBuiltIn('deadlift'), reps: 5, weight: 100 },
    { exercise: BENCH_PRESS, reps: 5, weight: 60 },
  ]);
  const suggestions = await listTrackingSuggestions(database);
  expect(
    suggestions.map(({ exercise, best }) => [exercise.name, best.metric]),
  ).toEqual([
    ['Deadlift', 'weight'],
    ['Push-up', 'reps'],
    ['Pigeon pose', 'time'],
  ]);
});
