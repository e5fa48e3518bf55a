import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { accent, colors, radii, spacing } from '../constants/theme';

interface ProgressBarProps {
  label: string;
  /** An integer from 0 to 100. */
  percent: number;
}

export function ProgressBar({
  label,
  percent,
}: ProgressBarProps): ReactElement {
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.pill, backgroundColor: colors.control },
  fill: {
    height: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: accent.color,
  },
});
