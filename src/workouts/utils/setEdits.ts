import type { Exercise } from '../../exercises/models/exercise';
import {
  FIELD_BY_METRIC,
  METRICS,
  type Metric,
  type SetTarget,
  type SetValues,
} from '../../exercises/models/metrics';

/** Drops sets from the end, or appends copies of the last one. */
export function resizeSets(sets: SetTarget[], setCount: number): SetTarget[] {
  return Array.from(
    { length: setCount },
    (_, index) => sets[Math.min(index, sets.length - 1)],
  );
}

/** Applies `changes` to the set at `setIndex`, or to all sets if it is null. */
export function updateSets(
  sets: SetTarget[],
  setIndex: number | null,
  changes: Partial<SetTarget>,
): SetTarget[] {
  return sets.map((set, index) =>
    setIndex === null || index === setIndex ? { ...set, ...changes } : set,
  );
}

/** The value of `field` if all sets agree on it, else null. */
export function getCommonValue(
  sets: Partial<SetTarget>[],
  field: keyof SetTarget,
): number | null {
  const value = sets[0][field] ?? null;
  return sets.every(set => set[field] === value) ? value : null;
}

export function listUsedMetrics(sets: SetValues[]): Metric[] {
  return METRICS.filter(metric =>
    sets.some(set => set[FIELD_BY_METRIC[metric]] !== null),
  );
}

/**
 * Carries a set of `previous` over to `replacement`. A value stays if the
 * replacement tracks its metric. An interval stays too: a time that was added to
 * an untimed exercise. A set left without a goal takes the replacement's default.
 */
export function adaptSet(
  set: SetTarget,
  previous: Exercise,
  replacement: Exercise,
): SetTarget {
  const isTracked = (metric: Metric): boolean =>
    replacement.targetMetrics.includes(metric);
  const isInterval = !previous.targetMetrics.includes('time');
  const isSameLoad = previous.isAssisted === replacement.isAssisted;

  const goal = {
    reps: isTracked('reps') ? set.reps : null,
    distance: isTracked('distance') ? set.distance : null,
    timeSec: isTracked('time') || isInterval ? set.timeSec : null,
  };
  const hasGoal = Object.values(goal).some(value => value !== null);
  return {
    ...(hasGoal ? goal : replacement.defaultTarget),
    weight: isTracked('weight') && isSameLoad ? set.weight : null,
    restSec: set.restSec,
  };
}
