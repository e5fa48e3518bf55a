import {
  applyTargetUpdates,
  listTargetUpdates,
} from '../../../src/timer/utils/targetUpdates';
import { getBuiltIn } from '../../support/builders';
import {
  buildCorrection,
  CIRCUIT,
  runPlayer,
  TWO_SQUATS,
} from '../../support/playerFixtures';

function listUpdates(block, inputs, currentBlock = block) {
  return listTargetUpdates([currentBlock], runPlayer([block], inputs).player);
}

test('a session that followed its targets offers no update', () => {
  expect(listUpdates(TWO_SQUATS, [5, 'done', 60, 'done'])).toEqual([]);
});

test('each target takes the reps and weight of its own set', () => {
  const correction = buildCorrection(1, { reps: 10, weight: 65 });
  const updates = listUpdates(TWO_SQUATS, [5, correction, 'done', 60, 'done']);

  const [block] = applyTargetUpdates([TWO_SQUATS], updates);

  expect(block.items[0].sets).toMatchObject([
    { reps: 10, weight: 65, restSec: 60 },
    { reps: 12, weight: 65, restSec: 60 },
  ]);
});

test('a circuit’s target follows its last round', () => {
  const firstRound = [45, buildCorrection(3, { reps: 15 }), 'done'];
  const lastRound = [60, buildCorrection(7, { reps: 13 }), 'done'];

  expect(listUpdates(CIRCUIT, [...firstRound, ...lastRound])).toMatchObject([
    { sets: [{ reps: 13 }] },
  ]);
});

test('a set of 0 reps does not become a target', () => {
  const inputs = [5, buildCorrection(1, { reps: 0 }), 'done'];

  expect(listUpdates(TWO_SQUATS, inputs)).toEqual([]);
});

test('an item whose exercise was swapped meanwhile is left alone', () => {
  const swappedItem = {
    ...TWO_SQUATS.items[0],
    exerciseId: getBuiltIn('leg-press').id,
  };
  const inputs = [5, buildCorrection(1, { weight: 65 }), 'done'];

  expect(
    listUpdates(TWO_SQUATS, inputs, { ...TWO_SQUATS, items: [swappedItem] }),
  ).toEqual([]);
});
