import { METRICS } from '../../exercises/models/metrics';
import type {
  DatedSet,
  PersonalRecord,
  RecordRules,
} from '../models/personalRecord';
import { findSessionBests, isImprovement } from './sessionBests';

/**
 * Finds the baselines and records among the chronological `sets` of one
 * exercise. `previousBests` holds its best in each metric before those sets.
 */
export function findRecords(
  rules: RecordRules,
  previousBests: readonly Pick<PersonalRecord, 'metric' | 'value'>[],
  sets: readonly DatedSet[],
): PersonalRecord[] {
  const records: PersonalRecord[] = [];
  for (const metric of METRICS) {
    let previousValue =
      previousBests.find(best => best.metric === metric)?.value ?? null;
    for (const { set, value } of findSessionBests(rules, metric, sets)) {
      if (
        previousValue === null ||
        isImprovement(rules, metric, value, previousValue)
      ) {
        records.push({
          exerciseId: rules.id,
          metric,
          value,
          previousValue,
          sessionId: set.sessionId,
          setLogId: set.id,
          achievedAt: set.startedAt,
        });
        previousValue = value;
      }
    }
  }
  return records;
}
