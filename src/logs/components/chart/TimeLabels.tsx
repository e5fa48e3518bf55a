import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Caption } from '../../../components/Caption';
import { spacing, textStyles } from '../../../constants/theme';
import type { TimeLabel } from '../../models/chart';
import { PLOT_INSET } from './plotFrame';

const LABEL_BOX_WIDTH = 180;
/** A label this close to an end of the plot is aligned with that end. */
const EDGE_FRACTION = 0.03;

interface TimeLabelsProps {
  labels: TimeLabel[];
  plotWidth: number;
}

export function TimeLabels({
  labels,
  plotWidth,
}: TimeLabelsProps): ReactElement {
  return (
    <View style={[styles.row, { width: plotWidth + 2 * PLOT_INSET }]}>
      {labels.map(({ text, x }) => (
        <Caption
          key={x}
          isCentered
          style={[
            styles.label,
            { left: PLOT_INSET + x * plotWidth - LABEL_BOX_WIDTH / 2 },
            x < EDGE_FRACTION && styles.first,
            x > 1 - EDGE_FRACTION && styles.last,
          ]}
        >
          {text}
        </Caption>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: textStyles.caption.lineHeight + spacing.xs },
  label: { position: 'absolute', width: LABEL_BOX_WIDTH },
  first: { left: 0, textAlign: 'left' },
  last: { left: 'auto', right: 0, textAlign: 'right' },
});
