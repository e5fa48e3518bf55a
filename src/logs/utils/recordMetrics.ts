import {
  type Metric,
  METRICS_BY_RELEVANCE,
} from '../../exercises/models/metrics';
import type { RecordRules } from '../models/personalRecord';

const BEST_LABELS: Record<Metric, string> = {
  weight: 'Best weight',
  reps: 'Best reps',
  time: 'Best time',
  distance: 'Longest distance',
};

export function getBestLabel(rules: RecordRules, metric: Metric): string {
  return metric === 'weight' && rules.isAssisted
    ? 'Least assistance'
    : BEST_LABELS[metric];
}

/**
 * The metrics in which the exercise can set a record, most relevant first:
 * those of `loggedMetrics`, then its target metrics, then the others.
 */
export function rankMetrics(
  rules: RecordRules,
  loggedMetrics: readonly Metric[],
): Metric[] {
  const getScore = (metric: Metric): number =>
    2 * Number(loggedMetrics.includes(metric)) +
    Number(rules.targetMetrics.includes(metric));
  return METRICS_BY_RELEVANCE.filter(
    metric => metric !== 'time' || rules.targetMetrics.includes('time'),
  ).sort((a, b) => getScore(b) - getScore(a));
}

/** The logged and the target metrics, most relevant first, and `requestedMetric`. */
export function listChartMetrics(
  rules: RecordRules,
  loggedMetrics: readonly Metric[],
  requestedMetric?: Metric,
): Metric[] {
  const metrics = rankMetrics(rules, loggedMetrics).filter(
    metric =>
      loggedMetrics.includes(metric) || rules.targetMetrics.includes(metric),
  );
  return requestedMetric && !metrics.includes(requestedMetric)
    ? [...metrics, requestedMetric]
    : metrics;
}
