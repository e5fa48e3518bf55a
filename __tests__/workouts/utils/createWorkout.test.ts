import { randomUUID } from 'node:crypto';
import {
  addExercises,
  copyWorkout,
} from '../../../src/workouts/utils/createWorkout';
import { buildSingle, buildWorkout, getBuiltIn } from '../../support/builders';

test('adds an exercise before the cool-down', () => {
  const coolDown = buildSingle('childs-pose', undefined, { phase: 'coolDown' });

  const blocks = addExercises(
    [buildSingle('dip'), coolDown],
    [getBuiltIn('plank')],
    randomUUID,
  );

  expect(blocks.map(block => block.phase)).toEqual([
    'main',
    'main',
    'coolDown',
  ]);
});

test('refuses a 201st block', () => {
  const blocks = Array(200).fill(buildSingle('dip'));

  expect(() => addExercises(blocks, [getBuiltIn('plank')], randomUUID)).toThrow(
    'A workout can have up to 200 blocks',
  );
});

test('the name of a copy stays within 60 characters', () => {
  const copy = copyWorkout(
    buildWorkout({ name: 'a'.repeat(60) }),
    randomUUID,
    0,
  );

  expect(copy.name).toBe(`${'a'.repeat(55)} copy`);
});
