import { BODY_PART_SHORTCUTS } from '../../src/generator/models/bodyRegions';
import { DEFAULT_CRITERIA } from '../../src/generator/models/criteria';
import { createDraftName } from '../../src/generator/utils/draftName';
import {
  toggleBodyPart,
  toggleEquipment,
} from '../../src/generator/utils/editCriteria';
import {
  describeDurationMismatch,
  suggestWiderFilter,
} from '../../src/generator/utils/generationMessages';
import { matchExercises } from '../../src/generator/utils/matchExercises';
import {
  buildCustomExercise,
  BUILT_IN_EXERCISES,
  getBuiltIn,
} from '../support/builders';
import { toIdSet } from './generateDraft';

const buildCriteria = overrides => ({ ...DEFAULT_CRITERIA, ...overrides });

function isMatch(exercise, overrides = {}, excludedIds = undefined) {
  const criteria = buildCriteria({ style: 'crossFit', ...overrides });
  return (
    matchExercises({ exercises: [exercise], criteria, excludedIds }).length ===
    1
  );
}

describe('matchExercises', () => {
  test.each([
    ['dumbbell-bench-press', { equipment: ['dumbbell', 'bench'] }],
    ['push-up', { bodyParts: ['full-body'] }],
    ['push-up', { bodyParts: ['triceps', 'calves'] }],
    ['handstand-push-up', { maxLevel: 'advanced' }],
  ])('accepts %s for %j', (slug, criteria) => {
    expect(isMatch(getBuiltIn(slug), criteria)).toBe(true);
  });

  test.each([
    ['dumbbell-bench-press', { equipment: ['dumbbell'] }],
    ['push-up', { equipment: ['dumbbell'] }],
    ['push-up', { bodyParts: ['calves'] }],
    ['push-up', { exerciseTypes: ['cardio'] }],
    ['push-up', { discipline: 'yoga' }],
    ['deadlift', { style: 'tabata' }],
    ['burpee', { excludesJumping: true }],
    ['handstand-push-up', {}],
  ])('rejects %s for %j', (slug, criteria) => {
    expect(isMatch(getBuiltIn(slug), criteria)).toBe(false);
  });

  test('rejects a deleted exercise', () => {
    expect(isMatch(buildCustomExercise({ deletedAt: 1 }))).toBe(false);
  });

  test('rejects an excluded exercise', () => {
    expect(isMatch(getBuiltIn('burpee'), {}, toIdSet('burpee'))).toBe(false);
  });

  test('treats an exercise without equipment as bodyweight', () => {
    expect(
      isMatch(buildCustomExercise({ equipment: [] }), {
        equipment: ['bodyweight'],
      }),
    ).toBe(true);
  });
});

describe('editing', () => {
  test('the first equipment choice also selects bodyweight', () => {
    expect(toggleEquipment([], 'band')).toEqual(['bodyweight', 'band']);
  });

  test('a later equipment choice leaves bodyweight off', () => {
    expect(toggleEquipment(['band'], 'box')).toEqual(['band', 'box']);
  });

  test('a single body part replaces full body', () => {
    expect(toggleBodyPart(['full-body'], 'chest')).toEqual(['chest']);
  });
});

test.each([
  [{ bodyParts: ['neck'] }, 'Try more body parts.'],
  [{ equipment: ['foam-roller'], bodyParts: ['quads'] }, 'Try more equipment.'],
  [
    { exerciseTypes: ['stretch'], equipment: ['bodyweight'] },
    'Try more types.',
  ],
  [
    { exerciseTypes: ['stretch'], discipline: 'yoga' },
    'Try more types and any discipline.',
  ],
  [
    { exerciseTypes: ['stretch'], discipline: 'yoga', bodyParts: ['neck'] },
    'Try another style or fewer filters.',
  ],
])('suggestWiderFilter answers HIIT with %j by "%s"', (overrides, expected) => {
  const criteria = buildCriteria(overrides);
  expect(suggestWiderFilter({ exercises: BUILT_IN_EXERCISES, criteria })).toBe(
    expected,
  );
});

test.each([
  [60, 'Only 3 exercises match, enough for 30 min'],
  [20, 'The closest fit for these exercises is 30 min'],
])(
  'a 30-minute draft for %i minutes is explained as "%s"',
  (durationMinutes, expected) => {
    expect(
      describeDurationMismatch(buildCriteria({ durationMinutes }), 3, 1800),
    ).toBe(expected);
  },
);

test.each([
  ['Full-body HIIT', {}],
  [
    'Core bodyweight Tabata',
    { style: 'tabata', bodyParts: ['core'], equipment: ['bodyweight'] },
  ],
  [
    'Push dumbbell strength',
    {
      style: 'weightTraining',
      bodyParts: BODY_PART_SHORTCUTS.Push,
      equipment: ['bodyweight', 'dumbbell'],
    },
  ],
  [
    'Chest and back circuit',
    { style: 'circuitTraining', bodyParts: ['chest', 'back'] },
  ],
  [
    'Lower-body stretch',
    { style: 'stretchYoga', bodyParts: ['hips', 'quads', 'calves'] },
  ],
  ['Full-body yoga', { style: 'stretchYoga', discipline: 'yoga' }],
  ['Mixed HIIT', { bodyParts: ['chest', 'quads', 'core'] }],
])('createDraftName returns "%s"', (expected, overrides) => {
  expect(createDraftName(buildCriteria(overrides))).toBe(expected);
});
