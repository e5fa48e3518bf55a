import { memo, type ReactElement } from 'react';
import { LineChart } from 'react-native-gifted-charts';
import { metricColors, spacing } from '../../../constants/theme';
import type { PlottedPoint } from '../../models/chart';
import { downsamplePoints } from '../../utils/plotPoints';
import { PLOT_HEIGHT, PLOT_INSET } from './plotFrame';

const MAX_SPARSE_POINT_COUNT = 32;
const SPARSE_STYLE = { thickness: 3, pointRadius: 3.5, recordRadius: 5.5 };
const DENSE_STYLE = { thickness: 2, pointRadius: 0, recordRadius: 3.5 };
const LATEST_RECORD_RADIUS = 7;

interface ProgressLineProps {
  points: readonly PlottedPoint[];
  /** The distance from x = 0 to x = 1. */
  plotWidth: number;
  color: string;
}

/** The line and its dots. A touch does not redraw it. */
export const ProgressLine = memo(function ProgressLine({
  points,
  plotWidth,
  color,
}: ProgressLineProps): ReactElement {
  const drawnPoints = downsamplePoints(points);
  const { thickness, pointRadius, recordRadius } =
    points.length > MAX_SPARSE_POINT_COUNT ? DENSE_STYLE : SPARSE_STYLE;
  const latestRecord = drawnPoints.findLast(point => point.isRecord);

  function getRadius(point: PlottedPoint): number {
    if (point === latestRecord || points.length === 1) {
      return LATEST_RECORD_RADIUS;
    }
    return point.isRecord ? recordRadius : pointRadius;
  }

  // `value` and `spacing` are in points; `spacing` is the distance to the next
  // item. The inset keeps dots off the library's baseline, which clips them.
  const data = drawnPoints.map((point, index) => ({
    value: PLOT_INSET + point.y * PLOT_HEIGHT,
    spacing: ((drawnPoints[index + 1]?.x ?? 1) - point.x) * plotWidth,
    dataPointColor: point.isRecord ? metricColors.record.color : color,
    dataPointRadius: getRadius(point),
    hideDataPoint: getRadius(point) === 0,
  }));

  return (
    <LineChart
      data={data}
      color={color}
      thickness={thickness}
      strokeLinecap="round"
      disableScroll
      width={plotWidth + 2 * PLOT_INSET}
      height={PLOT_HEIGHT + PLOT_INSET}
      maxValue={PLOT_HEIGHT + PLOT_INSET}
      initialSpacing={PLOT_INSET + drawnPoints[0].x * plotWidth}
      endSpacing={PLOT_INSET}
      spacing={0}
      hideAxesAndRules
      xAxisLabelsHeight={spacing.sm}
      yAxisThickness={0}
      yAxisLabelWidth={0}
      yAxisExtraHeight={PLOT_INSET}
    />
  );
});
