import {
  FIELD_BY_METRIC,
  type Metric,
  type SetValues,
} from '../../exercises/models/metrics';
import type { DatedSet, RecordRules } from '../models/personalRecord';

/**
 * The largest difference that is a tie, in stored units. 60 kg is shown as
 * 132.28 lb, and entering that stores 60.001 kg.
 */
const TOLERANCES: Record<Metric, number> = {
  reps: 0,
  time: 0,
  weight: 0.005,
  distance: 0.00001,
};

interface SessionBest {
  set: DatedSet;
  value: number;
}

/** Returns null if `set` cannot set a record in `metric`. */
function getEligibleValue(
  rules: RecordRules,
  metric: Metric,
  set: SetValues,
): number | null {
  const value = set[FIELD_BY_METRIC[metric]];
  if (value === null || set.reps === 0) {
    return null;
  }
  if (
    metric === 'time' &&
    (set.distance || !rules.targetMetrics.includes('time'))
  ) {
    return null;
  }
  // A weight of 0 is a result: no added load, or no assistance.
  return value > 0 || metric === 'weight' ? value : null;
}

export function isImprovement(
  rules: RecordRules,
  metric: Metric,
  value: number,
  previousValue: number,
): boolean {
  const isLowerBetter = metric === 'weight' && rules.isAssisted;
  const gain = isLowerBetter ? previousValue - value : value - previousValue;
  return gain > TOLERANCES[metric];
}

/** The first best set of each session, in the order of `sets`. */
export function findSessionBests(
  rules: RecordRules,
  metric: Metric,
  sets: readonly DatedSet[],
): SessionBest[] {
  const bestsBySessionId = new Map<string, SessionBest>();
  for (const set of sets) {
    const value = getEligibleValue(rules, metric, set);
    if (value === null) {
      continue;
    }
    const best = bestsBySessionId.get(set.sessionId);
    if (!best || isImprovement(rules, metric, value, best.value)) {
      bestsBySessionId.set(set.sessionId, { set, value });
    }
  }
  return [...bestsBySessionId.values()];
}
