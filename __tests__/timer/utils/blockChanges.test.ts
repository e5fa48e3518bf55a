import { buildSingle } from '../../support/builders';
import {
  buildCorrection,
  listRemainingSteps,
  runPlayer,
  SUPERSET,
  TWO_PLANKS,
  TWO_SQUATS,
} from '../../support/playerFixtures';

const ADD_SET = { type: 'addSet', blockIndex: 0 };
const DO_LATER = { type: 'postponeBlock', blockIndex: 0 };
const BURPEES = buildSingle('burpee');

describe('Add set', () => {
  const plank = buildSingle('plank', [{ timeSec: 30, restSec: 10 }], {
    restAfterBlockSec: 50,
  });

  test('keeps the rest after the block last', () => {
    const { player } = runPlayer([plank, BURPEES], [5, ADD_SET]);

    expect(listRemainingSteps(player)).toEqual([
      'Plank 1/2',
      'rest 10',
      'Plank 2/2',
      'rest 60',
      'Burpee 1/1',
    ]);
  });

  test('follows a final rest that has begun', () => {
    const { player } = runPlayer([plank], [36, ADD_SET]);

    expect(listRemainingSteps(player)).toEqual([
      'rest 10',
      'Plank 2/2',
      'rest 10',
    ]);
  });

  test('adds a set to each exercise of a superset', () => {
    const { player } = runPlayer([SUPERSET], [ADD_SET]);

    expect(listRemainingSteps(player).slice(-4)).toEqual([
      'rest 60',
      'Push-up 3/3',
      'Pull-up 3/3',
      'rest 60',
    ]);
  });

  test('logs the new set separately, with the corrected weight', () => {
    const { sets } = runPlayer(
      [TWO_SQUATS],
      [
        5,
        'done',
        60,
        buildCorrection(3, { weight: 70 }),
        ADD_SET,
        'done',
        60,
        'done',
      ],
    );

    expect(sets.map(set => set.weight)).toEqual([60, 70, 70]);
  });
});

describe('Do later', () => {
  test('moves a set in progress to the end, and leads in the next', () => {
    const { player } = runPlayer([TWO_PLANKS, BURPEES], [50, DO_LATER]);

    expect(listRemainingSteps(player)).toEqual([
      'leadIn 5',
      'Burpee 1/1',
      'Plank 2/2',
      'rest 10',
    ]);
  });

  test('lets a rest in progress continue', () => {
    const { player } = runPlayer([TWO_PLANKS, BURPEES], [40, DO_LATER, 5]);

    expect(listRemainingSteps(player)).toEqual([
      'Burpee 1/1',
      'Plank 2/2',
      'rest 10',
    ]);
  });

  test('does nothing in the last block', () => {
    const { player } = runPlayer([TWO_PLANKS], [50, DO_LATER]);

    expect(listRemainingSteps(player)).toEqual(['Plank 2/2', 'rest 10']);
  });
});
