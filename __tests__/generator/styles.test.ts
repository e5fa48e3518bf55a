import {
  BODY_POSITIONS,
  GENERATOR_STYLES,
} from '../../src/exercises/models/categories';
import { removeDuplicates } from '../../src/utils/collections';
import { buildCustomExercise, buildSet, getBuiltIn } from '../support/builders';
import { generateDraft, generateDrafts, toIdSet } from './generateDraft';

/** The blocks of `style` for each duration from 20 to 119 minutes. */
function listBlocks(style) {
  return Array.from({ length: 100 }, (_, seed) =>
    generateDraft({ style, durationMinutes: 20 + seed }, { seed }),
  ).flatMap(draft => draft.blocks);
}

const listSets = blocks =>
  blocks.flatMap(block => block.items.flatMap(item => item.sets));

function expectWithinRange(values, min, max) {
  expect(Math.min(...values)).toBeGreaterThanOrEqual(min);
  expect(Math.max(...values)).toBeLessThanOrEqual(max);
}

/** The values that `style` gives `exercise` in a library of three copies. */
function listTargets(style, exercise) {
  const exercises = [1, 2, 3].map(() => ({
    ...exercise,
    id: buildCustomExercise().id,
  }));
  const { items } = generateDraft(
    { style, durationMinutes: 18 },
    { exercises },
  );
  return items.map(({ sets: [set] }) => ({ ...set, restSec: 0 }));
}

describe('HIIT', () => {
  const blocks = listBlocks('hiit');

  test('works for 40 s and rests for 20 s', () => {
    const timings = listSets(blocks).map(
      set => `${set.timeSec}/${set.restSec}`,
    );
    expect(removeDuplicates(timings)).toEqual(['40/20']);
  });

  test('has circuits of 4 to 8 exercises and up to 4 rounds', () => {
    expectWithinRange(
      blocks.map(block => block.items.length),
      4,
      8,
    );
    expectWithinRange(
      blocks.map(block => block.rounds),
      1,
      4,
    );
  });

  test('has at least two conditioning exercises in 20 minutes', () => {
    const counts = generateDrafts().map(
      ({ main }) => main.filter(({ type }) => type !== 'strength').length,
    );
    expectWithinRange(counts, 2, 3);
  });
});

test('Tabata is 8 sets of 20 s with 10 s of rest', () => {
  expect(generateDraft({ style: 'tabata' }).items[0].sets).toEqual(
    Array(8).fill(buildSet({ timeSec: 20, restSec: 10 })),
  );
});

describe('Weight Training', () => {
  const exercises = ['deadlift', 'plank', 'side-plank'].map(getBuiltIn);
  const draft = generateDraft({ style: 'weightTraining' }, { exercises });

  test.each([
    ['a lift 3 × 10', 'deadlift', { reps: 10 }],
    ['a hold 3 × 30 s', 'plank', { timeSec: 30 }],
    ['a per-side hold 3 × 30 s on each side', 'side-plank', { timeSec: 60 }],
  ])('gives %s with 90 s of rest', (_, slug, values) => {
    expect(draft.getSets(getBuiltIn(slug))).toEqual(
      Array(3).fill(buildSet({ ...values, restSec: 90 })),
    );
  });
});

describe('Circuit Training', () => {
  const blocks = listBlocks('circuitTraining');

  test('has circuits of 6 with 3 rounds', () => {
    const shapes = blocks.map(
      block => `${block.items.length} × ${block.rounds}`,
    );
    expect(removeDuplicates(shapes)).toEqual(['6 × 3']);
  });

  test('works for 20 to 45 s and rests for 10 to 20 s', () => {
    expectWithinRange(
      listSets(blocks).map(set => set.timeSec),
      20,
      45,
    );
    expectWithinRange(
      listSets(blocks).map(set => set.restSec),
      10,
      20,
    );
  });
});

