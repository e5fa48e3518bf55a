import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Caption } from '../../../components/Caption';
import { Separator } from '../../../components/Separator';
import { spacing } from '../../../constants/theme';
import { PLOT_HEIGHT, PLOT_INSET, PLOT_TOP } from './plotFrame';

const ROW_HEIGHT = spacing.xxl;

interface ValueGridProps {
  /** From the bottom to the top. */
  labels: string[];
  plotWidth: number;
}

/** A horizontal rule behind the plot for each label of the value axis. */
export function ValueGrid({ labels, plotWidth }: ValueGridProps): ReactElement {
  return (
    <View style={styles.grid}>
      {labels.map(label => (
        <View key={label} style={styles.row}>
          <View style={{ width: plotWidth + 2 * PLOT_INSET }}>
            <Separator />
          </View>
          <Caption numberOfLines={1}>{label}</Caption>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    position: 'absolute',
    top: PLOT_TOP - ROW_HEIGHT / 2,
    left: 0,
    // A long label extends into the card's padding.
    right: -spacing.lg,
    height: PLOT_HEIGHT + ROW_HEIGHT,
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: ROW_HEIGHT,
  },
});
