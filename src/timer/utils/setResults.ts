import { MAX_TIME_SEC } from '../../constants/limits';
import type { CompletedSet } from '../../logs/models/session';
import type {
  Player,
  PlayerStep,
  SetCorrection,
  SetResult,
} from '../models/player';
import { getPlayerTime, getStepElapsedMs } from './playerTime';
import { findResult, findSet, getCurrentStep, isSetStep } from './stepQueries';

/** Logs the current step if it is a set. A repeated set replaces its result. */
export function recordCurrentSet(player: Player, now: number): Player {
  const set = getCurrentStep(player);
  if (!isSetStep(set)) {
    return player;
  }
  const elapsedSec = Math.floor(getStepElapsedMs(player, now) / 1000);
  const result = {
    set,
    durationSec: Math.min(elapsedSec, MAX_TIME_SEC),
    completedAt: getPlayerTime(player, now),
  };
  const previousResult = findResult(player, set);
  const results = previousResult
    ? player.results.map(other => (other === previousResult ? result : other))
    : player.results.concat(result);
  return { ...player, results };
}

/** Logs a timed set in progress, unless an earlier attempt lasted as long. */
export function recordPartialSet(player: Player, now: number): Player {
  const step = getCurrentStep(player);
  if (!isSetStep(step) || step.target.timeSec === null) {
    return player;
  }
  const elapsedSec = Math.floor(getStepElapsedMs(player, now) / 1000);
  const loggedSec = findResult(player, step)?.durationSec ?? 0;
  if (elapsedSec <= loggedSec) {
    return player;
  }
  // The target's reps and distance are for the whole time, so they were not reached.
  const correction = { reps: null, distance: null };
  return recordCurrentSet(correctSet(player, step.id, correction), now);
}

/** A weight carries to the exercise's later sets with the same target weight. */
export function correctSet(
  player: Player,
  setId: number,
  correction: SetCorrection,
): Player {
  const set = findSet(player, setId);
  if (!set) {
    return player;
  }
  const correctedSet = { ...set, values: { ...set.values, ...correction } };
  const correctedIndex = player.steps.indexOf(set);
  const loggedSetIds = new Set(player.results.map(result => result.set.id));
  const { weight } = correction;

  const carryWeight = (step: PlayerStep): PlayerStep =>
    weight !== undefined &&
    isSetStep(step) &&
    step.exerciseId === set.exerciseId &&
    step.target.weight === set.target.weight &&
    !loggedSetIds.has(step.id)
      ? { ...step, values: { ...step.values, weight } }
      : step;

  return {
    ...player,
    steps: [
      ...player.steps.slice(0, correctedIndex),
      correctedSet,
      ...player.steps.slice(correctedIndex + 1).map(carryWeight),
    ],
    results: player.results.map(result =>
      result.set.id === setId ? { ...result, set: correctedSet } : result,
    ),
  };
}

/** A set of reps logs no time. Every other set logs how long it took. */
export function toCompletedSet({
  set: { exerciseId, target, values },
  durationSec,
  completedAt,
}: SetResult): CompletedSet {
  const isRepSet =
    target.timeSec === null && (values.reps ?? target.reps) !== null;
  const timeSec = isRepSet || durationSec === 0 ? null : durationSec;
  return { ...values, timeSec, exerciseId, completedAt };
}
