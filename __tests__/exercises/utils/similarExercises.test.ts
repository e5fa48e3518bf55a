import {
  listSimilarExercises,
  rankSimilarExercises,
} from '../../../src/exercises/utils/similarExercises';
import {
  buildCustomExercise,
  BUILT_IN_EXERCISES,
  getBuiltIn,
} from '../../support/builders';

function rankSlugs(reference, slugs, rankExercises = rankSimilarExercises) {
  return rankExercises(reference, slugs.map(getBuiltIn)).map(
    ({ slug }) => slug,
  );
}

const BENCH_PRESS = getBuiltIn('barbell-bench-press');

test('ranks the same movement above the same body part above the rest', () => {
  expect(
    rankSlugs(BENCH_PRESS, [
      'deadlift',
      'dumbbell-chest-fly',
      'dumbbell-bench-press',
    ]),
  ).toEqual(['dumbbell-bench-press', 'dumbbell-chest-fly', 'deadlift']);
});

test('prefers the same equipment among the variants of a movement', () => {
  expect(
    rankSlugs(getBuiltIn('barbell-back-squat'), [
      'sit-to-stand',
      'front-squat',
    ]),
  ).toEqual(['front-squat', 'sit-to-stand']);
});

test('leaves out the reference', () => {
  expect(rankSlugs(BENCH_PRESS, ['barbell-bench-press', 'push-up'])).toEqual([
    'push-up',
  ]);
});

test('ranks by body part for an exercise without a movement pattern', () => {
  const reference = buildCustomExercise({
    movementPattern: null,
    bodyParts: ['biceps'],
    secondaryBodyParts: [],
  });

  expect(rankSlugs(reference, ['leg-press', 'hammer-curl'])).toEqual([
    'hammer-curl',
    'leg-press',
  ]);
});

test('lists no unrelated exercise as similar', () => {
  expect(
    rankSlugs(BENCH_PRESS, ['deadlift', 'push-up'], listSimilarExercises),
  ).toEqual(['push-up']);
});

test('lists exercises of the same type for one that has only a type', () => {
  const reference = buildCustomExercise({
    type: 'cardio',
    movementPattern: null,
    bodyParts: [],
  });

  expect(
    rankSlugs(reference, ['push-up', 'burpee'], listSimilarExercises),
  ).toEqual(['burpee']);
});

test('lists at most ten similar exercises', () => {
  expect(listSimilarExercises(BENCH_PRESS, BUILT_IN_EXERCISES)).toHaveLength(
    10,
  );
});
