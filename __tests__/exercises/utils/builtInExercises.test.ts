import { z } from 'zod';
import { exerciseSchema } from '../../../src/exercises/models/exercise';
import { loadBuiltInExercises } from '../../../src/exercises/utils/builtInExercises';

describe('loadBuiltInExercises', () => {
  const exercises = loadBuiltInExercises();
  const benchPress = exercises.find(
    ({ slug }) => slug === 'barbell-bench-press',
  );

  it('returns exercises that satisfy the exercise schema', () => {
    expect(z.array(exerciseSchema).safeParse(exercises).error).toBeUndefined();
  });

  it('keeps the permanent id of a catalog entry', () => {
    expect(benchPress?.id).toBe('c3a9ec8d-d7d4-575c-9116-98eb70c15876');
  });

  it('marks an entry as built in, with the illustration of its slug', () => {
    expect(benchPress).toMatchObject({
      isBuiltIn: true,
      illustrationSlug: 'barbell-bench-press',
      photoFileName: null,
      deletedAt: null,
    });
  });

  it('sets the target values that an entry omits to null', () => {
    expect(benchPress?.defaultTarget).toEqual({
      reps: 8,
      weight: null,
      timeSec: null,
      distance: null,
      restSec: 120,
    });
  });
});
