import { SORT_ORDERS } from '../../../src/exercises/models/exerciseFilters';
import {
  buildDeletedRows,
  buildGridRows,
} from '../../../src/exercises/utils/gridRows';
import { createLibraryIndex } from '../../../src/exercises/utils/libraryIndex';
import {
  buildCustomExercise,
  BUILT_IN_EXERCISES,
  getBuiltIn,
} from '../../support/builders';

const CATALOG_ENTRIES = createLibraryIndex(BUILT_IN_EXERCISES).entries;
const ENTRIES = createLibraryIndex([
  ...['push-up', 'hammer-curl', 'barbell-bench-press'].map(getBuiltIn),
  buildCustomExercise({
    type: 'cardio',
    bodyParts: [],
    equipment: ['other'],
    movementPattern: null,
  }),
]).entries;

/** A header becomes its title, and any other row its exercise names. */
function describeRows(rows) {
  return rows.map(
    row =>
      row.title ?? (row.exercises ?? [row.exercise]).map(({ name }) => name),
  );
}

test('sorts a short list by name without headers', () => {
  expect(describeRows(buildGridRows([...ENTRIES].reverse(), 'name'))).toEqual([
    ['Barbell bench press', 'Hammer curl'],
    ['Push-up', 'Sled push'],
  ]);
});

test('gives a long list letter headers', () => {
  const headers = buildGridRows(CATALOG_ENTRIES, 'name').filter(
    row => row.kind === 'header',
  );

  expect(describeRows(headers).slice(0, 3)).toEqual(['A', 'B', 'C']);
});

test('groups by main body part, with exercises that have none last', () => {
  expect(describeRows(buildGridRows(ENTRIES, 'bodyPart'))).toEqual([
    'Chest',
    ['Barbell bench press', 'Push-up'],
    'Biceps',
    ['Hammer curl'],
    'Not set',
    ['Sled push'],
  ]);
});

test('groups by main equipment', () => {
  expect(describeRows(buildGridRows(ENTRIES, 'equipment'))).toEqual([
    'Bodyweight',
    ['Push-up'],
    'Dumbbell',
    ['Hammer curl'],
    'Barbell',
    ['Barbell bench press'],
    'Other',
    ['Sled push'],
  ]);
});

test('groups by type', () => {
  expect(describeRows(buildGridRows(ENTRIES, 'type'))).toEqual([
    'Strength',
    ['Barbell bench press', 'Hammer curl'],
    ['Push-up'],
    'Cardio',
    ['Sled push'],
  ]);
});

test('keeps a ranked order', () => {
  expect(describeRows(buildGridRows([...ENTRIES].reverse(), null))).toEqual([
    ['Sled push', 'Push-up'],
    ['Hammer curl', 'Barbell bench press'],
  ]);
});

test('moves similar exercises into the first section', () => {
  const rows = buildGridRows(
    ENTRIES,
    'name',
    getBuiltIn('barbell-bench-press'),
  );

  expect(describeRows(rows)).toEqual([
    'Similar exercises',
    ['Push-up'],
    'Other exercises',
    ['Barbell bench press', 'Hammer curl'],
    ['Sled push'],
  ]);
});

test.each(SORT_ORDERS)(
  'shows every exercise once when sorted by %s',
  sortOrder => {
    const rows = buildGridRows(CATALOG_ENTRIES, sortOrder, getBuiltIn('plank'));

    const names = describeRows(rows.filter(row => row.kind === 'tiles')).flat();
    expect(names.sort()).toEqual(
      BUILT_IN_EXERCISES.map(({ name }) => name).sort(),
    );
  },
);

test('lists the deleted exercises that match the search', () => {
  const deleted = ['Sled push', 'Tyre flip'].map(name =>
    buildCustomExercise({ name }),
  );

  expect(describeRows(buildDeletedRows(deleted, 'PUSH sle'))).toEqual([
    'Deleted',
    ['Sled push'],
  ]);
});

test('has no Deleted header without deleted exercises', () => {
  expect(buildDeletedRows([], '')).toEqual([]);
});
