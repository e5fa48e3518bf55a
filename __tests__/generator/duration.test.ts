import { GENERATOR_STYLES } from '../../src/exercises/models/categories';
import { getBuiltIn } from '../support/builders';
import { generateDraft } from './generateDraft';

const ALL_DURATIONS = Array.from({ length: 116 }, (_, index) => index + 5);
const PHASES = { includesWarmUp: true, includesCoolDown: true };
const THREE_EXERCISES = ['push-up', 'bodyweight-squat', 'sit-up'].map(
  getBuiltIn,
);

function fitsDuration(criteria) {
  const { durationMinutes } = criteria;
  const draft = generateDraft(criteria, { seed: durationMinutes });
  const errorSec = Math.round(
    Math.abs(draft.durationMinutes - durationMinutes) * 60,
  );
  return draft.status === 'ok' && errorSec <= durationMinutes * 6;
}

describe.each(GENERATOR_STYLES)('%s', style => {
  test.each([
    ['the whole catalog', {}],
    ['bodyweight only', { equipment: ['bodyweight'] }],
    ['a warm-up', { includesWarmUp: true }],
    ['a cool-down', { includesCoolDown: true }],
    ['a warm-up and a cool-down', PHASES],
    [
      'bodyweight only and both phases',
      { equipment: ['bodyweight'], ...PHASES },
    ],
  ])('is within 10%% of every duration with %s', (_, criteria) => {
    const missedDurations = ALL_DURATIONS.filter(
      durationMinutes => !fitsDuration({ ...criteria, style, durationMinutes }),
    );
    expect(missedDurations).toEqual([]);
  });
});

describe.each(['dumbbell', 'kettlebell', 'bodyweight'])('%s only', kind => {
  test.each([
    'hiit',
    'tabata',
    'weightTraining',
    'circuitTraining',
    'crossFit',
  ])('fills 30 minutes of %s', style => {
    expect(
      fitsDuration({ style, durationMinutes: 30, equipment: [kind] }),
    ).toBe(true);
  });
});

describe('the order of adjustments', () => {
  function describeTabata(durationMinutes) {
    const { blocks } = generateDraft({ style: 'tabata', durationMinutes });
    return {
      exerciseCount: blocks.length,
      setCount: blocks[0].items[0].sets.length,
      restSec: blocks[0].restAfterBlockSec,
    };
  }

  test('changes only the number of exercises when that is enough', () => {
    expect(describeTabata(20)).toEqual({
      exerciseCount: 4,
      setCount: 8,
      restSec: 60,
    });
  });

  test('changes the rest between blocks before the set count', () => {
    expect(describeTabata(12)).toEqual({
      exerciseCount: 3,
      setCount: 8,
      restSec: 30,
    });
  });

  test('reduces the set count of a short workout last', () => {
    expect(describeTabata(7)).toEqual({
      exerciseCount: 2,
      setCount: 7,
      restSec: 30,
    });
  });

  test('prefers a second exercise to more than 8 sets', () => {
    expect(describeTabata(5)).toEqual({
      exerciseCount: 2,
      setCount: 5,
      restSec: 30,
    });
  });

  test('adds the fewest rounds that fit when the matches run out', () => {
    const draft = generateDraft(
      { durationMinutes: 26 },
      { exercises: THREE_EXERCISES },
    );
    expect(draft.blocks.map(block => block.rounds)).toEqual([8]);
  });
});

describe('when nothing fits', () => {
  test('returns the closest circuit, of 10 rounds', () => {
    const draft = generateDraft(
      { durationMinutes: 60 },
      { exercises: THREE_EXERCISES },
    );
    expect(draft).toMatchObject({
      status: 'outsideTolerance',
      durationMinutes: 30,
    });
  });

  test('stops at 5 sets of Weight Training', () => {
    const draft = generateDraft(
      { style: 'weightTraining', durationMinutes: 60 },
      { exercises: THREE_EXERCISES },
    );
    expect(draft.items.map(item => item.sets.length)).toEqual([5, 5, 5]);
  });
});

test('gives the main phase the time of a warm-up that the library cannot fill', () => {
  const draft = generateDraft(
    { durationMinutes: 24, ...PHASES },
    { exercises: THREE_EXERCISES },
  );
  expect(draft).toMatchObject({
    warmUp: [],
    coolDown: [],
    durationMinutes: 24,
  });
});
