import { applyEvent } from '../../src/timer/utils/applyEvent';
import { toCompletedSet } from '../../src/timer/utils/setResults';
import {
  advancePlayer,
  createPlayer,
} from '../../src/timer/utils/stepTransitions';
import {
  buildBlock,
  buildItem,
  buildSingle,
  BUILT_IN_EXERCISES,
} from './builders';

const SQUAT_SET = { reps: 12, weight: 60, restSec: 60 };

export const PLANK = buildSingle('plank', [{ timeSec: 30 }]);

export const TWO_PLANKS = buildSingle('plank', [
  { timeSec: 30, restSec: 10 },
  { timeSec: 30, restSec: 10 },
]);

export const TWO_SQUATS = buildSingle('barbell-back-squat', [
  SQUAT_SET,
  SQUAT_SET,
]);

export const SUPERSET = buildBlock('superset', [
  buildItem('push-up', [{ reps: 10 }, { reps: 8 }]),
  buildItem('pull-up', [
    { reps: 6, restSec: 60 },
    { reps: 4, restSec: 60 },
  ]),
]);

export const CIRCUIT = buildBlock(
  'circuit',
  [
    buildItem('plank', [{ timeSec: 30, restSec: 10 }]),
    buildItem('push-up', [{ reps: 10, restSec: 20 }]),
  ],
  { rounds: 2 },
);

export const CUE_CONTEXT = {
  getExercise: id => BUILT_IN_EXERCISES.find(exercise => exercise.id === id),
  units: { weightUnit: 'kg', distanceUnit: 'km' },
};

/**
 * Plays `blocks` from time 0. Each input is an action, an action's type, or a
 * number of seconds that pass before the next tick.
 */
export function runPlayer(blocks, inputs = []) {
  let now = 0;
  let player = createPlayer(blocks, now);
  for (const input of inputs) {
    if (typeof input === 'number') {
      now += Math.round(input * 1000);
      player = advancePlayer(player, now);
    } else {
      const action = typeof input === 'string' ? { type: input } : input;
      player = applyEvent(player, { action, occurredAt: now });
    }
  }
  return { player, now, sets: player.results.map(toCompletedSet) };
}

/** From the current step on, such as ["Plank 1/2", "rest 10"]. */
export function listRemainingSteps({ steps, stepIndex }) {
  return steps.slice(stepIndex).map(step => {
    if (step.kind !== 'work') {
      return `${step.kind} ${step.durationSec}`;
    }
    const { name } = CUE_CONTEXT.getExercise(step.exerciseId);
    return `${name} ${step.roundIndex + 1}/${step.roundCount}`;
  });
}

/** A step's id is its initial index, so the first set has id 1. */
export function buildCorrection(setId, correction) {
  return { type: 'correctSet', setId, correction };
}
