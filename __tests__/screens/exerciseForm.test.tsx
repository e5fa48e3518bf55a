import { fireEvent, screen } from '@testing-library/react-native';
import * as exerciseRepository from '../../src/exercises/repositories/exerciseRepository';
import { saveWorkout } from '../../src/workouts/repositories/workoutRepository';
import {
  enterText,
  flushUpdates,
  openTab,
  pressButton,
  pressControl,
  setDatabaseReadOnly,
} from '../support/appDriver';
import {
  buildCustomExercise,
  buildSingle,
  buildWorkout,
} from '../support/builders';
import {
  launchLibrary,
  listCustomExercises,
  openExercise,
} from '../support/libraryDriver';
import { logSession } from '../support/logBuilders';

describe('a new exercise', () => {
  let services;

  beforeEach(async () => {
    services = await launchLibrary();
    await pressButton('New exercise');
    await enterText('Name', 'Sled push');
  });

  test('needs only a name and a type', async () => {
    await pressControl('radio', 'Cardio');

    await pressButton('Save');

    expect(await listCustomExercises(services)).toMatchObject([
      { name: 'Sled push', type: 'cardio', equipment: ['bodyweight'] },
    ]);
  });

  test('shows generator styles that follow the type', async () => {
    await pressControl('radio', 'Stretch');

    expect(screen.getByText('Stretch & Yoga')).toBeOnTheScreen();
  });

  test('saves its optional fields', async () => {
    await pressButton(/^Body parts/);
    await pressControl('checkbox', 'Quads');
    await pressButton('Done');
    await pressControl('switch', /^Per side/);
    await enterText('Default reps', '6');
    await enterText('Instructions', 'Lean in\nDrive');
    await enterText('Notes', 'Low handles');
    await pressButton('More details');
    await pressButton(/^Level/);
    await pressControl('radio', 'Advanced');

    await pressButton('Save');

    expect(await listCustomExercises(services)).toMatchObject([
      {
        bodyParts: ['quads'],
        isPerSide: true,
        defaultTarget: { reps: 6 },
        instructions: ['Lean in', 'Drive'],
        notes: 'Low handles',
        difficultyLevel: 'advanced',
      },
    ]);
  });

  test.each([
    ['Name', ' '],
    ['Default reps', '12abc'],
  ])('is not saved while %s is "%s"', async (label, text) => {
    await enterText(label, text);

    await pressButton('Save');

    expect(await listCustomExercises(services)).toEqual([]);
  });

  test('names the limit as soon as its name is too long', async () => {
    await enterText('Name', 'a'.repeat(61));

    expect(
      screen.getByText('A name can have up to 60 characters'),
    ).toBeOnTheScreen();
  });

  test('shows the exercise that already has its name', async () => {
    await enterText('Name', 'push up');

    expect(screen.getByRole('button', { name: /^Push-up/ })).toBeOnTheScreen();
  });

  test('can be saved under an existing name', async () => {
    await enterText('Name', 'Push-up');

    await pressButton('Save');

    expect(await listCustomExercises(services)).toMatchObject([
      { name: 'Push-up' },
    ]);
  });

  test('is saved without reloading the built-in exercises', async () => {
    const listBuiltInExercises = jest.spyOn(
      exerciseRepository,
      'listBuiltInExercises',
    );

    await pressButton('Save');

    expect(listBuiltInExercises).not.toHaveBeenCalled();
  });

  test('is saved once on a double tap', async () => {
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();

    expect(await listCustomExercises(services)).toHaveLength(1);
  });

  test('keeps its text after a failed save', async () => {
    await setDatabaseReadOnly(services, true);

    await pressButton('Save');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sled push');
  });

  test('is discarded only after a confirmation', async () => {
    await pressButton('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

test('a duplicate of a built-in keeps its picture', async () => {
  const services = await launchLibrary();
  await openExercise('Plank');

  await pressButton('Duplicate');
  await pressButton('Save');

  expect(await listCustomExercises(services)).toMatchObject([
    { name: 'Plank copy', illustrationSlug: 'plank' },
  ]);
});

describe('editing an exercise that has a workout and a log', () => {
  beforeEach(async () => {
    const exercise = buildCustomExercise({ targetMetrics: ['reps', 'weight'] });
    await launchLibrary([exercise], async transaction => {
      await saveWorkout(
        transaction,
        buildWorkout({ blocks: [buildSingle(exercise)] }),
      );
      await logSession(transaction, '2027-01-04T18:00', [
        { exercise, reps: 5, weight: 30 },
        { exercise, reps: 5, weight: 20 },
      ]);
    });
    await openExercise('Sled push');
    await pressButton('Edit');
  });

  test.each([
    ['Workouts', 'Leg day'],
    ['Logs', /Push day/],
  ])('shows a new name in %s', async (tabName, rowName) => {
    await enterText('Name', 'Prowler');
    await pressButton('Save');
    await pressButton('Back');

    await openTab(tabName);
    await pressButton(rowName);

    expect(screen.getByText('Prowler')).toBeOnTheScreen();
  });

  test('recomputes its best when it becomes assisted', async () => {
    await pressControl('switch', /^Assisted/);

    await pressButton('Save');

    expect(screen.getByLabelText('Best: 20 kg')).toBeOnTheScreen();
  });
});

test('the name of a deleted exercise leads to restoring it', async () => {
  const services = await launchLibrary([
    buildCustomExercise({ name: 'Quad set', deletedAt: 1 }),
  ]);
  await pressButton('New exercise');
  await enterText('Name', 'quad set');

  await pressButton(/^Quad set/);
  await pressButton('Restore');

  expect(await listCustomExercises(services)).toMatchObject([
    { name: 'Quad set', deletedAt: null },
  ]);
});
