import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Caption } from '../../../components/Caption';
import { accent, colors, spacing } from '../../../constants/theme';
import { useSettings } from '../../../settings/hooks/useSettings';
import type { ChartSeries } from '../../models/chart';
import { findBestPoint } from '../../utils/chartPoints';
import { formatChange } from '../../utils/chartText';
import { isImprovement } from '../../utils/sessionBests';
import { MetricFigure } from '../MetricFigure';

/** The best value of `series` and its change. `series` must have a point. */
export function ChartHeadline({
  series,
}: {
  series: ChartSeries;
}): ReactElement {
  const units = useSettings();
  const { rules, metric, points } = series;
  const lastValue = points[points.length - 1].value;
  const hasImproved = isImprovement(rules, metric, lastValue, points[0].value);
  return (
    <View style={styles.row}>
      <MetricFigure
        size="large"
        metric={metric}
        storedValue={findBestPoint(series).value}
      />
      <Caption color={hasImproved ? accent.color : colors.secondaryText}>
        {points.length > 1
          ? formatChange(series, units)
          : 'Log it again to see a trend'}
      </Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
