import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { LoadingState } from '../../../components/LoadingState';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { metricColors } from '../../../constants/theme';
import { useServices } from '../../../contexts/ServicesContext';
import type { Metric } from '../../../exercises/models/metrics';
import { useChartSeries } from '../../hooks/useChartData';
import { CHART_RANGES, type ExerciseProgress } from '../../models/chart';
import { selectInitialRange } from '../../utils/chartPoints';
import { getBestLabel } from '../../utils/recordMetrics';
import { ChartHeadline } from './ChartHeadline';
import { ProgressPlot } from './ProgressPlot';

/** Keeps the range control in place while the content above it changes. */
const CONTENT_MIN_HEIGHT = 307;

const EMPTY_MESSAGES: Record<Metric, string> = {
  reps: 'Log a set with reps to start this chart.',
  weight: 'Log a set with a weight to start this chart.',
  distance: 'Log a set with a distance to start this chart.',
  time: 'Log a timed set without a distance to start this chart.',
};

interface ChartCardProps {
  progress: ExerciseProgress;
  metric: Metric;
}

export function ChartCard({
  progress: { exercise, records, previousSessionDate },
  metric,
}: ChartCardProps): ReactElement {
  const { clock } = useServices();
  const [range, setRange] = useState(() =>
    selectInitialRange(previousSessionDate, clock.now()),
  );
  const series = useChartSeries(exercise, metric, range);
  const hasAnyResult = records.some(record => record.metric === metric);
  return (
    <Card>
      <View style={styles.content}>
        <AppText variant="callout">{getBestLabel(exercise, metric)}</AppText>
        {!series && <LoadingState />}
        {series?.points.length === 0 && (
          <EmptyState
            icon="chart-line"
            colorPair={metricColors[metric]}
            title={hasAnyResult ? 'Nothing in this period' : 'No results yet'}
            message={
              hasAnyResult
                ? 'Choose a longer period to see earlier results.'
                : EMPTY_MESSAGES[metric]
            }
          />
        )}
        {series && series.points.length > 0 && (
          <>
            <ChartHeadline series={series} />
            <ProgressPlot series={series} />
          </>
        )}
      </View>
      <SegmentedControl
        label="Period"
        options={CHART_RANGES}
        selectedOption={range}
        onSelect={setRange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { minHeight: CONTENT_MIN_HEIGHT },
});
