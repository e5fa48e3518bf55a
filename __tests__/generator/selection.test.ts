import { BODY_PART_SHORTCUTS } from '../../src/generator/models/bodyRegions';
import { getMovementGroup } from '../../src/generator/utils/exerciseTraits';
import { sumBy } from '../../src/utils/collections';
import { getBuiltIn } from '../support/builders';
import {
  expectEveryDraft,
  filterByBodyParts,
  generateDraft,
  generateDrafts,
  toIdSet,
} from './generateDraft';

const STRENGTH = { style: 'weightTraining', durationMinutes: 30 };
const LOWER_BODY = BODY_PART_SHORTCUTS['Lower body'];
const UPPER_BODY = BODY_PART_SHORTCUTS['Upper body'];

test('different seeds give different drafts', () => {
  expect(new Set(generateDrafts().map(draft => draft.slugs.join())).size).toBe(
    100,
  );
});

test('fewer than 3 matches give no draft', () => {
  const exercises = ['push-up', 'burpee'].map(getBuiltIn);
  expect(generateDraft({}, { exercises }).status).toBe('notEnoughExercises');
});

test('covers every chosen body part', () => {
  const bodyParts = ['chest', 'calves', 'biceps', 'hamstrings', 'forearms'];
  expectEveryDraft(generateDrafts({ ...STRENGTH, bodyParts }), ({ main }) =>
    bodyParts.every(part => filterByBodyParts(main, [part]).length > 0),
  );
});

test.each([
  'hiit',
  'tabata',
  'weightTraining',
  'circuitTraining',
  'crossFit',
  'stretchYoga',
])('full-body %s covers the upper body, the lower body and the core', style => {
  const drafts = generateDrafts({
    style,
    durationMinutes: 18,
    bodyParts: ['full-body'],
  });
  expectEveryDraft(drafts, ({ main }) =>
    [UPPER_BODY, LOWER_BODY, ['core']].every(
      region => filterByBodyParts(main, region).length > 0,
    ),
  );
});

test('balances push, pull, squat, hinge and core', () => {
  expectEveryDraft(
    generateDrafts(STRENGTH),
    ({ main }) =>
      main.map(getMovementGroup).sort().join() === 'core,hinge,pull,push,squat',
  );
});

test('avoids two variants of one lift', () => {
  expectEveryDraft(
    generateDrafts({ ...STRENGTH, durationMinutes: 60 }),
    ({ main }) =>
      new Set(main.map(exercise => exercise.movementPattern)).size ===
      main.length,
  );
});

test.each(['hiit', 'tabata', 'circuitTraining', 'weightTraining'])(
  'under 2%% of the neighbors in %s share a body part',
  style => {
    const pairs = generateDrafts({
      style,
      durationMinutes: style === 'weightTraining' ? 60 : 19,
    }).flatMap(({ main }) =>
      main.slice(1).map((exercise, index) => [main[index], exercise]),
    );
    const conflicts = pairs.filter(
      ([first, second]) =>
        filterByBodyParts([first], second.bodyParts).length > 0,
    );
    expect(conflicts.length / pairs.length).toBeLessThan(0.02);
  },
);

test('puts compound lifts first in Weight Training', () => {
  const drafts = generateDrafts({
    ...STRENGTH,
    durationMinutes: 60,
    bodyParts: UPPER_BODY,
  });
  expectEveryDraft(drafts, ({ main }) =>
    /^1+0+$/.test(main.map(exercise => Number(exercise.isCompound)).join('')),
  );
});

test.each(['hiit', 'circuitTraining', 'crossFit'])(
  'keeps each %s circuit to three kinds of equipment',
  style => {
    expectEveryDraft(
      generateDrafts({ style, durationMinutes: 60 }),
      ({ blocks }) =>
        blocks.every(({ exercises }) => {
          const equipment = exercises.flatMap(exercise => exercise.equipment);
          return (
            new Set(equipment.filter(kind => kind !== 'bodyweight')).size <= 3
          );
        }),
    );
  },
);

test('uses the equipment that the user chose in addition to bodyweight', () => {
  const drafts = generateDrafts({
    style: 'circuitTraining',
    equipment: ['bodyweight', 'kettlebell'],
  });
  expectEveryDraft(drafts, ({ main }) =>
    main.some(({ equipment }) => equipment.includes('kettlebell')),
  );
});

test('a favorite is more likely, but not certain', () => {
  const countDrafts = request =>
    generateDrafts(STRENGTH, request).filter(({ slugs }) =>
      slugs.includes('goblet-squat'),
    ).length;
  const favoriteCount = countDrafts({ favoriteIds: toIdSet('goblet-squat') });
  expect(favoriteCount).toBeGreaterThan(3 * countDrafts({}));
  expect(favoriteCount).toBeLessThan(90);
});

test('recently trained body parts are less likely', () => {
  const countLegExercises = request =>
    sumBy(
      generateDrafts(STRENGTH, request),
      ({ main }) => filterByBodyParts(main, LOWER_BODY).length,
    );
  expect(countLegExercises({ recentBodyParts: LOWER_BODY })).toBeLessThan(
    0.75 * countLegExercises({}),
  );
});

test('a favorite is likely although the style avoids it', () => {
  const drafts = generateDrafts(STRENGTH, {
    favoriteIds: toIdSet('single-arm-cable-row'),
  });
  expect(
    drafts.filter(({ slugs }) => slugs.includes('single-arm-cable-row')).length,
  ).toBeGreaterThan(30);
});

test.each(['hiit', 'tabata', 'weightTraining', 'crossFit'])(
  'full-body %s has an upper-body push or pull',
  style => {
    expectEveryDraft(generateDrafts({ style }), ({ main }) =>
      main.some(exercise =>
        ['push', 'pull'].includes(getMovementGroup(exercise)),
      ),
    );
  },
);

test('two exercises of Weight Training are both compound lifts', () => {
  expectEveryDraft(
    generateDrafts({ ...STRENGTH, durationMinutes: 12 }),
    ({ main }) => main.every(exercise => exercise.isCompound),
  );
});

test('Weight Training in a gym has at most one per-side exercise', () => {
  const drafts = generateDrafts({ ...STRENGTH, bodyParts: LOWER_BODY });
  expectEveryDraft(
    drafts,
    ({ main }) => main.filter(exercise => exercise.isPerSide).length <= 1,
  );
});

test.each([
  ['Push', 'pull'],
  ['Upper body', 'hinge'],
])('the %s shortcut gives no %s', (shortcut, group) => {
  const drafts = generateDrafts({
    ...STRENGTH,
    bodyParts: BODY_PART_SHORTCUTS[shortcut],
  });
  expectEveryDraft(
    drafts,
    ({ main }) => !main.map(getMovementGroup).includes(group),
  );
});
