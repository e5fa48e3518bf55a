import { insertSampleData } from '../../dev/sampleData/insertSampleData';
import { sessions, setLogs } from '../../src/database/schema/logs';
import { sessionSchema, setLogSchema } from '../../src/logs/models/session';
import { workoutSchema } from '../../src/workouts/models/workout';
import { openTestDatabase } from '../support/testDatabase';

const OPTIONS = {
  now: new Date('2027-01-08T00:30').getTime(),
  workoutCount: 6,
  setLogCount: 333,
};

async function loadSampleData() {
  const database = await openTestDatabase();
  return {
    workouts: await insertSampleData(database, OPTIONS),
    sessions: await database.select().from(sessions),
    setLogs: await database.select().from(setLogs),
  };
}

test('inserts exactly the requested numbers of workouts and set logs', async () => {
  const data = await loadSampleData();
  expect([data.workouts.length, data.setLogs.length]).toEqual([6, 333]);
});

test.each([
  ['workouts', workoutSchema],
  ['sessions', sessionSchema],
  ['setLogs', setLogSchema],
])('its %s satisfy their schema', async (name, schema) => {
  const data = await loadSampleData();
  expect(schema.array().safeParse(data[name]).error).toBeUndefined();
});

test('the same seed gives the same data', async () => {
  expect(await loadSampleData()).toEqual(await loadSampleData());
});
