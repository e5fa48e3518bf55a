import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { accent, colors, radii, sizes, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label?: string;
  /** Defaults to `label`. Required for a chip that has only an icon. */
  accessibleName?: string;
  icon?: IconName;
  trailingIcon?: IconName;
  isSelected?: boolean;
  role?: 'checkbox' | 'radio' | 'button';
  onPress: () => unknown;
}

export function Chip({
  label,
  accessibleName = label,
  icon,
  trailingIcon,
  isSelected = false,
  role = 'checkbox',
  onPress,
}: ChipProps): ReactElement {
  const color = isSelected ? colors.onColor : colors.text;
  return (
    <Touchable
      role={role}
      aria-label={accessibleName}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon name={icon} size={sizes.iconSmall} color={color} />}
        {label !== undefined && (
          <AppText variant="label" color={color} numberOfLines={1}>
            {label}
          </AppText>
        )}
        {trailingIcon && (
          <Icon name={trailingIcon} size={sizes.iconSmall} color={color} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.chip,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.field,
  },
  selectedChip: { backgroundColor: accent.color },
});
