import { subDays } from 'date-fns/subDays';
import type { Queryable } from '../../database/database';
import type { Metric } from '../../exercises/models/metrics';
import { parseLocalDate, type LocalDate } from '../../utils/localDate';
import type { ChartSeries, ExerciseProgress } from '../models/chart';
import type { DatedSet, RecordRules } from '../models/personalRecord';
import { buildChartPoints } from '../utils/chartPoints';
import { listExerciseRecords, listLoggedExercises } from './recordRepository';
import { listExerciseSets, listLatestSets } from './setLogRepository';
import { listTrackedMetrics } from './trackedExerciseRepository';

/** Covers a day that began earlier in the time zone where it was logged. */
const TIME_ZONE_MARGIN_DAYS = 2;

export async function loadExerciseProgress(
  database: Queryable,
  exerciseId: string,
): Promise<ExerciseProgress> {
  const [exercise] = await listLoggedExercises(database, [exerciseId]);
  const latestSets = await listLatestSets(database, [exerciseId], 2);
  return {
    exercise,
    records: await listExerciseRecords(database, exerciseId),
    trackedMetrics: await listTrackedMetrics(database, exerciseId),
    previousSessionDate: latestSets.get(exerciseId)?.[0].localDate ?? null,
  };
}

async function listSetsFromDate(
  database: Queryable,
  exerciseId: string,
  firstDate: LocalDate,
): Promise<DatedSet[]> {
  const since = subDays(parseLocalDate(firstDate), TIME_ZONE_MARGIN_DAYS);
  const sets = await listExerciseSets(database, exerciseId, since.getTime());
  return sets.filter(set => set.localDate >= firstDate);
}

/** With a `firstDate` of null, the series spans the exercise's whole history. */
export async function loadChartSeries(
  database: Queryable,
  rules: RecordRules,
  metric: Metric,
  firstDate: LocalDate | null,
): Promise<ChartSeries> {
  const sets = firstDate
    ? await listSetsFromDate(database, rules.id, firstDate)
    : await listExerciseSets(database, rules.id);
  const records = await listExerciseRecords(database, rules.id);
  return {
    rules,
    metric,
    points: buildChartPoints(rules, metric, sets, records),
  };
}
