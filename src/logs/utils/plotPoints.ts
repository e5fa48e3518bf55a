import { groupItems } from '../../utils/collections';
import type { ChartPoint, PlottedPoint } from '../models/chart';
import { getTimePosition } from './timeAxis';
import type { ValueAxis } from './valueAxis';

/** The chart library mounts views for every point, so their number is bounded. */
const MAX_UNSAMPLED_POINT_COUNT = 100;
const BUCKET_COUNT = 40;
/** The height of a touch only decides between points that are close in time. */
const VERTICAL_WEIGHT = 0.02;

export function plotPoints(
  points: readonly ChartPoint[],
  valueAxis: ValueAxis,
): PlottedPoint[] {
  return points.map(point => ({
    ...point,
    x: getTimePosition(points, point.startedAt),
    y: valueAxis.getPosition(point.value),
  }));
}

function findMinimum(
  points: readonly PlottedPoint[],
  getCost: (point: PlottedPoint) => number,
): PlottedPoint {
  return points.reduce((best, point) =>
    getCost(point) < getCost(best) ? point : best,
  );
}

/** Keeps both ends, and the lowest, the highest and the last record of each bucket. */
export function downsamplePoints(
  points: readonly PlottedPoint[],
): readonly PlottedPoint[] {
  if (points.length <= MAX_UNSAMPLED_POINT_COUNT) {
    return points;
  }
  const buckets = groupItems(points, point =>
    Math.floor(point.x * BUCKET_COUNT),
  );
  const keptPoints = new Set([
    points[0],
    points[points.length - 1],
    ...[...buckets.values()].flatMap(bucket => [
      findMinimum(bucket, point => point.y),
      findMinimum(bucket, point => -point.y),
      ...bucket.filter(point => point.isRecord).slice(-1),
    ]),
  ]);
  return points.filter(point => keptPoints.has(point));
}

export function findNearestPoint(
  points: readonly PlottedPoint[],
  x: number,
  y: number,
): PlottedPoint {
  return findMinimum(
    points,
    point => Math.abs(point.x - x) + VERTICAL_WEIGHT * Math.abs(point.y - y),
  );
}
