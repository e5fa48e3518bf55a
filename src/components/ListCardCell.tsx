import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../constants/theme';
import { Separator } from './Separator';

interface ListCardCellProps extends PropsWithChildren {
  /** The row's position among the `count` rows of its card. */
  index: number;
  count: number;
}

/** One row of a virtualized list. Consecutive cells look like one ListCard. */
export function ListCardCell({
  index,
  count,
  children,
}: ListCardCellProps): ReactElement {
  return (
    <View
      style={[
        styles.cell,
        index === 0 && styles.first,
        index === count - 1 && styles.last,
      ]}
    >
      {index > 0 && (
        <View style={styles.separator}>
          <Separator />
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    // Cells overlap, because FlashList ignores height changes of 1 pt or less.
    marginBottom: -1,
    paddingBottom: 1,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.card,
  },
  // Lies below the overlap, which a recycled neighbour may paint over.
  separator: {
    position: 'absolute',
    top: 1,
    left: spacing.lg,
    right: spacing.lg,
  },
  first: {
    paddingTop: spacing.xxs,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    paddingBottom: spacing.xxs,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
