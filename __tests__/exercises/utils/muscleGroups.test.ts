import { listMuscleGroups } from '../../../src/exercises/utils/muscleGroups';
import { buildCustomExercise } from '../../support/builders';

test('shows the main muscles of a full-body exercise as primary', () => {
  const exercise = buildCustomExercise({
    bodyParts: ['full-body'],
    secondaryBodyParts: ['quads'],
  });

  expect(listMuscleGroups(exercise)).toEqual([
    { role: 'Primary', bodyParts: ['quads'] },
    { role: 'Secondary', bodyParts: ['full-body'] },
  ]);
});

test('leaves out an empty group', () => {
  const exercise = buildCustomExercise({
    bodyParts: ['core'],
    secondaryBodyParts: [],
  });

  expect(listMuscleGroups(exercise)).toEqual([
    { role: 'Primary', bodyParts: ['core'] },
  ]);
});
