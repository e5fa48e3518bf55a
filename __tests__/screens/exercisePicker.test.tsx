import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { enterText, pressButton, pressControl } from '../support/appDriver';
import { buildSingle, getBuiltIn } from '../support/builders';
import { getSavedWorkout, launchEditor } from '../support/editorDriver';
import { listCustomExercises, searchLibrary } from '../support/libraryDriver';

let services;

async function saveAndListExerciseIds() {
  await pressButton('Save');
  const { blocks } = await getSavedWorkout(services);
  return blocks.map(block => block.items[0].exerciseId);
}

async function createExercise(name) {
  await pressButton('New exercise');
  await enterText('Name', name);
  await pressButton('Save');
}

function emitKeyboardEvents(action: 'Show' | 'Hide') {
  const event = { endCoordinates: { screenY: 500, height: 300 } };
  return act(async () => {
    DeviceEventEmitter.emit(`keyboardWill${action}`, event);
    DeviceEventEmitter.emit(`keyboardDid${action}`, event);
  });
}

beforeEach(async () => {
  services = await launchEditor([buildSingle('deadlift')]);
});

describe('with two exercises selected in separate searches', () => {
  beforeEach(async () => {
    await pressButton('Add exercise');
    for (const name of ['Plank', 'Burpee']) {
      await searchLibrary(name);
      await pressControl('checkbox', name);
    }
  });

  test('a tile shows its position in the selection', () => {
    expect(
      screen.getByRole('checkbox', { name: 'Burpee', checked: true }),
    ).toHaveTextContent(/2$/);
  });

  test('Add appends them in the order of selection', async () => {
    await pressButton('Add 2 exercises');

    expect(await saveAndListExerciseIds()).toEqual(
      ['deadlift', 'plank', 'burpee'].map(slug => getBuiltIn(slug).id),
    );
  });

  test('one that the search hides can be deselected', async () => {
    await pressButton('Deselect Plank, number 1');

    expect(screen.getByText('Add 1 exercise')).toBeOnTheScreen();
  });

  test('a filter keeps the selection', async () => {
    await pressControl('checkbox', 'Favourites');

    expect(screen.getByText('Add 2 exercises')).toBeOnTheScreen();
  });

  test('a visit to a detail keeps the selection', async () => {
    await pressButton('About Burpee');
    await pressButton('Back');

    expect(screen.getByText('Add 2 exercises')).toBeOnTheScreen();
  });

  test('a detail offers no way into another workout', async () => {
    await pressButton('About Burpee');

    expect(screen.getByText('How to do it')).toBeOnTheScreen();
    expect(screen.queryByText('Add to workout')).toBeNull();
  });

  test('a new exercise comes back selected', async () => {
    await createExercise('Sled push');

    expect(
      screen.getByLabelText('Deselect Sled push, number 3'),
    ).toBeOnTheScreen();
  });

  describe('and the keyboard open', () => {
    beforeEach(() => emitKeyboardEvents('Show'));

    test('the chips and the footer are hidden', () => {
      expect(screen.queryByText('Body part')).toBeNull();
      expect(screen.queryByText('Add 2 exercises')).toBeNull();
    });

    test('Add in the header appends them', async () => {
      await pressButton('Add 2');

      expect(await saveAndListExerciseIds()).toHaveLength(3);
    });

    test('a search without results offers Create in the result bar', async () => {
      await searchLibrary('Sled push');

      expect(screen.getByText('0 exercises')).toBeOnTheScreen();
      expect(screen.getByText('Create “Sled push”')).toBeOnTheScreen();
    });

    test('closing it shows the chips and the footer again', async () => {
      await emitKeyboardEvents('Hide');

      expect(screen.getByText('Body part')).toBeOnTheScreen();
      expect(screen.getByText('Add 2 exercises')).toBeOnTheScreen();
    });
  });

  test('Back asks before dropping the selection', async () => {
    await pressButton('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('replacing one exercise', () => {
  beforeEach(async () => {
    await pressButton('Deadlift');
    await pressButton('Exercise options');
    await pressButton('Replace exercise');
  });

  test('one tap picks a similar exercise without a search', async () => {
    await pressButton('Sumo deadlift');

    expect(await saveAndListExerciseIds()).toEqual([
      getBuiltIn('sumo-deadlift').id,
    ]);
  });

  test('a new exercise is picked at once', async () => {
    await createExercise('Sled push');

    const [{ id }] = await listCustomExercises(services);
    expect(await saveAndListExerciseIds()).toEqual([id]);
  });
});
