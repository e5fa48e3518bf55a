import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, spacing } from '../constants/theme';

export function LoadingState(): ReactElement {
  return (
    <ActivityIndicator
      aria-label="Loading"
      color={colors.secondaryText}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { flexGrow: 1, padding: spacing.xxl },
});
