import { DEFAULT_CRITERIA } from '../../src/generator/models/criteria';
import { findReplacement } from '../../src/generator/utils/findReplacement';
import { buildSet, BUILT_IN_EXERCISES, getBuiltIn } from '../support/builders';
import { toIdSet } from './generateDraft';

function swapExercise(slug, { criteria = {}, ...request } = {}) {
  return findReplacement({
    exercises: BUILT_IN_EXERCISES,
    criteria: { ...DEFAULT_CRITERIA, style: 'weightTraining', ...criteria },
    exercise: getBuiltIn(slug),
    sets: [buildSet({ reps: 10, weight: 20, restSec: 75 })],
    phase: 'main',
    draftIds: [],
    ...request,
  });
}

const SQUATS = ['goblet-squat', 'dumbbell-squat', 'wall-sit'].map(getBuiltIn);

test('returns the most similar exercise within the criteria', () => {
  const { exercise } = swapExercise('goblet-squat', {
    criteria: { equipment: ['kettlebell'] },
  });
  expect(exercise.slug).toBe('kettlebell-goblet-squat');
});

test('skips the exercises of the draft', () => {
  const draftIds = [...toIdSet('dumbbell-squat')];
  expect(
    swapExercise('goblet-squat', { exercises: SQUATS, draftIds }).exercise.slug,
  ).toBe('wall-sit');
});

test('does not return to the exercise that the last swap removed', () => {
  const replacedIds = [...toIdSet('dumbbell-squat')];
  expect(
    swapExercise('goblet-squat', { exercises: SQUATS, replacedIds }).exercise
      .slug,
  ).toBe('wall-sit');
});

test('returns to the exercise removed first once all have been offered', () => {
  const replacedIds = [...toIdSet('wall-sit', 'dumbbell-squat')];
  expect(
    swapExercise('goblet-squat', { exercises: SQUATS, replacedIds }).exercise
      .slug,
  ).toBe('wall-sit');
});

test('returns null when nothing else matches', () => {
  const excludedIds = toIdSet('dumbbell-squat', 'wall-sit');
  expect(
    swapExercise('goblet-squat', { exercises: SQUATS, excludedIds }),
  ).toBeNull();
});

test('gives the replacement its own target with the same rest', () => {
  const { sets } = swapExercise('goblet-squat', {
    exercises: [getBuiltIn('wall-sit')],
  });
  expect(sets).toEqual([buildSet({ timeSec: 30, restSec: 75 })]);
});

test('keeps the time but not the weight in an interval style', () => {
  const { sets } = swapExercise('goblet-squat', {
    criteria: { style: 'circuitTraining' },
    sets: [buildSet({ timeSec: 35, weight: 20, restSec: 15 })],
  });
  expect(sets).toEqual([buildSet({ timeSec: 35, restSec: 15 })]);
});

test('replaces a cool-down stretch with a stretch, whatever the style', () => {
  const { exercise } = swapExercise('standing-hamstring-stretch', {
    phase: 'coolDown',
  });
  expect(exercise.slug).toBe('lying-hamstring-stretch');
});

test('keeps the reps of each set in Weight Training', () => {
  const { sets } = swapExercise('goblet-squat', {
    sets: [buildSet({ reps: 8 }), buildSet({ reps: 5 })],
  });
  expect(sets.map(set => set.reps)).toEqual([8, 5]);
});

test('keeps a timed CrossFit set timed', () => {
  const { sets } = swapExercise('burpee', {
    criteria: { style: 'crossFit' },
    sets: [buildSet({ timeSec: 40 })],
  });
  expect(sets).toEqual([buildSet({ timeSec: 40 })]);
});
