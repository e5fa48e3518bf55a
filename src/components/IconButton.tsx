import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { accent, colors, radii, sizes } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  variant?: 'translucent' | 'accent' | 'control' | 'plain';
  /** The diameter. The icon is half as large. */
  size?: number;
  iconColor?: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'translucent',
  size = sizes.touchTarget,
  iconColor = variant === 'accent' ? colors.onColor : colors.text,
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        styles[variant],
        { width: size, height: size },
        style,
      ]}
    >
      <Icon name={icon} size={size / 2} color={iconColor} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  translucent: {
    backgroundColor: colors.translucent,
    borderColor: colors.border,
    borderWidth: 1,
  },
  accent: { backgroundColor: accent.color },
  control: { backgroundColor: colors.control },
  plain: { backgroundColor: colors.transparent },
});
