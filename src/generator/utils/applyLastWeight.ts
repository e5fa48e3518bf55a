import type { SetTarget, SetValues } from '../../exercises/models/metrics';

/** For a target of 10 reps, logged sets of 8 to 12 reps are similar. */
const SIMILARITY_TOLERANCE = 0.25;

function isSimilarAmount(
  target: number | null,
  logged: number | null,
): boolean {
  return (
    target !== null &&
    logged !== null &&
    Math.abs(logged - target) <= target * SIMILARITY_TOLERANCE
  );
}

/**
 * Fills an empty weight from the first of `loggedSets`, which are ordered newest
 * first, that has similar reps or time.
 */
export function applyLastWeight(
  sets: readonly SetTarget[],
  loggedSets: readonly SetValues[] = [],
): SetTarget[] {
  return sets.map(set => {
    const similarSet = loggedSets.find(
      logged =>
        isSimilarAmount(set.reps, logged.reps) ||
        isSimilarAmount(set.timeSec, logged.timeSec),
    );
    return { ...set, weight: set.weight ?? similarSet?.weight ?? null };
  });
}
