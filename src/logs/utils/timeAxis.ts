import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { eachYearOfInterval } from 'date-fns/eachYearOfInterval';
import { format } from 'date-fns/format';
import { formatDay, formatTimeOfDay } from '../../utils/formatDate';
import { toLocalDate, type LocalDate } from '../../utils/localDate';
import type { ChartPoint, TimeLabel } from '../models/chart';

const MAX_LABEL_COUNT = 4;
const MIN_DAYS_FOR_MIDDLE_LABEL = 4;
/** These spans contain at least two starts of a month or of a year. */
const MIN_DAYS_FOR_MONTH_LABELS = 63;
const MIN_DAYS_FOR_YEAR_LABELS = 732;

/** Maps the first of `points` to 0 and the last to 1. A lone point is centred. */
export function getTimePosition(
  points: readonly ChartPoint[],
  instant: number,
): number {
  const start = points[0].startedAt;
  const spanMs = points[points.length - 1].startedAt - start;
  return spanMs === 0 ? 0.5 : (instant - start) / spanMs;
}

function labelPeriods(
  points: readonly ChartPoint[],
  periodStarts: Date[],
  pattern: string,
): TimeLabel[] {
  const labels = periodStarts
    .map(date => ({
      text: format(date, pattern),
      x: getTimePosition(points, date.getTime()),
    }))
    .filter(label => label.x >= 0);
  const stride = Math.ceil(labels.length / MAX_LABEL_COUNT);
  return labels.filter((_, index) => index % stride === 0);
}

/** Labels the span of the chronological `points` in times, days, months or years. */
export function createTimeLabels(
  points: readonly ChartPoint[],
  today: LocalDate,
): TimeLabel[] {
  const first = points[0];
  const last = points[points.length - 1];
  const interval = { start: first.startedAt, end: last.startedAt };
  const dayCount = differenceInCalendarDays(interval.end, interval.start);
  if (dayCount >= MIN_DAYS_FOR_YEAR_LABELS) {
    return labelPeriods(points, eachYearOfInterval(interval), 'yyyy');
  }
  if (dayCount >= MIN_DAYS_FOR_MONTH_LABELS) {
    return labelPeriods(
      points,
      eachMonthOfInterval(interval),
      dayCount > 366 ? 'MMM ’yy' : 'MMM',
    );
  }
  const firstDay = formatDay(first.localDate, 'short', today);
  if (interval.start === interval.end) {
    return [{ text: firstDay, x: 0.5 }];
  }
  if (first.localDate === last.localDate) {
    return [
      { text: `${firstDay}, ${formatTimeOfDay(interval.start)}`, x: 0 },
      { text: formatTimeOfDay(interval.end), x: 1 },
    ];
  }
  const middleDay = formatDay(
    toLocalDate((interval.start + interval.end) / 2),
    'short',
  );
  return [
    { text: formatDay(first.localDate, 'short'), x: 0 },
    ...(dayCount >= MIN_DAYS_FOR_MIDDLE_LABEL
      ? [{ text: middleDay, x: 0.5 }]
      : []),
    { text: formatDay(last.localDate, 'short', today), x: 1 },
  ];
}
