import { BODY_PART_SHORTCUTS } from '../../src/generator/models/bodyRegions';
import { BUILT_IN_EXERCISES } from '../support/builders';
import {
  expectEveryDraft,
  filterByBodyParts,
  generateDraft,
  generateDrafts,
  toIdSet,
} from './generateDraft';

describe('warm-up and cool-down', () => {
  const criteria = {
    style: 'weightTraining',
    durationMinutes: 30,
    bodyParts: BODY_PART_SHORTCUTS['Lower body'],
    includesWarmUp: true,
    includesCoolDown: true,
  };

  test('are off by default', () => {
    expect(generateDraft()).toMatchObject({ warmUp: [], coolDown: [] });
  });

  test('come first and last', () => {
    expect(generateDraft(criteria).blocks.map(block => block.phase)).toEqual([
      'warmUp',
      'main',
      'main',
      'main',
      'main',
      'coolDown',
    ]);
  });

  test('the warm-up opens with cardio', () => {
    expectEveryDraft(
      generateDrafts(criteria),
      ({ warmUp }) => warmUp[0].type === 'cardio',
    );
  });

  test('suit the body parts trained', () => {
    expectEveryDraft(generateDrafts(criteria), ({ warmUp, main, coolDown }) => {
      const trainedParts = main.flatMap(exercise => exercise.bodyParts);
      return (
        filterByBodyParts([...warmUp.slice(1), ...coolDown], trainedParts)
          .length === 6
      );
    });
  });

  test('a cool-down of two stretches covers two body regions', () => {
    const exercises = BUILT_IN_EXERCISES.filter(
      ({ slug, type }) =>
        type === 'stretch' ||
        ['push-up', 'chair-dip', 'wall-sit'].includes(slug),
    );
    expectEveryDraft(
      generateDrafts({ includesCoolDown: true }, { exercises }),
      ({ coolDown }) => filterByBodyParts(coolDown, ['quads']).length === 1,
    );
  });

  test('a cool-down has no pose that loads the shoulders', () => {
    expectEveryDraft(
      generateDrafts(criteria),
      ({ slugs }) => !slugs.includes('downward-facing-dog'),
    );
  });

  test('a Stretch & Yoga warm-up has only mobility drills', () => {
    expectEveryDraft(
      generateDrafts({ style: 'stretchYoga', includesWarmUp: true }),
      ({ warmUp }) => warmUp.every(exercise => exercise.type === 'mobility'),
    );
  });

  test('omit excluded exercises', () => {
    const drafts = generateDrafts(criteria, {
      excludedIds: toIdSet('figure-four-stretch'),
    });
    expectEveryDraft(
      drafts,
      ({ slugs }) => !slugs.includes('figure-four-stretch'),
    );
  });

  test('an arm workout gets a warm-up although no drill targets the biceps', () => {
    const drafts = generateDrafts({
      ...criteria,
      bodyParts: ['biceps'],
      equipment: ['dumbbell'],
      durationMinutes: 15,
    });
    expectEveryDraft(
      drafts,
      ({ warmUp }) =>
        filterByBodyParts(warmUp, BODY_PART_SHORTCUTS['Upper body']).length > 0,
    );
  });
});
