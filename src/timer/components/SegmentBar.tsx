import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { accent, colors, radii, spacing } from '../../constants/theme';
import type { Player } from '../models/player';
import { countSets } from '../utils/stepQueries';

const MAX_SEGMENT_COUNT = 24;

/** One segment per set. In a long workout, each stands for several sets. */
export function SegmentBar({ player }: { player: Player }): ReactElement {
  const setCount = countSets(player.steps);
  const passedSetCount = countSets(player.steps.slice(0, player.stepIndex));
  const segmentCount = Math.min(setCount, MAX_SEGMENT_COUNT);
  const filledCount = Math.floor((passedSetCount * segmentCount) / setCount);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Workout progress"
      aria-valuemin={0}
      aria-valuemax={setCount}
      aria-valuenow={passedSetCount}
      style={styles.bar}
    >
      {Array.from({ length: segmentCount }, (_, index) => (
        <View
          key={index}
          style={[styles.segment, index < filledCount && styles.filled]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: spacing.xxs,
    marginHorizontal: spacing.screenMargin,
  },
  segment: {
    flex: 1,
    height: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
  filled: { backgroundColor: accent.color },
});
