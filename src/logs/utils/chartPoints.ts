import { subMonths } from 'date-fns/subMonths';
import type { Metric } from '../../exercises/models/metrics';
import { toLocalDate, type LocalDate } from '../../utils/localDate';
import type { ChartPoint, ChartRange, ChartSeries } from '../models/chart';
import type {
  DatedSet,
  PersonalRecord,
  RecordRules,
} from '../models/personalRecord';
import { findSessionBests, isImprovement } from './sessionBests';

const MONTH_COUNTS = { '1M': 1, '3M': 3, '1Y': 12 };

/** The first day of `range`, or null if it has no limit. */
export function getRangeStart(
  range: ChartRange,
  now: number,
): LocalDate | null {
  return range === 'All'
    ? null
    : toLocalDate(subMonths(now, MONTH_COUNTS[range]));
}

/**
 * One point for each day's best among the chronological `sets`. A session that
 * sets a record gets a point of its own, after the day's earlier one.
 */
export function buildChartPoints(
  rules: RecordRules,
  metric: Metric,
  sets: readonly DatedSet[],
  records: readonly PersonalRecord[],
): ChartPoint[] {
  const recordSessionIds = new Set(
    records
      .filter(
        record => record.metric === metric && record.previousValue !== null,
      )
      .map(record => record.sessionId),
  );
  const points: ChartPoint[] = [];
  for (const { set, value } of findSessionBests(rules, metric, sets)) {
    const isRecord = recordSessionIds.has(set.sessionId);
    const point = {
      startedAt: set.startedAt,
      localDate: set.localDate,
      value,
      isRecord,
    };
    const previous = points.at(-1);
    if (isRecord || previous?.localDate !== point.localDate) {
      points.push(point);
    } else if (isImprovement(rules, metric, value, previous.value)) {
      points[points.length - 1] = point;
    }
  }
  return points;
}

/** The earliest of the best `points`, which must not be empty. */
export function findBestPoint({
  rules,
  metric,
  points,
}: ChartSeries): ChartPoint {
  return points.reduce((best, point) =>
    isImprovement(rules, metric, point.value, best.value) ? point : best,
  );
}

/** 3M, or the shortest longer range that includes `localDate`. */
export function selectInitialRange(
  localDate: LocalDate | null,
  now: number,
): ChartRange {
  const includesDate = (range: ChartRange): boolean =>
    localDate === null || localDate >= (getRangeStart(range, now) ?? localDate);
  return (['3M', '1Y'] as const).find(includesDate) ?? 'All';
}
