import { daysInYear } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { Metric } from '../../exercises/models/metrics';
import { toMetricQuantity } from '../../exercises/utils/metricFormat';
import type { UnitSettings } from '../../settings/models/settings';
import { formatDay } from '../../utils/formatDate';
import { formatCount } from '../../utils/formatNumber';
import type { LocalDate } from '../../utils/localDate';
import { joinQuantity } from '../../utils/quantity';
import type { ChartPoint, ChartSeries } from '../models/chart';
import { findBestPoint } from './chartPoints';
import { getBestLabel } from './recordMetrics';
import { isImprovement } from './sessionBests';

export function formatResult(
  metric: Metric,
  storedValue: number,
  units: UnitSettings,
): string {
  return joinQuantity(toMetricQuantity(metric, storedValue, units));
}

/** The last value minus the first, or 0 if they tie. */
function calculateChange({ rules, metric, points }: ChartSeries): number {
  const first = points[0].value;
  const last = points[points.length - 1].value;
  const hasChanged =
    isImprovement(rules, metric, last, first) ||
    isImprovement(rules, metric, first, last);
  return hasChanged ? last - first : 0;
}

function formatPeriod(dayCount: number): string {
  const monthCount = Math.round((12 * dayCount) / daysInYear);
  if (monthCount < 2) {
    return formatCount(Math.max(1, dayCount), 'day');
  }
  return monthCount < 24
    ? formatCount(monthCount, 'month')
    : formatCount(Math.round(monthCount / 12), 'year');
}

/** Compares the last point with the first: "+10 kg in 3 months". */
export function formatChange(series: ChartSeries, units: UnitSettings): string {
  const { metric, points } = series;
  const period = formatPeriod(
    differenceInCalendarDays(
      points[points.length - 1].startedAt,
      points[0].startedAt,
    ),
  );
  const change = calculateChange(series);
  if (change === 0) {
    return `No change in ${period}`;
  }
  return `${change > 0 ? '+' : '−'}${formatResult(metric, Math.abs(change), units)} in ${period}`;
}

function describeDirection(change: number): string {
  if (change === 0) {
    return 'level';
  }
  return change > 0 ? 'rising' : 'falling';
}

/** The text that a screen reader announces in place of the chart. */
export function describeChart(
  series: ChartSeries,
  units: UnitSettings,
  today: LocalDate,
): string {
  const { rules, metric, points } = series;
  const describePoint = ({ value, localDate }: ChartPoint): string =>
    `${formatResult(metric, value, units)} on ${formatDay(localDate, 'short', today)}`;
  const title = `${getBestLabel(rules, metric)} chart, ${formatCount(points.length, 'point')}`;
  if (points.length === 1) {
    return `${title}: ${describePoint(points[0])}.`;
  }
  const direction = describeDirection(calculateChange(series));
  const recordCount = points.filter(point => point.isRecord).length;
  return [
    `${title}, ${direction} from ${describePoint(points[0])} to ${describePoint(points[points.length - 1])}.`,
    `Best: ${describePoint(findBestPoint(series))}.`,
    `${formatCount(recordCount, 'personal record')}.`,
  ].join(' ');
}