describe('CrossFit', () => {
  const blocks = listBlocks('crossFit');

  test('has circuits of 3 to 6 exercises and 3 to 5 rounds', () => {
    expectWithinRange(
      blocks.map(block => block.items.length),
      3,
      6,
    );
    expectWithinRange(
      blocks.map(block => block.rounds),
      3,
      5,
    );
  });

  test('mixes reps and time in every circuit', () => {
    const unmixedBlocks = blocks.filter(block => {
      const sets = listSets([block]);
      return !sets.some(set => set.reps) || !sets.some(set => set.timeSec);
    });
    expect(unmixedBlocks).toEqual([]);
  });

  test.each([
    ['deadlift', { reps: 5 }],
    ['double-under', { reps: 40 }],
    ['rowing-machine', { distance: 0.25 }],
  ])('gives %s the target %j', (slug, values) => {
    expect(listTargets('crossFit', getBuiltIn(slug))).toContainEqual(
      buildSet(values),
    );
  });
});

describe('Stretch & Yoga', () => {
  const blocks = listBlocks('stretchYoga');
  const yoga = { style: 'stretchYoga', discipline: 'yoga' };

  test('holds each side for 30 to 90 s', () => {
    const holds = blocks.flatMap(({ items, exercises }) =>
      items.map(
        (item, index) =>
          item.sets[0].timeSec / (exercises[index].isPerSide ? 2 : 1),
      ),
    );
    expectWithinRange(holds, 30, 90);
  });

  test('has transitions of 5 to 10 s', () => {
    const sequences = blocks.filter(block => block.kind === 'circuit');
    expectWithinRange(
      listSets(sequences).map(set => set.restSec),
      5,
      10,
    );
  });

  test('has up to 3 rounds and no rest between blocks', () => {
    expectWithinRange(
      blocks.map(block => block.rounds),
      1,
      3,
    );
    expectWithinRange(
      blocks.map(block => block.restAfterBlockSec),
      0,
      0,
    );
  });

  test('is ordered from standing to lying', () => {
    const { main } = generateDraft({
      style: 'stretchYoga',
      durationMinutes: 45,
    });
    const indices = main.map(exercise =>
      BODY_POSITIONS.indexOf(exercise.bodyPosition),
    );
    expect(indices).toEqual([...indices].sort());
  });

  test.each([false, true])(
    'ends on corpse pose when includesCoolDown is %s',
    includesCoolDown => {
      const lastSlugs = generateDrafts({ ...yoga, includesCoolDown }).map(
        draft => draft.slugs.at(-1),
      );
      expect(removeDuplicates(lastSlugs)).toEqual(['corpse-pose']);
    },
  );

  test('30 minutes of yoga hold no pose for over 2 minutes', () => {
    const drafts = generateDrafts({ ...yoga, durationMinutes: 30 });
    const sets = listSets(drafts.flatMap(draft => draft.blocks));
    expectWithinRange(
      sets.map(set => set.timeSec),
      30,
      120,
    );
  });

  test('omits corpse pose when it does not match', () => {
    const draft = generateDraft(yoga, { excludedIds: toIdSet('corpse-pose') });
    expect(draft.slugs).not.toContain('corpse-pose');
  });
});

test.each([
  ['hiit', { timeSec: 40 }],
  ['weightTraining', { timeSec: 30 }],
  ['crossFit', { distance: 0.25 }],
  ['stretchYoga', { timeSec: 30 }],
])(
  '%s gives a custom 5 km exercise without categories the target %j',
  (style, values) => {
    const exercise = buildCustomExercise({
      type: 'cardio',
      bodyParts: [],
      discipline: null,
      movementPattern: null,
      generatorStyles: GENERATOR_STYLES,
      targetMetrics: ['distance'],
      defaultTarget: buildSet({ distance: 5 }),
    });
    expect(listTargets(style, exercise)).toContainEqual(buildSet(values));
  },
);
