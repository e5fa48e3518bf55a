import {
  REST_EXTENSION_SEC,
  type Player,
  type PlayerAction,
  type PlayerEvent,
} from '../models/player';
import { addSet, postponeBlock } from './blockChanges';
import { getPlayerTime, getStepDurationMs } from './playerTime';
import { correctSet, recordPartialSet } from './setResults';
import { findPreviousSet, getCurrentStep } from './stepQueries';
import {
  advancePlayer,
  completeStep,
  endPlayer,
  enterStep,
} from './stepTransitions';

function resumePlayer(player: Player, now: number): Player {
  if (player.pausedAt === null) {
    return player;
  }
  const pauseMs = Math.max(0, now - player.pausedAt);
  return {
    ...player,
    pausedAt: null,
    pausedDurationMs: player.pausedDurationMs + pauseMs,
    stepStartedAt: player.stepStartedAt + pauseMs,
  };
}

/** Restarts the current step if no set precedes it. */
function repeatPreviousSet(player: Player, now: number): Player {
  const step = findPreviousSet(player) ?? getCurrentStep(player);
  return enterStep(player, player.steps.indexOf(step), now);
}

function applyAction(
  player: Player,
  action: PlayerAction,
  now: number,
): Player {
  switch (action.type) {
    case 'pause':
      return { ...player, pausedAt: getPlayerTime(player, now) };
    case 'resume':
      return resumePlayer(player, now);
    case 'done':
      return getStepDurationMs(player) === null
        ? completeStep(resumePlayer(player, now), now)
        : player;
    case 'skip':
      return enterStep(player, player.stepIndex + 1, now);
    case 'back':
      return repeatPreviousSet(player, now);
    case 'end':
      return endPlayer(recordPartialSet(player, now), now);
    case 'extendRest':
      return getCurrentStep(player).kind === 'rest'
        ? { ...player, extraRestSec: player.extraRestSec + REST_EXTENSION_SEC }
        : player;
    case 'addSet':
      return addSet(player, action.blockIndex);
    case 'postponeBlock':
      return postponeBlock(player, action.blockIndex, now);
    case 'correctSet':
      return correctSet(player, action.setId, action.correction);
  }
}

/** Advances `player` to `occurredAt`, then applies `action`. */
export function applyEvent(
  player: Player,
  { action, occurredAt }: PlayerEvent,
): Player {
  const advancedPlayer = advancePlayer(player, occurredAt);
  return advancedPlayer.endedAt === null
    ? applyAction(advancedPlayer, action, occurredAt)
    : advancedPlayer;
}
