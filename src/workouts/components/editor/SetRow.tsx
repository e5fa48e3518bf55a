import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Caption } from '../../../components/Caption';
import { FieldRow } from '../../../components/fields/FieldRow';
import { colors, spacing, textStyles } from '../../../constants/theme';
import { MetricField } from '../../../exercises/components/MetricField';
import type { SetTarget } from '../../../exercises/models/metrics';
import type { SetColumn } from '../../hooks/useSetColumns';
import { getCommonValue } from '../../utils/setEdits';

export const SET_NUMBER_WIDTH = spacing.xxl;

interface SetRowProps {
  /** The index of the set to edit, or null to edit all sets at once. */
  setIndex: number | null;
  sets: Partial<SetTarget>[];
  columns: SetColumn[];
  /** Starts each field's label, where a screen shows several tables. */
  labelPrefix?: string;
  trailing?: ReactNode;
  onChange: (setIndex: number | null, changes: Partial<SetTarget>) => void;
}

export function SetRow({
  setIndex,
  sets,
  columns,
  labelPrefix = '',
  trailing,
  onChange,
}: SetRowProps): ReactElement {
  const isAllSets = setIndex === null;
  const editedSets = isAllSets ? sets : [sets[setIndex]];
  const rowName = isAllSets ? 'All sets' : `Set ${setIndex + 1}`;
  return (
    <FieldRow>
      <Caption variant="captionStrong" isCentered style={styles.setNumber}>
        {isAllSets ? 'All' : setIndex + 1}
      </Caption>
      {columns.map(({ metric, field, unit }) => (
        <View key={metric} style={styles.cell}>
          <MetricField
            label={`${labelPrefix}${rowName} ${metric}`}
            metric={metric}
            unit={unit}
            value={getCommonValue(editedSets, field)}
            onChange={value => onChange(setIndex, { [field]: value })}
            style={[styles.input, isAllSets && styles.allSetsInput]}
          />
        </View>
      ))}
      {trailing}
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  setNumber: { width: SET_NUMBER_WIDTH },
  cell: { flex: 1 },
  input: { fontSize: textStyles.label.fontSize, paddingHorizontal: 0 },
  allSetsInput: { backgroundColor: colors.background },
});
