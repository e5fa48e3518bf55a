import { screen } from '@testing-library/react-native';
import { listExercisePreferences } from '../../src/exercises/repositories/exerciseRepository';
import { saveWorkout } from '../../src/workouts/repositories/workoutRepository';
import {
  enterText,
  getDatabase,
  openTab,
  pressButton,
  pressControl,
} from '../support/appDriver';
import {
  buildCustomExercise,
  buildSingle,
  buildWorkout,
  getBuiltIn,
} from '../support/builders';
import { getSavedWorkout } from '../support/editorDriver';
import {
  launchLibrary,
  listTileNames,
  openExercise,
} from '../support/libraryDriver';
import { logSession } from '../support/logBuilders';

describe('a built-in exercise', () => {
  let services;

  beforeEach(async () => {
    services = await launchLibrary();
    await openExercise('Barbell back squat');
  });

  test('names the muscles of its map', () => {
    expect(screen.getByText('Primary: Quads, Glutes')).toBeOnTheScreen();
    expect(
      screen.getByText('Secondary: Hamstrings, Core, Back'),
    ).toBeOnTheScreen();
  });

  test('shows its instructions and its tip', () => {
    const { instructions, notes } = getBuiltIn('barbell-back-squat');

    for (const text of [...instructions, notes]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('pauses its animation on a tap', async () => {
    await pressButton('Pause animation');

    expect(screen.getByLabelText('Play animation')).toBeOnTheScreen();
  });

  test('opens a similar exercise', async () => {
    await pressButton('Front squat');

    expect(
      screen.getByRole('heading', { name: 'Front squat' }),
    ).toBeOnTheScreen();
  });

  test('can be excluded from generated workouts', async () => {
    await pressControl('switch', 'Don’t use in generated workouts');

    expect(await listExercisePreferences(await getDatabase(services))).toEqual([
      {
        exerciseId: getBuiltIn('barbell-back-squat').id,
        isExcluded: true,
        isFavorite: false,
      },
    ]);
  });

  test('cannot be deleted', async () => {
    await pressButton('More options');

    expect(screen.queryByText('Delete exercise')).toBeNull();
  });

  test('can start a new workout', async () => {
    await pressButton('Add to workout');
    await pressButton('New workout');
    await enterText('Workout name', 'Squats');
    await pressButton('Save');

    expect((await getSavedWorkout(services)).blocks).toMatchObject([
      { items: [{ exerciseId: getBuiltIn('barbell-back-squat').id }] },
    ]);
  });
});

test('adds an exercise to an existing workout', async () => {
  const services = await launchLibrary([], transaction =>
    saveWorkout(transaction, buildWorkout()),
  );
  await openExercise('Plank');

  await pressButton('Add to workout');
  await pressButton(/^Leg day/);
  await pressButton('Save');

  const { blocks } = await getSavedWorkout(services);
  expect(blocks[1].items[0].exerciseId).toBe(getBuiltIn('plank').id);
});

describe('a logged exercise', () => {
  beforeEach(async () => {
    await launchLibrary([], async transaction => {
      const lightSet = { reps: 8, weight: 60 };
      await logSession(transaction, '2027-01-04T18:00', [
        { reps: 3, weight: 80 },
      ]);
      await logSession(transaction, '2027-01-06T18:00', [lightSet, lightSet]);
    });
    await openExercise('Barbell bench press');
  });

  test('shows its best and its last result', () => {
    expect(screen.getByLabelText('Best: 80 kg')).toBeOnTheScreen();
    expect(screen.getByLabelText('Last time: 2 × 8 reps')).toBeOnTheScreen();
  });

  test('links to the chart of its best', async () => {
    await pressControl('link', /Best/);

    expect(screen.getByText('Track weight in PRs')).toBeOnTheScreen();
  });
});

describe('deleting a custom exercise that a workout uses', () => {
  beforeEach(async () => {
    const exercise = buildCustomExercise();
    await launchLibrary([exercise], transaction =>
      saveWorkout(
        transaction,
        buildWorkout({ blocks: [buildSingle(exercise)] }),
      ),
    );
    await pressControl('checkbox', 'My exercises');
    await pressButton('Sled push');
    await pressButton('More options');
    await pressButton('Delete exercise');
  });

  test('asks first and names the workout', () => {
    expect(screen.getByText(/It’s used in “Leg day”/)).toBeOnTheScreen();
  });

  test('removes it from the library', async () => {
    await pressButton('Delete');

    expect(screen.getByText('0 exercises')).toBeOnTheScreen();
  });

  test('leaves it in the workout', async () => {
    await pressButton('Delete');

    await openTab('Workouts');
    await pressButton('Leg day');

    expect(screen.getByLabelText('About Sled push')).toBeOnTheScreen();
  });

  test.each(['Restore Sled push', 'Undo'])('is reversed by %s', async name => {
    await pressButton('Delete');

    await pressButton(name);

    expect(listTileNames()).toEqual(['Sled push']);
  });
});
