import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';

/** Lays its children out side by side, with equal widths. */
export function EqualColumns({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child => child && <View style={styles.column}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1, minWidth: 0 },
});
