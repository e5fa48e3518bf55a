import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Caption } from '../../../components/Caption';
import { spacing } from '../../../constants/theme';
import { markerStyles } from './markerStyles';

/** Hidden from screen readers, because each day's label names its markers. */
export function MonthLegend(): ReactElement {
  return (
    <View aria-hidden style={styles.legend}>
      <View style={markerStyles.dot} />
      <Caption>Trained</Caption>
      <View style={[markerStyles.ring, styles.ring]} />
      <Caption>Scheduled</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  ring: { width: spacing.md, height: spacing.md, marginLeft: spacing.md },
});
