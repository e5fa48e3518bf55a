import fc from 'fast-check';
import {
  createSearchIndex,
  searchExercises,
} from '../../../src/exercises/utils/exerciseSearch';
import {
  BUILT_IN_EXERCISES,
  buildCustomExercise,
} from '../../support/builders';

/** Searches the catalog plus one custom exercise named `name`. */
function searchNames(name: string, query: string, overrides = {}) {
  const searchIndex = createSearchIndex([
    ...BUILT_IN_EXERCISES,
    buildCustomExercise({ name, ...overrides }),
  ]);
  return searchExercises(searchIndex, query).map(exercise => exercise.name);
}

describe('searchExercises with a custom exercise', () => {
  it.each([
    ['Sled push', 'sled'],
    ['Sled push', 'sledpush'],
    ['Zercher squat', 'zecrher'],
    ['DB clean', 'dumbbell clean'],
    ['Dead lift hold', 'deadlift hold'],
    ['Développé couché', 'developpe'],
    ['Bankdrücken', 'drucken'],
    ['Fußheben', 'fussheben'],
    ['Markløft', 'markloft'],
    ['Жим лёжа', 'ЛЕЖА'],
    ['Приседания', 'присидания'],
    ['杠铃深蹲', '深蹲'],
    ['杠铃深蹲', '蹲'],
    ['ベンチプレス', 'プレス'],
    ['벤치프레스', '프레스'],
    ['تمرين الضَّغط', 'ضغط'],
    ['सूर्य नमस्कार', 'नमस्कार'],
    ['Arm day 💪', '💪'],
  ])('ranks "%s" first for "%s"', (name, query) => {
    expect(searchNames(name, query)[0]).toBe(name);
  });

  it.each(['Bench press', 'Pull ups', 'Pullup', 'RDL', 'B', '???'])(
    'ranks the exact name "%s" above the built-in exercises',
    name => {
      expect(searchNames(name, name)[0]).toBe(name);
    },
  );

  it('still finds the built-in exercise that a custom name respells', () => {
    expect(searchNames('Pullup', 'pullup')[1]).toBe('Pull-up');
  });

  it('finds it by category', () => {
    expect(searchNames('Sled push', 'neck', { bodyParts: ['neck'] })).toContain(
      'Sled push',
    );
  });

  it('finds it when the optional categories are empty', () => {
    const overrides = { bodyParts: [], equipment: [], discipline: null };

    expect(searchNames('Sled push', 'sled push', overrides)).toEqual([
      'Sled push',
    ]);
  });

  it('ranks any name first when it is the query', () => {
    const names = fc
      .oneof(
        fc.string({ maxLength: 30 }),
        fc.string({ unit: 'grapheme', maxLength: 15 }),
      )
      .map(name => name.trim())
      .filter(name => name !== '');

    fc.assert(
      fc.property(names, name => {
        expect(searchNames(name, name)[0]).toBe(name);
      }),
      { seed: 1, numRuns: 100 },
    );
  });
});
