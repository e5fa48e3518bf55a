import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { opacities } from '../constants/theme';
import { useGuardedAction } from '../hooks/useGuardedAction';

interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style'> {
  /** If it returns a promise, presses are ignored until that settles. */
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: press feedback, double-tap guard, error toast. */
export function Touchable({
  onPress,
  style,
  role = 'button',
  ...pressableProps
}: TouchableProps): ReactElement {
  const handlePress = useGuardedAction(onPress);
  return (
    <Pressable
      role={role}
      onPress={handlePress}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
