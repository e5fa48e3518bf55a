import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { colors, metricColors, radii } from '../../../constants/theme';
import type { Metric } from '../../../exercises/models/metrics';
import { useToday } from '../../../hooks/useToday';
import { useSettings } from '../../../settings/hooks/useSettings';
import { formatDay } from '../../../utils/formatDate';
import type { PlottedPoint } from '../../models/chart';
import { formatResult } from '../../utils/chartText';
import { PLOT_HEIGHT, PLOT_INSET, PLOT_TOP } from './plotFrame';

const RING_SIZE = 18;

interface PointMarkerProps {
  point: PlottedPoint;
  metric: Metric;
  plotWidth: number;
}

/** Highlights the touched point, and shows its value and day above the plot. */
export function PointMarker({
  point,
  metric,
  plotWidth,
}: PointMarkerProps): ReactElement {
  const result = formatResult(metric, point.value, useSettings());
  const day = formatDay(point.localDate, 'medium', useToday());
  const left = PLOT_INSET + point.x * plotWidth;
  const top = PLOT_TOP + (1 - point.y) * PLOT_HEIGHT;
  const { color } = metricColors[point.isRecord ? 'record' : metric];
  return (
    <View style={StyleSheet.absoluteFill}>
      <View style={[styles.line, { left }]} />
      <View style={[styles.ring, { left, top, backgroundColor: color }]} />
      <View style={[styles.labelRow, { width: plotWidth + 3 * PLOT_INSET }]}>
        <View style={{ flexGrow: point.x }} />
        <Badge
          label={`${result} · ${day}`}
          icon={point.isRecord ? 'trophy' : undefined}
          colorPair={{ color: colors.text, tint: colors.control }}
        />
        <View style={{ flexGrow: 1 - point.x }} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    top: PLOT_TOP / 2,
    width: 1,
    height: PLOT_HEIGHT + PLOT_TOP / 2,
    backgroundColor: colors.secondaryText,
  },
  ring: {
    position: 'absolute',
    width: RING_SIZE,
    height: RING_SIZE,
    margin: -RING_SIZE / 2,
    borderWidth: 3,
    borderRadius: radii.pill,
    borderColor: colors.text,
  },
  labelRow: { flexDirection: 'row' },
});
