import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../../constants/theme';

/** The rounded surface at the bottom of a modal, above the keyboard. */
export function SheetFrame({
  isFullHeight = false,
  children,
}: PropsWithChildren<{ isFullHeight?: boolean }>): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.container, { paddingTop: insets.top }]}
    >
      <View style={[styles.surface, isFullHeight && styles.fullHeight]}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  surface: {
    flexShrink: 1,
    // Moves the side borders off the screen, leaving the top edge and corners.
    marginHorizontal: -1,
    paddingTop: spacing.xs,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.control,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.background,
  },
  fullHeight: { flex: 1 },
});
