import { screen } from '@testing-library/react-native';
import { createSampleExercises } from '../../dev/sampleData/sampleExercises';
import { insertRows } from '../../src/database/insertRows';
import { exercises } from '../../src/database/schema/exercises';
import * as searchIndex from '../../src/exercises/utils/searchIndex';
import { flushUpdates, pressButton, pressControl } from '../support/appDriver';
import { buildCustomExercise } from '../support/builders';
import {
  launchLibrary,
  listTileNames,
  openExercise,
  searchLibrary,
} from '../support/libraryDriver';
import { logSession } from '../support/logBuilders';

async function selectOption(facetTitle, optionName) {
  await pressButton(facetTitle);
  await pressControl('checkbox', optionName);
  await pressButton(/^Show \d+ exercise/);
}

describe('search', () => {
  test('finds a custom exercise in any script', async () => {
    await launchLibrary([buildCustomExercise({ name: 'Жим гири' })]);

    await searchLibrary('жим');

    expect(listTileNames()).toEqual(['Жим гири']);
  });

  test('offers to create a missing exercise with its name filled in', async () => {
    await launchLibrary();
    await searchLibrary('tyre flip');

    await pressButton('Create “tyre flip”');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tyre flip');
  });

  test('does not offer to create an exact match', async () => {
    await launchLibrary();

    await searchLibrary('push up');

    expect(screen.queryByText(/^Create/)).toBeNull();
  });
});

describe('the search index', () => {
  const indexExercise = jest.spyOn(searchIndex, 'indexExercise');

  beforeEach(async () => {
    indexExercise.mockClear();
    await launchLibrary();
  });

  test('is built before the first keystroke', async () => {
    await flushUpdates(200);

    expect(indexExercise).toHaveBeenCalledTimes(340);
  });

  test('is not rebuilt on a keystroke', async () => {
    await searchLibrary('r');
    await searchLibrary('ro');
    await searchLibrary('row');

    expect(indexExercise).toHaveBeenCalledTimes(340);
  });
});

describe('filters', () => {
  beforeEach(async () => {
    await launchLibrary();
    await selectOption('Equipment', 'Dip bars, 2 exercises');
  });

  test('leave only the matching exercises', () => {
    expect(listTileNames()).toEqual(['Dip', 'L-sit']);
  });

  test('disable an option that would match nothing', async () => {
    await pressButton('Type');

    expect(
      screen.getByRole('checkbox', { name: 'Cardio, 0 exercises' }),
    ).toBeDisabled();
  });

  test.each(['Clear filters', 'Clear equipment'])(
    'are removed by %s',
    async name => {
      await pressButton(name);

      expect(screen.getByText('340 exercises')).toBeVisible();
    },
  );

  test('are named as the cause of an empty result', async () => {
    await searchLibrary('cobra');

    expect(screen.getByText('Remove a filter to see more.')).toBeVisible();
  });
});

describe('collections', () => {
  test('Favourites lists an exercise marked in its detail', async () => {
    await launchLibrary();
    await openExercise('Plank');
    await pressButton('Add to favourites');
    await pressButton('Back');
    await pressButton('Clear search');

    await pressControl('checkbox', 'Favourites');

    expect(listTileNames()).toEqual(['Plank']);
  });

  test('Recent lists the logged exercises', async () => {
    await launchLibrary([], transaction =>
      logSession(transaction, '2027-01-04T18:00', [{ reps: 5 }]),
    );

    await pressControl('checkbox', 'Recent');

    expect(listTileNames()).toEqual(['Barbell bench press']);
  });

  test.each([
    ['Favourites', 'No favourites yet'],
    ['Recent', 'No recent exercises'],
    ['My exercises', 'No exercises of your own yet'],
  ])('%s says when it is empty', async (name, title) => {
    await launchLibrary();

    await pressControl('checkbox', name);

    expect(screen.getByText(title)).toBeVisible();
  });
});

describe('sorting by body part', () => {
  beforeEach(async () => {
    await launchLibrary();
    await pressButton('Sort');
    await pressControl('radio', 'Body part');
  });

  test('shows section headers', () => {
    expect(screen.getByRole('heading', { name: 'Chest' })).toBeVisible();
  });

  test('is replaced by the ranking of a search', async () => {
    await searchLibrary('bench');

    await pressButton('Sort');

    expect(screen.getByRole('radio', { name: 'Best match' })).toBeChecked();
  });
});

test('mounts at most 30 tiles of 3,400 exercises', async () => {
  await launchLibrary([], transaction =>
    insertRows(transaction, exercises, createSampleExercises(3060)),
  );

  expect(screen.getByText('3,400 exercises')).toBeVisible();
  expect(listTileNames().length).toBeLessThanOrEqual(30);
});
