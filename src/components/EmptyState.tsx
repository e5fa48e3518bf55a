import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  accent,
  radii,
  sizes,
  spacing,
  type ColorPair,
} from '../constants/theme';
import { AppText } from './AppText';
import { Caption } from './Caption';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message: string;
  colorPair?: ColorPair;
}

/** Fills a screen or list that has nothing to show. `children` are its actions. */
export function EmptyState({
  icon,
  title,
  message,
  colorPair = accent,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={[styles.iconCircle, { backgroundColor: colorPair.tint }]}>
        <Icon name={icon} size={sizes.iconLarge} color={colorPair.color} />
      </View>
      <AppText role="heading" variant="section" isCentered>
        {title}
      </AppText>
      <Caption variant="callout" isCentered>
        {message}
      </Caption>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  iconCircle: {
    padding: spacing.xl,
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
  },
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.md },
});
