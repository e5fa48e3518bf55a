import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Caption } from '../../components/Caption';
import { Figure } from '../../components/Figure';
import { metricColors, sizes, spacing } from '../../constants/theme';
import { summarizeSets } from '../../exercises/utils/metricFormat';
import { useSettings } from '../../settings/hooks/useSettings';
import { joinQuantity } from '../../utils/quantity';
import type { SetLog } from '../models/session';

const MIN_COLUMN_WIDTH = 64;

interface SetLogRowProps {
  set: SetLog;
  isRecord: boolean;
}

export function SetLogRow({ set, isRecord }: SetLogRowProps): ReactElement {
  const quantities = summarizeSets([set], useSettings());
  const setNumber = set.setIndex + 1;
  const result = quantities.map(joinQuantity).join(', ') || 'Done';
  return (
    <View
      accessible
      role="group"
      aria-label={`Set ${setNumber}: ${result}${isRecord ? ', personal record' : ''}`}
      style={styles.row}
    >
      <Caption variant="label" isCentered style={styles.setNumber}>
        {setNumber}
      </Caption>
      <View style={styles.values}>
        {quantities.length === 0 && (
          <Caption variant="callout">{result}</Caption>
        )}
        {quantities.map(({ metric, ...quantity }) => (
          <View key={metric} style={styles.column}>
            <Figure {...quantity} color={metricColors[metric].color} />
          </View>
        ))}
      </View>
      {isRecord && (
        <Badge label="PR" icon="trophy" colorPair={metricColors.record} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  setNumber: { width: sizes.thumbnail },
  values: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
  },
  column: { minWidth: MIN_COLUMN_WIDTH },
});
