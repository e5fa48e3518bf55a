import {
  findWorkout,
  saveWorkout,
} from '../../../src/workouts/repositories/workoutRepository';
import { listWorkoutSummaries } from '../../../src/workouts/repositories/workoutSummaryRepository';
import {
  buildBlock,
  buildItem,
  buildSingle,
  buildWorkout,
  getBuiltIn,
} from '../../support/builders';
import { openTestDatabase } from '../../support/testDatabase';

let database;

beforeEach(async () => {
  database = await openTestDatabase();
});

async function listNames(filter, page = { limit: 10 }) {
  const summaries = await listWorkoutSummaries(database, filter, page);
  return summaries.map(summary => summary.name);
}

test('reads a workout back as it was saved', async () => {
  const circuit = buildBlock('circuit', [buildItem('dip'), buildItem('dip')], {
    rounds: 4,
  });
  const workout = buildWorkout({
    blocks: [circuit, buildSingle('running', [{ distance: 0.4 }])],
  });

  await saveWorkout(database, workout);

  expect(await findWorkout(database, workout.id)).toEqual(workout);
});

test('saving again replaces the blocks', async () => {
  const workout = buildWorkout();
  await saveWorkout(database, workout);
  const blocks = [buildSingle('plank')];

  await saveWorkout(database, { ...workout, blocks });

  expect((await findWorkout(database, workout.id)).blocks).toEqual(blocks);
});

test('pages through workouts, newest first', async () => {
  for (const createdAt of [1, 2, 3, 4]) {
    await saveWorkout(
      database,
      buildWorkout({ name: `Day ${createdAt}`, createdAt }),
    );
  }

  expect(await listNames({}, { limit: 2, offset: 1 })).toEqual([
    'Day 3',
    'Day 2',
  ]);
});

test.each([
  ['EPAULES', 'Épaules'],
  ['день', 'День ног'],
  ['pull push', 'Push-pull'],
  ["o'neill", 'O’Neill'],
])('the search "%s" finds "%s"', async (searchText, name) => {
  await saveWorkout(database, buildWorkout());
  await saveWorkout(database, buildWorkout({ name }));

  expect(await listNames({ searchText })).toEqual([name]);
});

test('finds the workouts that contain an exercise', async () => {
  await saveWorkout(database, buildWorkout());
  await saveWorkout(
    database,
    buildWorkout({ name: 'Core', blocks: [buildSingle('plank')] }),
  );

  expect(await listNames({ exerciseId: getBuiltIn('plank').id })).toEqual([
    'Core',
  ]);
});
