import { selectCue } from '../../../src/timer/utils/selectCue';
import { buildSingle } from '../../support/builders';
import {
  buildCorrection,
  CIRCUIT,
  CUE_CONTEXT,
  PLANK,
  runPlayer,
  SUPERSET,
  TWO_PLANKS,
  TWO_SQUATS,
} from '../../support/playerFixtures';

function listTicks(durationSec) {
  return Array(durationSec * 4).fill(0.25);
}

/** The cues at the start and after each input. */
function listCues(blocks, inputs, context = CUE_CONTEXT) {
  const snapshots = Array.from({ length: inputs.length + 1 }, (_, count) =>
    runPlayer(blocks, inputs.slice(0, count)),
  );
  return snapshots.flatMap(
    (snapshot, index) =>
      selectCue(snapshots[index - 1] ?? null, snapshot, context) ?? [],
  );
}

function listUtterances(blocks, inputs = [], context = CUE_CONTEXT) {
  return listCues(blocks, inputs, context).flatMap(cue => cue.utterance ?? []);
}

test('a timed set is announced, counted down and completed', () => {
  expect(listUtterances([PLANK], listTicks(40))).toEqual([
    'Next: Plank, 30 seconds',
    '3',
    '2',
    '1',
    'Plank',
    '3',
    '2',
    '1',
    'Workout complete',
  ]);
});

test('work, rest and finish have distinct beeps', () => {
  const cues = listCues([TWO_PLANKS], [5, 30, 10, 30, 10]).slice(1);

  expect(cues.map(cue => cue.beep)).toEqual([
    'work',
    'rest',
    'work',
    'rest',
    'finish',
  ]);
});

test.each([
  ['push-up', { reps: 1 }, 'Next: Push-up, 1 rep'],
  ['push-up', { reps: 12, weight: 0 }, 'Next: Push-up, 12 reps'],
  ['push-up', { reps: 12, weight: 1 }, 'Next: Push-up, 12 reps, 1 kilo'],
  ['plank', { timeSec: 90 }, 'Next: Plank, 1 minute 30 seconds'],
  ['side-plank', { reps: 8 }, 'Next: Side plank, 8 reps each side'],
  ['side-plank', { timeSec: 60 }, 'Next: Side plank, 30 seconds each side'],
  ['side-plank', { timeSec: 45 }, 'Next: Side plank, 45 seconds'],
  ['rowing-machine', { distance: 0.5 }, 'Next: Rowing machine, 500 metres'],
])('%s with %j is announced as "%s"', (slug, target, expected) => {
  expect(listUtterances([buildSingle(slug, [target])])).toEqual([expected]);
});

test('a weight is announced in the user’s unit', () => {
  const block = buildSingle('push-up', [{ reps: 5, weight: 20.41165665 }]);
  const units = { weightUnit: 'lb', distanceUnit: 'mi' };

  expect(listUtterances([block], [], { ...CUE_CONTEXT, units })).toEqual([
    'Next: Push-up, 5 reps, 45 pounds',
  ]);
});

test('a rest announces the next set with its carried weight', () => {
  const inputs = [5, buildCorrection(1, { weight: 65 }), 'done'];

  expect(listUtterances([TWO_SQUATS], inputs).at(-1)).toBe(
    'Rest. Next: Barbell back squat, 12 reps, 65 kilos',
  );
});

test('a set with no rest before it is announced with its target', () => {
  expect(listUtterances([SUPERSET], [5, 'done']).at(-1)).toBe(
    'Next: Pull-up, 6 reps',
  );
});

test('the last round is announced once', () => {
  const utterances = listUtterances([CIRCUIT], [5, 30, 10, 'done', 20, 30, 10]);

  expect(utterances.filter(text => text.includes('Last'))).toEqual([
    'Last round. Plank',
  ]);
});

test('a timed set on each side says "Switch sides" at half time', () => {
  const block = buildSingle('side-plank', [{ timeSec: 60 }]);

  expect(listUtterances([block], [5, 30]).at(-1)).toBe('Switch sides');
});

test('the countdown beeps instead of cutting an announcement short', () => {
  const cues = listCues([TWO_SQUATS], listTicks(4)).slice(1);

  expect(cues).toMatchObject([
    { beep: 'countdown', utterance: null },
    { beep: 'countdown', utterance: null },
    { beep: 'countdown', utterance: '1' },
  ]);
});

test.each([50, 3600])(
  'cues missed in a suspension of %i s are dropped',
  sec => {
    expect(listUtterances([TWO_PLANKS], [sec, 0.25])).toEqual([
      'Next: Plank, 30 seconds',
    ]);
  },
);

test('a workout that is finished while paused announces its completion', () => {
  const inputs = [5, 'done', 'pause', 30, 'end'];

  expect(listUtterances([TWO_SQUATS], inputs).at(-1)).toBe('Workout complete');
});

test('a step entered while paused is announced on Resume', () => {
  expect(listUtterances([PLANK], ['pause', 'skip', 60])).toHaveLength(1);
  expect(listUtterances([PLANK], ['pause', 'skip', 60, 'resume']).at(-1)).toBe(
    'Plank',
  );
});
