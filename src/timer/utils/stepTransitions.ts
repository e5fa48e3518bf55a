import type { Block } from '../../workouts/models/block';
import { expandBlocks } from '../../workouts/utils/expandBlocks';
import { LEAD_IN_SEC, type Player, type PlayerStep } from '../models/player';
import { getPlayerTime, getStepDeadline } from './playerTime';
import { recordCurrentSet } from './setResults';

export function createLeadIn(id: number): PlayerStep {
  return { id, kind: 'leadIn', durationSec: LEAD_IN_SEC };
}

export function createPlayer(
  blocks: readonly Block[],
  startedAt: number,
): Player {
  const workoutSteps = expandBlocks(blocks).map((step, index) =>
    step.kind === 'work'
      ? { ...step, id: index + 1, values: step.target }
      : { ...step, id: index + 1 },
  );
  return {
    blocks,
    steps: [createLeadIn(0), ...workoutSteps],
    stepIndex: 0,
    stepStartedAt: startedAt,
    extraRestSec: 0,
    transitionCount: 0,
    results: [],
    startedAt,
    pausedAt: null,
    pausedDurationMs: 0,
    endedAt: null,
  };
}

export function endPlayer(player: Player, now: number): Player {
  return { ...player, endedAt: getPlayerTime(player, now) };
}

/** A `stepIndex` past the last step ends the workout. */
export function enterStep(
  player: Player,
  stepIndex: number,
  now: number,
): Player {
  if (stepIndex >= player.steps.length) {
    return endPlayer(player, now);
  }
  return {
    ...player,
    stepIndex,
    stepStartedAt: getPlayerTime(player, now),
    extraRestSec: 0,
    transitionCount: player.transitionCount + 1,
  };
}

export function completeStep(player: Player, now: number): Player {
  return enterStep(recordCurrentSet(player, now), player.stepIndex + 1, now);
}

/**
 * Completes every step that is due. Each ends at its deadline, not at `now`, so
 * late calls cause no drift. Returns `player` itself if no step is due.
 */
export function advancePlayer(player: Player, now: number): Player {
  let advancedPlayer = player;
  let deadline = getStepDeadline(advancedPlayer);
  while (deadline !== null && deadline <= now) {
    advancedPlayer = completeStep(advancedPlayer, deadline);
    deadline = getStepDeadline(advancedPlayer);
  }
  return advancedPlayer;
}
