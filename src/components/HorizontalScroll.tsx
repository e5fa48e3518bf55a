import type { ReactElement, Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { spacing } from '../constants/theme';

/** A row inside the screen margins that scrolls to the screen's edges. */
export function HorizontalScroll(
  props: ScrollViewProps & { ref?: Ref<ScrollView> },
): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.screenMargin },
  content: { gap: spacing.sm, paddingHorizontal: spacing.screenMargin },
});
