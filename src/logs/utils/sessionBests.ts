import {
  FIELD_BY_METRIC,
  type Metric,
  type SetValues,
} from '../../exercises/models/metrics';
import type { DatedSet, RecordRules } from '../models/personalRecord';

/** 60 kg is shown as 132.28 lb. Entering that stores 60.001 kg, which is a tie. */
const WEIGHT_TOLERANCE_KG = 0.005;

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
  if (metric !== 'weight') {
    return value > previousValue;
  }
  const gainKg = rules.isAssisted
    ? previousValue - value
    : value - previousValue;
  return gainKg > WEIGHT_TOLERANCE_KG;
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
