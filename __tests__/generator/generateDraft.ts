import { DEFAULT_CRITERIA } from '../../src/generator/models/criteria';
import { generateBlocks } from '../../src/generator/utils/generateBlocks';
import { indexById } from '../../src/utils/collections';
import { estimateDurationSec } from '../../src/workouts/utils/estimateDuration';
import { BUILT_IN_EXERCISES, getBuiltIn } from '../support/builders';

/** Generates a draft and attaches each item's exercise. `request` is partial. */
export function generateDraft(criteria = {}, request = {}) {
  const { exercises = BUILT_IN_EXERCISES, seed = 1 } = request;
  const result = generateBlocks({
    ...request,
    exercises,
    seed,
    criteria: { ...DEFAULT_CRITERIA, ...criteria },
  });
  const exercisesById = indexById(exercises);
  const blocks = (result.blocks ?? []).map(block => ({
    ...block,
    exercises: block.items.map(item => exercisesById.get(item.exerciseId)),
  }));
  const listExercises = phase =>
    blocks
      .filter(block => block.phase === phase)
      .flatMap(block => block.exercises);
  const items = blocks.flatMap(block => block.items);
  return {
    status: result.status,
    blocks,
    items,
    durationMinutes: estimateDurationSec(blocks) / 60,
    warmUp: listExercises('warmUp'),
    main: listExercises('main'),
    coolDown: listExercises('coolDown'),
    slugs: blocks.flatMap(block => block.exercises.map(({ slug }) => slug)),
    getSets: exercise =>
      items.find(item => item.exerciseId === exercise.id).sets,
  };
}

/** One draft for each of 100 seeds. */
export function generateDrafts(criteria = {}, request = {}) {
  return Array.from({ length: 100 }, (_, seed) =>
    generateDraft(criteria, { ...request, seed }),
  );
}

export function toIdSet(...slugs) {
  return new Set(slugs.map(slug => getBuiltIn(slug).id));
}

export const filterByBodyParts = (exercises, bodyParts) =>
  exercises.filter(exercise =>
    exercise.bodyParts.some(part => bodyParts.includes(part)),
  );

export function expectEveryDraft(drafts, isValid) {
  // An empty draft would satisfy most predicates.
  expect(drafts.map(draft => draft.status)).not.toContain('notEnoughExercises');
  expect(
    drafts.filter(draft => !isValid(draft)).map(draft => draft.slugs),
  ).toEqual([]);
}
