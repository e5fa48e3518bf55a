import type { Player, PlayerStep, SetResult, SetStep } from '../models/player';

export function isSetStep(step: PlayerStep): step is SetStep {
  return step.kind === 'work';
}

export function getCurrentStep({ steps, stepIndex }: Player): PlayerStep {
  return steps[stepIndex];
}

function findNearestSet(
  steps: readonly PlayerStep[],
  startIndex: number,
  direction: 1 | -1,
): SetStep | undefined {
  for (let index = startIndex; steps[index]; index += direction) {
    const step = steps[index];
    if (isSetStep(step)) {
      return step;
    }
  }
  return undefined;
}

export function findPreviousSet(player: Player): SetStep | undefined {
  return findNearestSet(player.steps, player.stepIndex - 1, -1);
}

export function findNextSet(player: Player): SetStep | undefined {
  return findNearestSet(player.steps, player.stepIndex + 1, 1);
}

/** The set in progress, else the next one. Undefined in the final rest. */
export function findPendingSet(player: Player): SetStep | undefined {
  return findNearestSet(player.steps, player.stepIndex, 1);
}

/** The set that the player shows: the pending one, else the workout's last. */
export function getDisplayedSet(player: Player): SetStep {
  const set = findPendingSet(player) ?? findPreviousSet(player);
  if (!set) {
    throw new Error('player.steps contains no set');
  }
  return set;
}

export function findSet(player: Player, setId: number): SetStep | undefined {
  const step = player.steps.find(({ id }) => id === setId);
  return step?.kind === 'work' ? step : undefined;
}

export function findResult(
  player: Player,
  set: SetStep,
): SetResult | undefined {
  return player.results.findLast(result => result.set.id === set.id);
}

/** The set that waits for Done or, during a rest, the set just logged. */
export function findCorrectableSet(player: Player): SetStep | undefined {
  const step = getCurrentStep(player);
  if (isSetStep(step)) {
    return step.target.timeSec === null ? step : undefined;
  }
  const previousSet = findPreviousSet(player);
  return step.kind === 'rest' && previousSet && findResult(player, previousSet)
    ? previousSet
    : undefined;
}

export function countSets(steps: readonly PlayerStep[]): number {
  return steps.filter(isSetStep).length;
}
