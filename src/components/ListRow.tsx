import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Caption } from './Caption';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  titleColor?: string;
  /** The default is `label` if the row has `leading` and `subtitle`. */
  titleVariant?: 'body' | 'label';
  subtitle?: ReactNode;
  /** Secondary text at the end of the row. */
  value?: string;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row; null removes it. */
  trailing?: ReactNode;
  onPress?: () => unknown;
  role?: 'button' | 'link' | 'checkbox' | 'radio' | 'switch';
  isChecked?: boolean;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  value,
  leading,
  titleVariant = leading && subtitle ? 'label' : 'body',
  onPress,
  trailing = onPress && (
    <Icon name="chevron-right" color={colors.secondaryText} />
  ),
  role,
  isChecked,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant={titleVariant} color={titleColor} numberOfLines={2}>
          {title}
        </AppText>
        {Boolean(subtitle) && <Caption>{subtitle}</Caption>}
      </View>
      {value !== undefined && (
        <Caption variant="callout" numberOfLines={1} style={styles.valueText}>
          {value}
        </Caption>
      )}
      {trailing}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingVertical: spacing.sm + spacing.xxs,
  },
  text: { flex: 1 },
  valueText: { maxWidth: '45%' },
});
