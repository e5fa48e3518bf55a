import { randomUUID } from 'node:crypto';
import { createBlankDraft } from '../../../src/exercises/utils/createDraft';
import {
  changeType,
  toggleBodyPart,
  toggleEquipment,
  toggleMetric,
} from '../../../src/exercises/utils/draftEdits';
import { buildSet } from '../../support/builders';

function buildDraft(overrides = {}) {
  return {
    ...createBlankDraft({ id: randomUUID(), createdAt: 0 }),
    ...overrides,
  };
}

describe('changeType', () => {
  it('applies the defaults of the new type', () => {
    expect(changeType(buildDraft(), 'stretch')).toMatchObject({
      targetMetrics: ['time'],
      generatorStyles: ['stretchYoga'],
      defaultTarget: buildSet({ timeSec: 30, restSec: 10 }),
    });
  });

  it('keeps the values that the user has changed', () => {
    const choices = {
      targetMetrics: ['distance'],
      generatorStyles: ['hiit'],
      defaultTarget: buildSet({ distance: 0.02, restSec: 90 }),
    };

    expect(changeType(buildDraft(choices), 'cardio')).toMatchObject(choices);
  });
});

describe('toggleMetric', () => {
  it('keeps the metrics in display order', () => {
    expect(toggleMetric(buildDraft(), 'time').targetMetrics).toEqual([
      'reps',
      'time',
      'weight',
    ]);
  });

  it('moves the default target to a new first metric', () => {
    const draft = buildDraft({
      targetMetrics: ['time'],
      defaultTarget: buildSet({ timeSec: 45 }),
    });

    expect(toggleMetric(draft, 'distance').defaultTarget).toEqual(
      buildSet({ distance: 0.1 }),
    );
  });

  it('keeps the default target while its metric is tracked', () => {
    const draft = buildDraft({ defaultTarget: buildSet({ reps: 5 }) });

    expect(toggleMetric(draft, 'weight').defaultTarget).toEqual(
      buildSet({ reps: 5 }),
    );
  });
});

describe('toggleEquipment', () => {
  it.each([
    [['bodyweight'], 'dumbbell', ['dumbbell']],
    [['dumbbell'], 'bench', ['dumbbell', 'bench']],
    [['dumbbell'], 'dumbbell', ['bodyweight']],
    [['dumbbell', 'bench'], 'bodyweight', ['bodyweight']],
  ])('changes %j by %s to %j', (equipment, item, expected) => {
    expect(toggleEquipment(buildDraft({ equipment }), item).equipment).toEqual(
      expected,
    );
  });
});

describe('toggleBodyPart', () => {
  it('moves a secondary body part to the primary ones', () => {
    const draft = buildDraft({ secondaryBodyParts: ['core', 'back'] });

    expect(toggleBodyPart(draft, 'bodyParts', 'core')).toEqual({
      bodyParts: ['core'],
      secondaryBodyParts: ['back'],
    });
  });
});
