import fc from 'fast-check';
import { createSampleLibrary } from '../../../dev/sampleData/sampleExercises';
import {
  BODY_PARTS,
  DISCIPLINES,
  EQUIPMENT,
  EXERCISE_TYPES,
} from '../../../src/exercises/models/categories';
import {
  FACET_NAMES,
  NO_FILTERS,
} from '../../../src/exercises/models/exerciseFilters';
import { createLibraryIndex } from '../../../src/exercises/utils/libraryIndex';
import { queryLibrary } from '../../../src/exercises/utils/queryLibrary';
import { buildCustomExercise, getBuiltIn } from '../../support/builders';

const SMALL_INDEX = createLibraryIndex([
  ...[
    'push-up',
    'dumbbell-bench-press',
    'hammer-curl',
    'barbell-bench-press',
    'cobra-pose',
  ].map(getBuiltIn),
  buildCustomExercise({ type: 'cardio', bodyParts: [], discipline: null }),
]);

function runQuery(filters, query = {}, index = SMALL_INDEX) {
  return queryLibrary(index, {
    searchText: '',
    filters: { ...NO_FILTERS, ...filters },
    favoriteIds: new Set(),
    recentIds: [],
    ...query,
  });
}

function listNames(filters, query = {}) {
  return runQuery(filters, query).matches.map(entry => entry.exercise.name);
}

describe('filters', () => {
  it('accept any option within a facet', () => {
    expect(listNames({ type: ['cardio', 'stretch'] })).toEqual([
      'Cobra pose',
      'Sled push',
    ]);
  });

  it('require all facets together', () => {
    expect(listNames({ bodyPart: ['chest'], equipment: ['dumbbell'] })).toEqual(
      ['Dumbbell bench press'],
    );
  });

  it('ignore secondary body parts', () => {
    expect(listNames({ bodyPart: ['triceps'] })).toEqual(['Push-up']);
  });

  it('select a discipline', () => {
    expect(listNames({ discipline: ['yoga'] })).toEqual(['Cobra pose']);
  });

  it('narrow a search', () => {
    expect(
      listNames({ equipment: ['dumbbell'] }, { searchText: 'bench press' }),
    ).toEqual(['Dumbbell bench press']);
  });
});

describe('collections', () => {
  it('list the favourites', () => {
    const favoriteIds = new Set([getBuiltIn('push-up').id]);

    expect(listNames({ collections: ['favorites'] }, { favoriteIds })).toEqual([
      'Push-up',
    ]);
  });

  it('list the custom exercises', () => {
    expect(listNames({ collections: ['custom'] })).toEqual(['Sled push']);
  });

  it('list recent exercises with the latest first', () => {
    const recentIds = [getBuiltIn('push-up').id, getBuiltIn('cobra-pose').id];

    expect(listNames({ collections: ['recent'] }, { recentIds })).toEqual([
      'Push-up',
      'Cobra pose',
    ]);
  });

  it('skip a recent exercise that is no longer in the library', () => {
    const recentIds = [buildCustomExercise().id];

    expect(listNames({ collections: ['recent'] }, { recentIds })).toEqual([]);
  });
});

describe('option counts', () => {
  it('respect the other facets', () => {
    const counts = runQuery({ equipment: ['dumbbell'] }).countOptions(
      'bodyPart',
    );

    expect(counts).toMatchObject({ chest: 1, biceps: 1, back: 0 });
  });

  it('ignore the selection in their own facet', () => {
    const counts = runQuery({ type: ['cardio'] }).countOptions('type');

    expect(counts).toMatchObject({ strength: 4, cardio: 1, stretch: 1 });
  });

  it('respect the search', () => {
    const counts = runQuery({}, { searchText: 'cobra' }).countOptions('type');

    expect(counts).toMatchObject({ strength: 0, stretch: 1 });
  });
});

describe('for any selection', () => {
  const exercises = createSampleLibrary(500);
  const index = createLibraryIndex(exercises);
  const selections = fc.record({
    bodyPart: fc.subarray([...BODY_PARTS]),
    equipment: fc.subarray([...EQUIPMENT]),
    type: fc.subarray([...EXERCISE_TYPES]),
    discipline: fc.subarray([...DISCIPLINES]),
  });

  function hasAny(selected, values) {
    return (
      selected.length === 0 || values.some(value => selected.includes(value))
    );
  }

  function filterNaively(selection) {
    return exercises.filter(
      exercise =>
        hasAny(selection.bodyPart, exercise.bodyParts) &&
        hasAny(selection.equipment, exercise.equipment) &&
        hasAny(selection.type, [exercise.type]) &&
        hasAny(selection.discipline, [exercise.discipline]),
    );
  }

  it('the matches equal those of a naive filter', () => {
    fc.assert(
      fc.property(selections, selection => {
        const { matches } = runQuery(selection, {}, index);

        expect(matches.map(entry => entry.exercise.id).sort()).toEqual(
          filterNaively(selection)
            .map(exercise => exercise.id)
            .sort(),
        );
      }),
      { seed: 1 },
    );
  });

  it('each count equals the matches of selecting only that option', () => {
    fc.assert(
      fc.property(
        selections,
        fc.constantFrom(...FACET_NAMES),
        (selection, facetName) => {
          const counts = runQuery(selection, {}, index).countOptions(facetName);

          for (const [option, count] of Object.entries(counts)) {
            expect(
              filterNaively({ ...selection, [facetName]: [option] }),
            ).toHaveLength(count);
          }
        },
      ),
      { seed: 2 },
    );
  });
});
