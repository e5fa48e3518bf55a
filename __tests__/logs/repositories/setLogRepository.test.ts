import {
  listExerciseIdsTrainedSince,
  listLatestSets,
  listLatestWeightedSets,
  listRecentExerciseIds,
} from '../../../src/logs/repositories/setLogRepository';
import { getBuiltIn } from '../../support/builders';
import { BENCH_PRESS, logSession } from '../../support/logBuilders';
import { openTestDatabase } from '../../support/testDatabase';

const PLANK = getBuiltIn('plank');

const listWeights = setsByExerciseId =>
  setsByExerciseId.get(BENCH_PRESS.id).map(set => set.weight);

let database;

beforeAll(async () => {
  database = await openTestDatabase();
  await logSession(database, '2027-01-05T18:00', [
    { weight: 60 },
    { reps: 5 },
    { weight: 65 },
  ]);
  await logSession(database, '2027-01-06T18:00', [
    { exercise: PLANK, timeSec: 30 },
  ]);
  await logSession(database, '2027-01-04T18:00', [{ weight: 50 }]);
});

test('the last result is that of the latest session, not of the last one entered', async () => {
  expect(
    listWeights(await listLatestSets(database, [BENCH_PRESS.id], 1)),
  ).toEqual([60, null, 65]);
});

test('an exercise that was never logged has no last result', async () => {
  const results = await listLatestSets(
    database,
    [PLANK.id, getBuiltIn('dip').id],
    1,
  );
  expect([...results.keys()]).toEqual([PLANK.id]);
});

test('lists weighted sets, newest first', async () => {
  expect(
    listWeights(await listLatestWeightedSets(database, [BENCH_PRESS.id])),
  ).toEqual([65, 60, 50]);
});

test('lists recent exercises once each, latest first', async () => {
  expect(await listRecentExerciseIds(database)).toEqual([
    PLANK.id,
    BENCH_PRESS.id,
  ]);
});

test('lists the exercises trained since a given time', async () => {
  const since = new Date('2027-01-05T19:00').getTime();
  expect(await listExerciseIdsTrainedSince(database, since)).toEqual([
    PLANK.id,
  ]);
});
