import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Caption } from '../../components/Caption';
import { Card } from '../../components/Card';
import { EqualColumns } from '../../components/EqualColumns';
import { Icon } from '../../components/Icon';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Statistic } from '../../components/Statistic';
import { Touchable } from '../../components/Touchable';
import { colors, metricColors, spacing } from '../../constants/theme';
import type { Metric } from '../../exercises/models/metrics';
import { toMetricQuantity } from '../../exercises/utils/metricFormat';
import {
  selectMainBest,
  summarizeResult,
} from '../../exercises/utils/resultSummary';
import { useToday } from '../../hooks/useToday';
import {
  useExerciseBests,
  useLastResults,
} from '../../logs/hooks/useExerciseHistory';
import { useSettings } from '../../settings/hooks/useSettings';
import { formatDay } from '../../utils/formatDate';

/** "3 × 10" fits half the card at the large size; "3 × 8–10" does not. */
const MAX_LARGE_FIGURE_LENGTH = 6;

interface ExerciseResultsProps {
  exerciseId: string;
  /** Without it, the card cannot be pressed. */
  onOpenChart?: (metric: Metric | undefined) => void;
}

/** The user's best and last result of one exercise. */
export function ExerciseResults({
  exerciseId,
  onOpenChart,
}: ExerciseResultsProps): ReactElement | null {
  const units = useSettings();
  const today = useToday();
  const bests = useExerciseBests(exerciseId);
  const lastResults = useLastResults([exerciseId]);
  if (!bests || !lastResults) {
    return null;
  }

  const lastSets = lastResults.get(exerciseId);
  if (!lastSets) {
    return (
      <ListCard>
        <ListRow
          leading={<Icon name="chart-line" color={colors.secondaryText} />}
          title="No results yet"
          subtitle="Log it once to see your best and last result."
        />
      </ListCard>
    );
  }

  const best = selectMainBest(bests);
  const last = summarizeResult(lastSets, units);
  const lastDay = formatDay(lastSets[0].localDate, 'short', today);
  const size =
    last.quantity.value.length > MAX_LARGE_FIGURE_LENGTH ? 'medium' : 'large';
  const card = (
    <Card>
      <EqualColumns>
        {best && (
          <>
            <Statistic
              label="Best"
              size={size}
              color={metricColors[best.metric].color}
              {...toMetricQuantity(best.metric, best.value, units)}
            />
            <Caption>{formatDay(best.localDate, 'short', today)}</Caption>
          </>
        )}
        <>
          <Statistic
            label="Last time"
            size={size}
            color={metricColors[last.metric].color}
            {...last.quantity}
          />
          <Caption>{[...last.otherValues, lastDay].join(' · ')}</Caption>
        </>
      </EqualColumns>
    </Card>
  );
  if (!onOpenChart) {
    return card;
  }
  return (
    <Touchable
      role="link"
      accessibilityHint="Opens the chart"
      onPress={() => onOpenChart(best?.metric)}
    >
      {card}
      <View style={styles.chevron}>
        <Icon name="chevron-right" color={colors.secondaryText} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chevron: { position: 'absolute', top: spacing.lg, right: spacing.md },
});
