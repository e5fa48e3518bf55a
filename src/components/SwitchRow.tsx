import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { accent, colors, radii, spacing } from '../constants/theme';
import { ListRow, type ListRowProps } from './ListRow';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const SLIDE_DURATION_MS = 150;

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'leading'
> {
  isOn: boolean;
  onChange: (isOn: boolean) => unknown;
}

/** The whole row is the control; the switch only shows its state. */
export function SwitchRow({
  isOn,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const slideStyle = useAnimatedStyle(() => {
    const offset = isOn ? THUMB_TRAVEL : 0;
    const translateX = withTiming(offset, { duration: SLIDE_DURATION_MS });
    return { transform: [{ translateX }] };
  });
  return (
    <ListRow
      {...rowProps}
      role="switch"
      isChecked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.activeTrack]}>
          <Animated.View
            style={[styles.thumb, isOn && styles.activeThumb, slideStyle]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {
    padding: spacing.xxs,
    paddingRight: spacing.xxs + THUMB_TRAVEL,
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
  activeTrack: { backgroundColor: accent.color },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
  activeThumb: { backgroundColor: colors.onColor },
});
