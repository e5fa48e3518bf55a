import { BODY_PART_SHORTCUTS } from '../../src/generator/models/bodyRegions';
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
