import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  colors,
  radii,
  sizes,
  spacing,
  type ColorPair,
} from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  icon?: IconName;
  colorPair?: ColorPair;
  /** As large as a chip. */
  isLarge?: boolean;
}

const NEUTRAL_COLORS = { color: colors.text, tint: colors.field };

/** A label in a pill that cannot be pressed. */
export function Badge({
  label,
  icon,
  colorPair: { color, tint } = NEUTRAL_COLORS,
  isLarge = false,
}: BadgeProps): ReactElement {
  return (
    <View
      style={[styles.badge, isLarge && styles.large, { backgroundColor: tint }]}
    >
      {icon && <Icon name={icon} size={sizes.iconSmall} color={color} />}
      <AppText variant={isLarge ? 'label' : 'captionStrong'} color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  large: { minHeight: sizes.chip },
});
