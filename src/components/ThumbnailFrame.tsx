import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, sizes } from '../constants/theme';

/** The rounded square around a small, decorative picture. */
export function ThumbnailFrame({
  size = sizes.thumbnail,
  style,
  children,
}: Pick<ViewProps, 'style' | 'children'> & { size?: number }): ReactElement {
  return (
    <View
      aria-hidden
      style={[styles.frame, { width: size, height: size }, style]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderRadius: radii.field,
    backgroundColor: colors.separator,
  },
});
