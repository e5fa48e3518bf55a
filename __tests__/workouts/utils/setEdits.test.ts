import { adaptSet } from '../../../src/workouts/utils/setEdits';
import { buildSet, getBuiltIn } from '../../support/builders';

function replaceExercise(set, previousSlug, replacementSlug) {
  return adaptSet(
    buildSet(set),
    getBuiltIn(previousSlug),
    getBuiltIn(replacementSlug),
  );
}

test('a similar lift keeps every target', () => {
  const set = { reps: 5, weight: 80, restSec: 120 };

  expect(replaceExercise(set, 'barbell-back-squat', 'front-squat')).toEqual(
    buildSet(set),
  );
});

test('a bodyweight exercise drops the weight', () => {
  const set = replaceExercise(
    { reps: 8, weight: 60 },
    'barbell-bench-press',
    'push-up',
  );

  expect(set).toEqual(buildSet({ reps: 8 }));
});

test('a load does not become assistance', () => {
  const set = replaceExercise(
    { reps: 8, weight: 60 },
    'lat-pulldown',
    'assisted-pull-up',
  );

  expect(set.weight).toBeNull();
});

test('an interval keeps its time', () => {
  const set = replaceExercise({ timeSec: 40 }, 'push-up', 'bodyweight-squat');

  expect(set).toEqual(buildSet({ timeSec: 40 }));
});

test('a set left without a goal takes the default target', () => {
  const replacement = {
    ...getBuiltIn('plank'),
    defaultTarget: buildSet({ timeSec: 25, restSec: 60 }),
  };

  const set = adaptSet(
    buildSet({ reps: 8, restSec: 15 }),
    getBuiltIn('crunch'),
    replacement,
  );

  expect(set).toEqual(buildSet({ timeSec: 25, restSec: 15 }));
});
