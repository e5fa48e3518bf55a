import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Caption } from '../../components/Caption';
import { Figure } from '../../components/Figure';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { colors, metricColors, sizes, spacing } from '../../constants/theme';
import type { Exercise } from '../../exercises/models/exercise';
import type { SetValues } from '../../exercises/models/metrics';
import { formatSets, summarizeSets } from '../../exercises/utils/metricFormat';
import { useSettings } from '../../settings/hooks/useSettings';
import { useIsWindowShort } from '../hooks/useIsWindowShort';

const MAX_LARGE_TITLE_LENGTH = 20;

interface SetDetailsProps {
  exercise: Exercise;
  values: SetValues;
  isUpcoming: boolean;
  /** The exercise's sets in its latest session. */
  lastSets: readonly SetValues[] | undefined;
  onShowInstructions: () => void;
}

export function SetDetails({
  exercise,
  values,
  isUpcoming,
  lastSets,
  onShowInstructions,
}: SetDetailsProps): ReactElement {
  const units = useSettings();
  const title = isUpcoming ? `Next: ${exercise.name}` : exercise.name;
  const isTitleSmall =
    useIsWindowShort() || title.length > MAX_LARGE_TITLE_LENGTH;
  return (
    <View style={styles.details}>
      <Touchable
        aria-label={`${title}, instructions`}
        onPress={onShowInstructions}
        style={styles.titleButton}
      >
        <AppText
          variant={isTitleSmall ? 'section' : 'title'}
          isCentered
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </AppText>
        <Icon name="information-outline" color={colors.secondaryText} />
      </Touchable>
      <View style={styles.targets}>
        {summarizeSets([values], units).map(({ metric, ...quantity }) => (
          <Figure
            key={metric}
            {...quantity}
            color={metricColors[metric].color}
          />
        ))}
        {exercise.isPerSide && (
          <Caption>
            {values.timeSec === null ? 'each side' : 'switch sides halfway'}
          </Caption>
        )}
      </View>
      {lastSets && (
        <Caption isCentered>Last time {formatSets(lastSets, units)}</Caption>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { alignItems: 'center' },
  titleButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
  },
  title: { flexShrink: 1 },
  targets: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: spacing.md,
    marginTop: -spacing.xs,
  },
});
