import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../../components/ListRow';
import { metricColors } from '../../../constants/theme';
import { ExerciseThumbnail } from '../../../exercises/components/ExerciseThumbnail';
import { useToday } from '../../../hooks/useToday';
import { formatDay } from '../../../utils/formatDate';
import type { TrackedExerciseSummary } from '../../models/personalRecord';
import { getBestLabel } from '../../utils/recordMetrics';
import { MetricFigure } from '../MetricFigure';
import { TrendLine } from './TrendLine';

interface TrackedRowProps {
  summary: TrackedExerciseSummary;
  onPress: () => unknown;
}

export function TrackedRow({
  summary: { exercise, metric, best, trend },
  onPress,
}: TrackedRowProps): ReactElement {
  const today = useToday();
  const day = best
    ? formatDay(best.localDate, 'short', today)
    : 'No results yet';
  return (
    <ListRow
      title={exercise.name}
      subtitle={`${getBestLabel(exercise, metric)}\n${day}`}
      leading={<ExerciseThumbnail exercise={exercise} />}
      trailing={
        best && (
          <View style={styles.result}>
            <MetricFigure metric={metric} storedValue={best.value} />
            {trend.length > 1 && (
              <TrendLine values={trend} color={metricColors[metric].color} />
            )}
          </View>
        )
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ result: { alignItems: 'flex-end' } });
