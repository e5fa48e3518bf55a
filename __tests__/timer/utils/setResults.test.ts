import { buildSingle } from '../../support/builders';
import {
  buildCorrection,
  runPlayer,
  TWO_SQUATS,
} from '../../support/playerFixtures';

function buildBenchPress(weights) {
  return buildSingle(
    'barbell-bench-press',
    weights.map(weight => ({ reps: 8, weight })),
  );
}

function listWeights(blocks, inputs) {
  const { steps } = runPlayer(blocks, inputs).player;
  return steps
    .filter(step => step.kind === 'work')
    .map(set => set.values.weight);
}

test('a correction before Done is logged', () => {
  const { sets } = runPlayer(
    [TWO_SQUATS],
    [5, buildCorrection(1, { reps: 9 }), 'done'],
  );

  expect(sets).toMatchObject([{ reps: 9, weight: 60 }]);
});

test('a correction during the rest changes the logged set', () => {
  const { sets } = runPlayer(
    [TWO_SQUATS],
    [5, 'done', buildCorrection(1, { reps: 9 })],
  );

  expect(sets).toMatchObject([{ reps: 9, weight: 60 }]);
});

test('changed reps do not carry to later sets', () => {
  const { sets } = runPlayer(
    [TWO_SQUATS],
    [5, buildCorrection(1, { reps: 9 }), 'done', 60, 'done'],
  );

  expect(sets.map(set => set.reps)).toEqual([9, 12]);
});

test('a changed weight carries to later sets with the same target', () => {
  const weights = listWeights(
    [buildBenchPress([60, 60, 70, 60])],
    [buildCorrection(2, { weight: 65 })],
  );

  expect(weights).toEqual([60, 65, 70, 65]);
});

test('a changed weight does not carry to another exercise', () => {
  const weights = listWeights(
    [buildBenchPress([60]), TWO_SQUATS],
    [buildCorrection(1, { weight: 65 })],
  );

  expect(weights).toEqual([65, 60, 60]);
});

test('a half-typed weight does not capture a set with that target', () => {
  const weights = listWeights(
    [buildBenchPress([60, 10])],
    [buildCorrection(1, { weight: 10 }), buildCorrection(1, { weight: 100 })],
  );

  expect(weights).toEqual([100, 10]);
});

test('a changed weight does not carry to a set that is already logged', () => {
  const weights = listWeights(
    [buildBenchPress([60, 60, 60])],
    [5, 'done', 'done', 'back', 'back', buildCorrection(1, { weight: 55 })],
  );

  expect(weights).toEqual([55, 60, 55]);
});
