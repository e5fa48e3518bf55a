import fc from 'fast-check';
import {
  BODY_PARTS,
  DIFFICULTY_LEVELS,
  DISCIPLINES,
  EQUIPMENT,
  EXERCISE_TYPES,
  GENERATOR_STYLES,
} from '../../src/exercises/models/categories';
import { collectLocks } from '../../src/generator/utils/collectLocks';
import { createDraftName } from '../../src/generator/utils/draftName';
import { nameSchema } from '../../src/utils/textSchemas';
import { blockTemplateSchema } from '../../src/workouts/models/block';
import { estimateSetSec } from '../../src/workouts/utils/estimateDuration';
import {
  buildCustomExercise,
  buildSet,
  BUILT_IN_EXERCISES,
} from '../support/builders';
import { generateDraft } from './generateDraft';

const CUSTOM_EXERCISES = EXERCISE_TYPES.flatMap(type =>
  ['reps', 'time', 'distance', 'weight'].map(metric =>
    buildCustomExercise({
      type,
      bodyParts: [],
      equipment: [],
      discipline: null,
      movementPattern: null,
      generatorStyles: GENERATOR_STYLES,
      targetMetrics: [metric],
      defaultTarget: buildSet(),
    }),
  ),
);
const EXERCISES = [...BUILT_IN_EXERCISES, ...CUSTOM_EXERCISES];

const createSubsetArbitrary = (values, maxLength) =>
  fc.oneof(fc.constant([]), fc.subarray([...values], { maxLength }));

const criteriaArbitrary = fc.record({
  style: fc.constantFrom(...GENERATOR_STYLES),
  durationMinutes: fc.integer({ min: 5, max: 120 }),
  bodyParts: createSubsetArbitrary(BODY_PARTS, 5),
  equipment: createSubsetArbitrary(EQUIPMENT, 10),
  exerciseTypes: createSubsetArbitrary(EXERCISE_TYPES, 4),
  maxLevel: fc.constantFrom(...DIFFICULTY_LEVELS),
  discipline: fc.oneof(
    { weight: 4, arbitrary: fc.constant(undefined) },
    { weight: 1, arbitrary: fc.constantFrom(...DISCIPLINES) },
  ),
  excludesJumping: fc.boolean(),
  includesWarmUp: fc.boolean(),
  includesCoolDown: fc.boolean(),
});

function assertForAnyDraft(checkDraft) {
  const property = fc.property(
    criteriaArbitrary,
    fc.integer(),
    (criteria, seed) => {
      const request = { exercises: EXERCISES, seed };
      const draft = generateDraft(criteria, request);
      fc.pre(draft.status !== 'notEnoughExercises');
      checkDraft(draft, criteria, request);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 300 });
}

function satisfiesCriteria(exercise, criteria) {
  const { bodyParts, equipment, exerciseTypes, discipline } = criteria;
  return (
    exercise.generatorStyles.includes(criteria.style) &&
    (bodyParts.length === 0 ||
      bodyParts.some(
        part => part === 'full-body' || exercise.bodyParts.includes(part),
      )) &&
    (equipment.length === 0 ||
      exercise.equipment.every(kind => equipment.includes(kind))) &&
    (exerciseTypes.length === 0 || exerciseTypes.includes(exercise.type)) &&
    (discipline === undefined || discipline === exercise.discipline)
  );
}

test('no exercise repeats', () => {
  assertForAnyDraft(({ items }) => {
    expect(new Set(items.map(item => item.exerciseId)).size).toBe(items.length);
  });
});

test('every main-phase exercise satisfies the criteria', () => {
  assertForAnyDraft(({ main }, criteria) => {
    expect(
      main.filter(exercise => !satisfiesCriteria(exercise, criteria)),
    ).toEqual([]);
  });
});

test('every phase respects the level and the jumping option', () => {
  assertForAnyDraft(({ blocks }, { maxLevel, excludesJumping }) => {
    const levels = DIFFICULTY_LEVELS.slice(
      0,
      DIFFICULTY_LEVELS.indexOf(maxLevel) + 1,
    );
    const violations = blocks
      .flatMap(block => block.exercises)
      .filter(
        ({ difficultyLevel, isHighImpact }) =>
          !levels.includes(difficultyLevel) ||
          (excludesJumping && isHighImpact),
      );
    expect(violations).toEqual([]);
  });
});

test('the blocks and the name pass the editor’s validation', () => {
  assertForAnyDraft(({ blocks }, criteria) => {
    expect(
      blockTemplateSchema.array().min(1).safeParse(blocks).error,
    ).toBeUndefined();
    expect(
      nameSchema.safeParse(createDraftName(criteria)).error,
    ).toBeUndefined();
  });
});

test('every set is estimated at between 5 s and 3 minutes', () => {
  assertForAnyDraft(({ items }) => {
    const durations = items.flatMap(item => item.sets.map(estimateSetSec));
    expect(durations.filter(sec => sec < 5 || sec > 180)).toEqual([]);
  });
});

test('the status tells whether the duration is within 10%', () => {
  assertForAnyDraft((draft, { durationMinutes }) => {
    const errorSec = Math.round(
      Math.abs(draft.durationMinutes - durationMinutes) * 60,
    );
    expect(draft.status).toBe(
      errorSec <= durationMinutes * 6 ? 'ok' : 'outsideTolerance',
    );
  });
});

test('the same request gives the same blocks', () => {
  assertForAnyDraft(({ items }, criteria, request) => {
    expect(generateDraft(criteria, request).items).toEqual(items);
  });
});

test('each locked exercise appears exactly once in the next draft', () => {
  assertForAnyDraft(({ blocks }, criteria, request) => {
    const lockedIds = blocks.map(block => block.items[0].exerciseId);
    const locksByExerciseId = collectLocks(blocks, lockedIds);
    const nextIds = generateDraft(criteria, {
      ...request,
      seed: 0,
      locksByExerciseId,
    })
      .items.map(item => item.exerciseId)
      .filter(id => locksByExerciseId.has(id));
    expect(nextIds.sort()).toEqual([...locksByExerciseId.keys()].sort());
  });
});
