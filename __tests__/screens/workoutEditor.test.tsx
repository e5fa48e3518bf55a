import { screen } from '@testing-library/react-native';
import { ExerciseThumbnail } from '../../src/exercises/components/ExerciseThumbnail';
import { enterText, pressButton, pressControl } from '../support/appDriver';
import {
  BUILT_IN_EXERCISES,
  buildBlock,
  buildItem,
  buildSingle,
} from '../support/builders';
import { getSavedWorkout, launchEditor } from '../support/editorDriver';
import { createTestServices } from '../support/testServices';

// Every row renders one thumbnail, so its calls show which rows rendered.
jest.mock('../../src/exercises/components/ExerciseThumbnail', () => ({
  ExerciseThumbnail: jest.fn(() => null),
}));

function listRowNames() {
  return screen
    .getAllByRole('button', { name: /^About / })
    .map(button => button.props.accessibilityLabel.replace('About ', ''));
}

async function saveAndGetSets(services) {
  await pressButton('Save');
  return (await getSavedWorkout(services)).blocks[0].items[0].sets;
}

async function chooseRowOption(exerciseName, option) {
  await pressButton(exerciseName);
  await pressButton('Exercise options');
  await pressButton(option);
}

describe('targets', () => {
  async function expandDeadlift(services) {
    const appServices = await launchEditor(
      [buildSingle('deadlift', [{ reps: 5 }, { reps: 3 }])],
      services,
    );
    await pressButton('Deadlift');
    return appServices;
  }

  test('edits one set', async () => {
    const services = await expandDeadlift();

    await enterText('Set 2 weight', '62,5');

    expect(await saveAndGetSets(services)).toMatchObject([
      { weight: null },
      { weight: 62.5 },
    ]);
  });

  test('edits all sets', async () => {
    const services = await expandDeadlift();

    await enterText('All sets reps', '8');

    expect(await saveAndGetSets(services)).toMatchObject([
      { reps: 8 },
      { reps: 8 },
    ]);
  });

  test('stores a weight typed in lb as kg', async () => {
    const locale = { measurementSystem: 'us', firstWeekday: 0 };
    const services = await expandDeadlift(createTestServices({ locale }));

    await enterText('Set 1 weight', '135');

    expect((await saveAndGetSets(services))[0].weight).toBe(61.23496995);
  });

  test('the estimate follows the typed targets', async () => {
    await expandDeadlift();

    await enterText('All sets reps', '20');

    expect(screen.getByText('2 min')).toBeOnTheScreen();
  });

  test('labels a time added to reps as the time for the whole set', async () => {
    await expandDeadlift();
    await pressButton('Add target');
    await pressButton('Time');

    await enterText('All sets time', '1:30');

    expect(
      screen.getByText('Time is for the whole set, and counts down.'),
    ).toBeOnTheScreen();
  });

  test('invalid text gets a message at its field', async () => {
    await expandDeadlift();

    await enterText('Set 1 weight', '12abc');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a number');
  });

  test('invalid text stays in its field and blocks Save', async () => {
    await expandDeadlift();
    await enterText('Set 1 weight', '-5');

    await pressButton('Save');

    expect(screen.getByLabelText('Set 1 weight')).toHaveDisplayValue('-5');
  });

  test('typing in one set of 30 exercises renders no other row', async () => {
    const exercises = BUILT_IN_EXERCISES.slice(0, 30);
    const circuit = buildBlock(
      'circuit',
      exercises.slice(0, 10).map(exercise => buildItem(exercise)),
    );
    await launchEditor([
      circuit,
      ...exercises.slice(10).map(exercise => buildSingle(exercise)),
    ]);
    await pressButton('Barbell bench press');
    await screen.findByText(exercises[29].name);
    ExerciseThumbnail.mockClear();

    await enterText('Set 1 reps', '12');

    const renderedNames = ExerciseThumbnail.mock.calls.map(
      ([props]) => props.exercise.name,
    );
    expect(renderedNames).toEqual(['Barbell bench press']);
  });
});

describe('rows', () => {
  let services;

  beforeEach(async () => {
    services = await launchEditor([
      buildSingle('dip', [{ reps: 7 }]),
      buildSingle('pull-up'),
    ]);
  });

  test('Move down reorders them', async () => {
    await chooseRowOption('Dip', 'Move down');

    expect(listRowNames()).toEqual(['Pull-up', 'Dip']);
  });

  test('Remove takes one out', async () => {
    await chooseRowOption('Dip', 'Remove');

    expect(listRowNames()).toEqual(['Pull-up']);
  });

  test('Undo restores a removed one', async () => {
    await chooseRowOption('Dip', 'Remove');

    await pressButton('Undo');

    expect(listRowNames()).toEqual(['Dip', 'Pull-up']);
  });

  test('Replace changes the exercise and keeps its targets', async () => {
    await chooseRowOption('Dip', 'Replace exercise');
    await enterText('Search exercises', 'Chair dip');

    await pressButton('Chair dip');

    expect(listRowNames()).toEqual(['Chair dip', 'Pull-up']);
    expect(screen.getByLabelText('Set 1 reps')).toHaveDisplayValue('7');
  });

  test.each([
    ['Superset', 'superset'],
    ['Circuit', 'circuit'],
  ])('%s groups the chosen ones', async (buttonName, kind) => {
    await pressButton('Make a superset or circuit');
    await pressControl('checkbox', 'Dip');
    await pressControl('checkbox', 'Pull-up');

    await pressButton(buttonName);
    await pressButton('Save');

    expect((await getSavedWorkout(services)).blocks).toMatchObject([{ kind }]);
  });
});

test('Ungroup turns a circuit into singles', async () => {
  const services = await launchEditor([
    buildBlock('circuit', [buildItem('dip'), buildItem('pull-up')]),
  ]);

  await pressButton('Circuit options');
  await pressButton('Ungroup');
  await pressButton('Save');

  const { blocks } = await getSavedWorkout(services);
  expect(blocks.map(block => block.kind)).toEqual(['single', 'single']);
});
