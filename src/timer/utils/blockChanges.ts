import type { Player, PlayerStep, SetStep } from '../models/player';
import { getCurrentStep, isSetStep } from './stepQueries';
import { createLeadIn, enterStep } from './stepTransitions';

function isInBlock(step: PlayerStep, blockIndex: number): boolean {
  return step.kind !== 'leadIn' && step.blockIndex === blockIndex;
}

/** The steps from the first to the last set of the block's last round. */
function listLastRoundSteps(player: Player, blockIndex: number): PlayerStep[] {
  const blockSteps = player.steps.filter(step => isInBlock(step, blockIndex));
  const startIndex = blockSteps.findIndex(
    step => isSetStep(step) && step.roundIndex === step.roundCount - 1,
  );
  return blockSteps.slice(startIndex, blockSteps.findLastIndex(isSetStep) + 1);
}

/** The rest between two rounds, if there is one, without `restAfterBlockSec`. */
function listRoundRests(player: Player, blockIndex: number): PlayerStep[] {
  const durationSec = player.blocks[blockIndex].items
    .at(-1)
    ?.sets.at(-1)?.restSec;
  return durationSec ? [{ id: 0, kind: 'rest', blockIndex, durationSec }] : [];
}

/** Repeats the block's last round: one more set of each of its exercises. */
export function addSet(player: Player, blockIndex: number): Player {
  const isBlockSet = (step: PlayerStep): step is SetStep =>
    isSetStep(step) && step.blockIndex === blockIndex;
  const lastSetIndex = player.steps.findLastIndex(isBlockSet);
  const round = listLastRoundSteps(player, blockIndex).map(step =>
    isSetStep(step) ? { ...step, roundIndex: step.roundIndex + 1 } : step,
  );
  const rests = listRoundRests(player, blockIndex);
  // The block's final rest stays last, unless it has already begun.
  const addedSteps = (
    player.stepIndex <= lastSetIndex
      ? [...rests, ...round]
      : [...round, ...rests]
  ).map((step, index) => ({ ...step, id: player.steps.length + index }));
  const insertionIndex = Math.max(player.stepIndex, lastSetIndex) + 1;
  const steps = [
    ...player.steps.slice(0, insertionIndex),
    ...addedSteps,
    ...player.steps.slice(insertionIndex),
  ].map(step =>
    isBlockSet(step) ? { ...step, roundCount: step.roundCount + 1 } : step,
  );
  return { ...player, steps };
}

/** True if the block's set is the one to do now, and another block follows. */
export function canPostponeBlock(player: Player, blockIndex: number): boolean {
  const remainingSets = player.steps.slice(player.stepIndex).filter(isSetStep);
  return (
    remainingSets.at(0)?.blockIndex === blockIndex &&
    remainingSets.some(set => set.blockIndex !== blockIndex)
  );
}

/**
 * Moves the block's remaining steps to the end. A rest in progress continues;
 * a set in progress is replaced by a lead-in for the next exercise.
 */
export function postponeBlock(
  player: Player,
  blockIndex: number,
  now: number,
): Player {
  if (!canPostponeBlock(player, blockIndex)) {
    return player;
  }
  const { steps, stepIndex } = player;
  const isSetInProgress = isSetStep(getCurrentStep(player));
  const laterSteps = steps.slice(isSetInProgress ? stepIndex : stepIndex + 1);
  const reorderedPlayer = {
    ...player,
    steps: [
      ...steps.slice(0, stepIndex),
      isSetInProgress ? createLeadIn(steps.length) : steps[stepIndex],
      ...laterSteps.filter(step => !isInBlock(step, blockIndex)),
      ...laterSteps.filter(step => isInBlock(step, blockIndex)),
    ],
  };
  return isSetInProgress
    ? enterStep(reorderedPlayer, stepIndex, now)
    : reorderedPlayer;
}
