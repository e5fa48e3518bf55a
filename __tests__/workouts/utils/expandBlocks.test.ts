import { estimateDurationSec } from '../../../src/workouts/utils/estimateDuration';
import { expandBlocks } from '../../../src/workouts/utils/expandBlocks';
import {
  BUILT_IN_EXERCISES,
  buildBlock,
  buildItem,
  buildSingle,
} from '../../support/builders';

function describeSteps(blocks) {
  return expandBlocks(blocks).map(step =>
    step.kind === 'rest'
      ? `rest ${step.durationSec}`
      : BUILT_IN_EXERCISES.find(({ id }) => id === step.exerciseId).slug,
  );
}

describe('step order', () => {
  test('rest follows every set, the last one included', () => {
    const block = buildSingle('dip', [{ restSec: 30 }, { restSec: 45 }]);

    expect(describeSteps([block])).toEqual([
      'dip',
      'rest 30',
      'dip',
      'rest 45',
    ]);
  });

  test('a rest of 0 makes no step', () => {
    expect(describeSteps([buildSingle('dip', [{}, {}])])).toEqual([
      'dip',
      'dip',
    ]);
  });

  test('a superset runs one set of each item, then rests', () => {
    const block = buildBlock('superset', [
      buildItem('dip', [{}, {}]),
      buildItem('plank', [{ restSec: 60 }, { restSec: 60 }]),
    ]);

    expect(describeSteps([block])).toEqual([
      'dip',
      'plank',
      'rest 60',
      'dip',
      'plank',
      'rest 60',
    ]);
  });

  test('a circuit runs each item once per round', () => {
    const items = [buildItem('dip', [{ restSec: 10 }]), buildItem('plank')];
    const block = buildBlock('circuit', items, { rounds: 2 });

    expect(describeSteps([block])).toEqual([
      'dip',
      'rest 10',
      'plank',
      'dip',
      'rest 10',
      'plank',
    ]);
  });

  test('the rest after a block extends its final rest', () => {
    const blocks = [
      buildSingle('dip', [{ restSec: 30 }], { restAfterBlockSec: 60 }),
      buildSingle('plank'),
    ];

    expect(describeSteps(blocks)).toEqual(['dip', 'rest 90', 'plank']);
  });

  test('the rest after the last block is ignored', () => {
    const block = buildSingle('dip', [{}], { restAfterBlockSec: 60 });

    expect(describeSteps([block])).toEqual(['dip']);
  });
});

describe('estimate', () => {
  test.each([
    [{ timeSec: 40, reps: 100 }, 40],
    [{ reps: 10, distance: 1 }, 30],
    [{ distance: 0.5 }, 180],
    [{ timeSec: 0, reps: 10 }, 30],
  ])('the set %j takes %s s', (set, expectedSec) => {
    expect(estimateDurationSec([buildSingle('dip', [set])])).toBe(expectedSec);
  });

  test('a superset of 2 × 3 sets × 10 reps with 60 s rest takes 360 s', () => {
    const block = buildBlock('superset', [
      buildItem('dip', Array(3).fill({ reps: 10 })),
      buildItem('pull-up', Array(3).fill({ reps: 10, restSec: 60 })),
    ]);

    expect(estimateDurationSec([block])).toBe(360);
  });
});
