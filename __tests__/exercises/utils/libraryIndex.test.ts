import {
  createLibraryIndex,
  getLibraryIndex,
} from '../../../src/exercises/utils/libraryIndex';
import {
  buildCustomExercise,
  BUILT_IN_EXERCISES,
} from '../../support/builders';

function indexNames(names) {
  return createLibraryIndex(names.map(name => buildCustomExercise({ name })));
}

function sortNames(names) {
  return indexNames(names).entries.map(entry => entry.exercise.name);
}

test('sorts names without regard to case and accents', () => {
  expect(sortNames(['Fly', 'Élévation', 'dip'])).toEqual([
    'dip',
    'Élévation',
    'Fly',
  ]);
});

test('sorts names that start with no cased letter last', () => {
  expect(sortNames(['深蹲', '21s', 'Жим', 'Row'])).toEqual([
    'Row',
    'Жим',
    '21s',
    '深蹲',
  ]);
});

test.each(['push up', ' PUSHUP ', 'Púsh-up'])(
  'finds Push-up by the name "%s"',
  name => {
    expect(
      indexNames(['Push-up', 'Knee push-up']).listExercisesNamed(name),
    ).toMatchObject([{ name: 'Push-up' }]);
  },
);

test('does not take a blank name for one of only punctuation', () => {
  expect(indexNames(['???']).listExercisesNamed('')).toEqual([]);
});

test('shares one index per exercise list', () => {
  expect(getLibraryIndex(BUILT_IN_EXERCISES)).toBe(
    getLibraryIndex(BUILT_IN_EXERCISES),
  );
});

test('indexes one batch of exercises for search at a time', () => {
  const index = createLibraryIndex(BUILT_IN_EXERCISES);

  const remainingCounts = [200, 200, 200].map(index.extendSearchIndex);

  expect(remainingCounts).toEqual([140, 0, 0]);
});

test('completes a partial search index on demand', () => {
  const index = createLibraryIndex(BUILT_IN_EXERCISES);
  index.extendSearchIndex(40);

  expect(index.getSearchIndex().entries).toHaveLength(340);
});
