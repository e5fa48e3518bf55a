import { randomUUID } from 'node:crypto';
import { loadBuiltInExercises } from '../../src/exercises/utils/builtInExercises';

export const BUILT_IN_EXERCISES = loadBuiltInExercises();

export function getBuiltIn(slug) {
  const exercise = BUILT_IN_EXERCISES.find(builtIn => builtIn.slug === slug);
  if (!exercise) {
    throw new Error(`No built-in exercise has slug "${slug}"`);
  }
  return exercise;
}

export function buildCustomExercise(overrides = {}) {
  return {
    ...getBuiltIn('push-up'),
    id: randomUUID(),
    name: 'Sled push',
    aliases: [],
    slug: null,
    illustrationSlug: null,
    isBuiltIn: false,
    ...overrides,
  };
}

export function buildSet(overrides = {}) {
  const values = { reps: null, weight: null, timeSec: null, distance: null };
  return { ...values, restSec: 0, ...overrides };
}

/** `exercise` is an Exercise or a built-in slug. `sets` are partial targets. */
export function buildItem(exercise, sets = [{ reps: 10 }]) {
  return {
    id: randomUUID(),
    exerciseId: exercise.id ?? getBuiltIn(exercise).id,
    sets: sets.map(set => buildSet(set)),
  };
}

export function buildBlock(kind, items, overrides = {}) {
  return {
    id: randomUUID(),
    kind,
    phase: 'main',
    rounds: 1,
    restAfterBlockSec: 0,
    items,
    ...overrides,
  };
}

export function buildSingle(exercise, sets?, overrides?) {
  return buildBlock('single', [buildItem(exercise, sets)], overrides);
}

export function buildWorkout(overrides = {}) {
  return {
    id: randomUUID(),
    name: 'Leg day',
    color: 'lime',
    isGenerated: false,
    generatorParams: null,
    createdAt: 0,
    updatedAt: 0,
    blocks: [buildSingle('barbell-back-squat')],
    ...overrides,
  };
}

/** `localTime`, such as "2027-01-08T18:00", is read in the current time zone. */
export function toInstant(localTime) {
  return new Date(localTime).getTime();
}
