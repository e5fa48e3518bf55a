import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, spacing } from '../constants/theme';

interface CardProps extends ViewProps {
  tint?: string;
}

export function Card({
  tint = colors.card,
  style,
  ...viewProps
}: CardProps): ReactElement {
  return (
    <View
      style={[styles.card, { backgroundColor: tint }, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, padding: spacing.lg, gap: spacing.md },
});
