import { listMuscleRegions } from '../../../src/exercises/utils/muscleRegions';
import { buildCustomExercise, getBuiltIn } from '../../support/builders';

test.each([
  ['machine-hip-adduction', 'hips', ['adductors']],
  ['clamshell', 'hips', ['gluteal']],
  ['barbell-shrug', 'back', ['trapezius']],
  ['back-extension', 'back', ['lower-back']],
  ['tibialis-raise', 'calves', ['tibialis']],
])('in %s, %s means %j', (slug, bodyPart, expectedRegions) => {
  expect(listMuscleRegions(getBuiltIn(slug), bodyPart)).toEqual(
    expectedRegions,
  );
});

test('back means the whole back without a movement pattern', () => {
  const exercise = buildCustomExercise({ movementPattern: null });

  expect(listMuscleRegions(exercise, 'back')).toEqual([
    'upper-back',
    'lower-back',
    'trapezius',
  ]);
});
