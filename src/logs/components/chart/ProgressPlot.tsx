import { useMemo, useState, type ReactElement } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type GestureResponderEvent,
} from 'react-native';
import { metricColors, spacing } from '../../../constants/theme';
import { useToday } from '../../../hooks/useToday';
import { useSettings } from '../../../settings/hooks/useSettings';
import type { ChartSeries, PlottedPoint } from '../../models/chart';
import { describeChart } from '../../utils/chartText';
import { findNearestPoint, plotPoints } from '../../utils/plotPoints';
import { createTimeLabels } from '../../utils/timeAxis';
import { createValueAxis } from '../../utils/valueAxis';
import {
  MARKER_LABEL_HEIGHT,
  PLOT_HEIGHT,
  PLOT_INSET,
  PLOT_TOP,
  VALUE_LABEL_WIDTH,
} from './plotFrame';
import { PointMarker } from './PointMarker';
import { ProgressLine } from './ProgressLine';
import { TimeLabels } from './TimeLabels';
import { ValueGrid } from './ValueGrid';

/** The screen's margins, the card's padding and the plot's own. */
const HORIZONTAL_MARGINS =
  2 * (spacing.screenMargin + spacing.lg + PLOT_INSET) + VALUE_LABEL_WIDTH;

/** Fills the width of a Card. `series` must have a point. */
export function ProgressPlot({
  series,
}: {
  series: ChartSeries;
}): ReactElement {
  const units = useSettings();
  const today = useToday();
  const plotWidth = useWindowDimensions().width - HORIZONTAL_MARGINS;
  const [touchedPoint, setTouchedPoint] = useState<PlottedPoint | null>(null);

  const { points, valueLabels, timeLabels, summary } = useMemo(() => {
    const values = series.points.map(point => point.value);
    const valueAxis = createValueAxis(series.metric, values, units);
    return {
      points: plotPoints(series.points, valueAxis),
      valueLabels: valueAxis.labels,
      timeLabels: createTimeLabels(series.points, today),
      summary: describeChart(series, units, today),
    };
  }, [series, units, today]);

  function handleTouch({ nativeEvent }: GestureResponderEvent): void {
    const x = (nativeEvent.locationX - PLOT_INSET) / plotWidth;
    const y = 1 - (nativeEvent.locationY - PLOT_TOP) / PLOT_HEIGHT;
    setTouchedPoint(findNearestPoint(points, x, y));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onStartShouldSetResponder={() => true}
      onResponderGrant={handleTouch}
      onResponderMove={handleTouch}
    >
      <View aria-hidden style={styles.drawing}>
        <ValueGrid labels={valueLabels} plotWidth={plotWidth} />
        <ProgressLine
          points={points}
          plotWidth={plotWidth}
          color={metricColors[series.metric].color}
        />
        <TimeLabels labels={timeLabels} plotWidth={plotWidth} />
      </View>
      {touchedPoint && points.includes(touchedPoint) && (
        <PointMarker
          point={touchedPoint}
          metric={series.metric}
          plotWidth={plotWidth}
        />
      )}
      {/* Receives every touch, so that `locationX` is relative to the plot. */}
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { paddingTop: MARKER_LABEL_HEIGHT, pointerEvents: 'none' },
});
