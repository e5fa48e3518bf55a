import type { Exercise } from '../../src/exercises/models/exercise';
import { FIELD_BY_METRIC, METRICS } from '../../src/exercises/models/metrics';
import { loadBuiltInExercises } from '../../src/exercises/utils/builtInExercises';
import { normalizeText } from '../../src/utils/normalizeText';
import { getBuiltIn } from '../support/builders';
import { findSlugs } from './findSlugs';

const exercises = loadBuiltInExercises();

function findDuplicates<Value>(values: Value[]) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function getDefaultMetrics({ defaultTarget }: Exercise) {
  return METRICS.filter(
    metric => defaultTarget[FIELD_BY_METRIC[metric]] !== null,
  );
}

describe('identity', () => {
  it('has 340 exercises', () => {
    expect(exercises).toHaveLength(340);
  });

  it.each(['id', 'slug', 'name'] as const)('repeats no %s', field => {
    const values = exercises.map(exercise => exercise[field]?.toLowerCase());

    expect(findDuplicates(values)).toEqual([]);
  });

  it('spells each slug in kebab case', () => {
    const kebabCase = /^[a-z]+(-[a-z]+)*$/;

    expect(findSlugs(({ slug }) => !kebabCase.test(slug ?? ''))).toEqual([]);
  });
});

describe('aliases', () => {
  const aliases = exercises
    .flatMap(({ aliases }) => aliases)
    .map(normalizeText);

  it('has no alias that is the name of an exercise', () => {
    const names = new Set(exercises.map(({ name }) => normalizeText(name)));

    expect(aliases.filter(alias => names.has(alias))).toEqual([]);
  });

  it('gives each alias to one exercise', () => {
    expect(findDuplicates(aliases)).toEqual([]);
  });
});

describe('instructions', () => {
  it('has three to five steps for each exercise', () => {
    expect(
      findSlugs(({ instructions: { length } }) => length < 3 || length > 5),
    ).toEqual([]);
  });

  it('has no step above 100 characters', () => {
    const steps = exercises.flatMap(({ instructions }) => instructions);

    expect(steps.filter(step => step.length > 100)).toEqual([]);
  });

  it('has a form tip for each exercise', () => {
    expect(findSlugs(({ notes }) => !notes)).toEqual([]);
  });

  it('uses no sentence twice', () => {
    const sentences = exercises.flatMap(({ instructions, notes }) => [
      ...instructions,
      notes,
    ]);

    expect(findDuplicates(sentences)).toEqual([]);
  });
});

describe('categories', () => {
  it.each(['bodyParts', 'equipment'] as const)('never has empty %s', field => {
    expect(findSlugs(exercise => exercise[field].length === 0)).toEqual([]);
  });

  it.each(['discipline', 'movementPattern'] as const)(
    'never has a null %s',
    field => {
      expect(findSlugs(exercise => exercise[field] === null)).toEqual([]);
    },
  );

  it('lists no body part as both primary and secondary', () => {
    expect(
      findSlugs(({ bodyParts, secondaryBodyParts }) =>
        bodyParts.some(bodyPart => secondaryBodyParts.includes(bodyPart)),
      ),
    ).toEqual([]);
  });

  it('lists the main muscles of each full-body exercise', () => {
    expect(
      findSlugs(
        ({ bodyParts, secondaryBodyParts }) =>
          bodyParts.includes('full-body') && secondaryBodyParts.length === 0,
      ),
    ).toEqual([]);
  });

  it('never combines bodyweight with other equipment', () => {
    expect(
      findSlugs(
        ({ equipment }) =>
          equipment.includes('bodyweight') && equipment.length > 1,
      ),
    ).toEqual([]);
  });

  it('requires a bar for a pull-up', () => {
    expect(getBuiltIn('pull-up').equipment).toEqual(['pull-up-bar']);
  });

  it('marks only the counterweighted machines as assisted', () => {
    expect(findSlugs(({ isAssisted }) => isAssisted)).toEqual([
      'assisted-dip',
      'assisted-pull-up',
    ]);
  });

  it('marks every jump, hop and run as high impact', () => {
    expect(
      findSlugs(
        ({ name, isHighImpact }) =>
          /\b(jump|hop|run)/i.test(name) && !isHighImpact,
      ),
    ).toEqual([]);
  });

  it.each([
    'handstand-push-up',
    'muscle-up',
    'pistol-squat',
    'snatch',
    'wheel-pose',
    'crow-pose',
  ])('rates %s as advanced', slug => {
    expect(getBuiltIn(slug).difficultyLevel).toBe('advanced');
  });
});

describe('targets', () => {
  it.each([
    ['push-up', ['reps']],
    ['barbell-bench-press', ['reps', 'weight']],
    ['plank', ['time']],
    ['running', ['distance', 'time']],
  ])('tracks %s by %j', (slug, expectedMetrics) => {
    expect(getBuiltIn(slug).targetMetrics).toEqual(expectedMetrics);
  });

  it('lists targetMetrics in display order', () => {
    expect(
      findSlugs(
        ({ targetMetrics }) =>
          METRICS.filter(metric => targetMetrics.includes(metric)).join() !==
          targetMetrics.join(),
      ),
    ).toEqual([]);
  });

  it('sets exactly one metric in each default target', () => {
    expect(
      findSlugs(exercise => getDefaultMetrics(exercise).length !== 1),
    ).toEqual([]);
  });

  it('sets only tracked metrics in a default target', () => {
    expect(
      findSlugs(exercise =>
        getDefaultMetrics(exercise).some(
          metric => !exercise.targetMetrics.includes(metric),
        ),
      ),
    ).toEqual([]);
  });

  it('has no default weight', () => {
    expect(
      findSlugs(({ defaultTarget }) => defaultTarget.weight !== null),
    ).toEqual([]);
  });

  it('gives a run a distance and no countdown', () => {
    expect(getBuiltIn('running').defaultTarget).toMatchObject({
      distance: 5,
      timeSec: null,
    });
  });

  it('stores the time of both sides for a per-side stretch', () => {
    expect(
      findSlugs(
        ({ type, isPerSide, defaultTarget }) =>
          type === 'stretch' && isPerSide && (defaultTarget.timeSec ?? 0) < 60,
      ),
    ).toEqual([]);
  });
});
