import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { accent, colors, radii, sizes, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { backgroundColor: accent.color, color: colors.onColor },
  secondary: { backgroundColor: colors.field, color: colors.text },
  tinted: { backgroundColor: accent.tint, color: accent.color },
  destructive: { backgroundColor: colors.field, color: colors.destructive },
  plain: { backgroundColor: colors.transparent, color: accent.color },
};
export type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps {
  label: string;
  /** Defaults to `label`. */
  accessibleName?: string;
  onPress: () => unknown;
  variant?: ButtonVariant;
  icon?: IconName;
  /** 44 pt high, for headers and cards. */
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  accessibleName = label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const { backgroundColor, color } = VARIANTS[variant];
  const minHeight = isCompact ? sizes.touchTarget : sizes.button;
  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, { backgroundColor, minHeight }, style]}
    >
      {isBusy && <ActivityIndicator color={color} />}
      {!isBusy && icon && <Icon name={icon} color={color} />}
      <AppText
        variant={isCompact ? 'label' : 'headline'}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
