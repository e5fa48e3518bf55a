import { collectLocks } from '../../src/generator/utils/collectLocks';
import { listExerciseIds } from '../../src/workouts/utils/blockIds';
import {
  buildBlock,
  buildItem,
  buildSet,
  buildSingle,
  getBuiltIn,
} from '../support/builders';
import {
  expectEveryDraft,
  generateDraft,
  generateDrafts,
  toIdSet,
} from './generateDraft';

const STRENGTH = { style: 'weightTraining', durationMinutes: 30 };

/** Lasts 12 minutes. */
const PYRAMID_SETS = [
  buildSet({ reps: 8, weight: 100, restSec: 120 }),
  buildSet({ reps: 6, weight: 110, restSec: 180 }),
  buildSet({ reps: 4, weight: 120, restSec: 180 }),
  buildSet({ reps: 2, weight: 130, restSec: 180 }),
];

function lockBlocks(...blocks) {
  return { locksByExerciseId: collectLocks(blocks, listExerciseIds(blocks)) };
}

test('prefers exercises that the previous draft lacked', () => {
  const previousIds = toIdSet(...generateDraft().slugs);
  expectEveryDraft(generateDrafts({}, { previousIds }), ({ main }) =>
    main.every(exercise => !previousIds.has(exercise.id)),
  );
});

describe('a locked single', () => {
  const request = lockBlocks(buildSingle('deadlift', PYRAMID_SETS));

  test.each(['weightTraining', 'hiit'])('keeps every set in %s', style => {
    const draft = generateDraft({ style }, request);
    expect(draft.getSets(getBuiltIn('deadlift'))).toEqual(PYRAMID_SETS);
  });

  test('counts toward the duration', () => {
    expect(generateDraft(STRENGTH, request).durationMinutes).toBe(30);
  });

  test('is the only exercise if it fills the duration', () => {
    const draft = generateDraft({ ...STRENGTH, durationMinutes: 12 }, request);
    expect(draft.slugs).toEqual(['deadlift']);
  });

  test('is the only variant of its lift', () => {
    expectEveryDraft(
      generateDrafts(STRENGTH, request),
      ({ main }) =>
        main.filter(exercise => exercise.movementPattern === 'hinge').length ===
        1,
    );
  });

  test('is dropped once it is excluded', () => {
    const draft = generateDraft(STRENGTH, {
      ...request,
      excludedIds: toIdSet('deadlift'),
    });
    expect(draft.slugs).not.toContain('deadlift');
  });
});

test('a locked superset item keeps the rest of its superset', () => {
  const superset = buildBlock('superset', [
    buildItem('dip', [{ reps: 7 }]),
    buildItem('pull-up', [{ reps: 5, restSec: 75 }]),
  ]);
  const draft = generateDraft(STRENGTH, lockBlocks(superset));
  expect(draft.getSets(getBuiltIn('dip'))).toEqual([
    buildSet({ reps: 7, restSec: 75 }),
  ]);
});

describe('a locked circuit item', () => {
  const circuit = buildBlock('circuit', [
    buildItem('burpee', [{ timeSec: 30, restSec: 30 }]),
    buildItem('plank', [{ timeSec: 40, restSec: 20 }]),
  ]);
  const draft = generateDraft({}, lockBlocks(circuit));

  test('keeps its time and rest', () => {
    expect(draft.getSets(getBuiltIn('burpee'))).toEqual([
      buildSet({ timeSec: 30, restSec: 30 }),
    ]);
  });

  test('joins the new circuit', () => {
    expect(draft.blocks.map(block => block.kind)).toEqual(['circuit']);
  });
});

test('a locked warm-up stays although the criteria have no warm-up', () => {
  const warmUp = buildSingle('cat-cow', [{ reps: 8 }, { reps: 6 }], {
    phase: 'warmUp',
  });
  expect(generateDraft({}, lockBlocks(warmUp)).blocks[0]).toMatchObject({
    phase: 'warmUp',
    items: [{ sets: [{ reps: 8 }, { reps: 6 }] }],
  });
});

test('a locked corpse pose keeps its time', () => {
  const request = lockBlocks(buildSingle('corpse-pose', [{ timeSec: 300 }]));
  const draft = generateDraft({ style: 'stretchYoga' }, request);
  expect(draft.items.at(-1).sets).toEqual([buildSet({ timeSec: 300 })]);
});
