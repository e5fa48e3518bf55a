import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';

/** Holds the main buttons below scrolling content, which fades out above it. */
export function Footer({
  bottomInset,
  children,
}: PropsWithChildren<{ bottomInset: number }>): ReactElement {
  return (
    <View
      style={[
        styles.footer,
        { paddingBottom: Math.max(bottomInset, spacing.md) },
      ]}
    >
      <LinearGradient
        colors={[colors.transparent, colors.background]}
        style={styles.fade}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.screenMargin,
  },
  fade: {
    position: 'absolute',
    top: -spacing.lg,
    left: 0,
    right: 0,
    height: spacing.lg,
    pointerEvents: 'none',
  },
});
