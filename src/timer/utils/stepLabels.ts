import { BLOCK_PHASE_LABELS } from '../../workouts/models/block';
import type { Player, SetStep } from '../models/player';
import { getStepDurationMs } from './playerTime';
import {
  findNextSet,
  findPreviousSet,
  findResult,
  getCurrentStep,
  getDisplayedSet,
} from './stepQueries';

/** "Round 2 of 3", or the phase of a warm-up or cool-down with one set. */
export function getRoundLabel(player: Player): string {
  const { blockKind, phase, roundIndex, roundCount } = getDisplayedSet(player);
  if (roundCount === 1 && phase !== 'main') {
    return BLOCK_PHASE_LABELS[phase];
  }
  const noun = blockKind === 'circuit' ? 'Round' : 'Set';
  return `${noun} ${roundIndex + 1} of ${roundCount}`;
}

export function getStepClockLabel(player: Player): string {
  return getStepDurationMs(player) === null ? 'Set time' : 'Time left';
}

/** During a rest, the set before it. Otherwise the one after the displayed set. */
export function getAdjacentSet(player: Player): {
  set: SetStep;
  label: string;
} {
  const previousSet = findPreviousSet(player);
  if (getCurrentStep(player).kind === 'rest' && previousSet) {
    const isLogged = findResult(player, previousSet) !== undefined;
    return { set: previousSet, label: isLogged ? 'Logged' : 'Skipped' };
  }
  const displayedSet = getDisplayedSet(player);
  const stepIndex = player.steps.indexOf(displayedSet);
  const followingSet = findNextSet({ ...player, stepIndex });
  if (!followingSet) {
    return { set: displayedSet, label: 'Final set' };
  }
  const label = stepIndex === player.stepIndex ? 'Next' : 'Then';
  return { set: followingSet, label };
}
