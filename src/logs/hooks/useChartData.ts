import { useServices } from '../../contexts/ServicesContext';
import type { Metric } from '../../exercises/models/metrics';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import type {
  ChartRange,
  ChartSeries,
  ExerciseProgress,
} from '../models/chart';
import type { RecordRules } from '../models/personalRecord';
import {
  loadChartSeries,
  loadExerciseProgress,
} from '../repositories/chartRepository';
import { getRangeStart } from '../utils/chartPoints';

export function useExerciseProgress(
  exerciseId: string,
): ExerciseProgress | undefined {
  return useDatabaseQuery({
    key: ['exerciseProgress', exerciseId],
    entities: ['sessions', 'exercises', 'trackedExercises'],
    read: database => loadExerciseProgress(database, exerciseId),
  });
}

/** Returns the previous series while that of a new metric or range loads. */
export function useChartSeries(
  rules: RecordRules,
  metric: Metric,
  range: ChartRange,
): ChartSeries | undefined {
  const { clock } = useServices();
  const firstDate = getRangeStart(range, clock.now());
  return useDatabaseQuery({
    key: ['chartSeries', rules, metric, firstDate],
    entities: ['sessions'],
    read: database => loadChartSeries(database, rules, metric, firstDate),
    keepsPreviousResult: true,
  });
}
