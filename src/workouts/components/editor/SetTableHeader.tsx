import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Caption } from '../../../components/Caption';
import { FieldRow } from '../../../components/fields/FieldRow';
import type { InputMetric } from '../../../exercises/utils/metricInput';
import type { SetColumn } from '../../hooks/useSetColumns';
import { SET_NUMBER_WIDTH } from './SetRow';

/** Any other column is titled by its unit. */
const COLUMN_TITLES: Partial<Record<InputMetric, string>> = {
  reps: 'Reps',
  time: 'Time',
  rest: 'Rest',
};

interface SetTableHeaderProps {
  columns: SetColumn[];
  onToggleDistanceUnit: () => void;
}

export function SetTableHeader({
  columns,
  onToggleDistanceUnit,
}: SetTableHeaderProps): ReactElement {
  return (
    <FieldRow>
      <Caption isCentered style={{ width: SET_NUMBER_WIDTH }}>
        Set
      </Caption>
      {columns.map(({ metric, unit }) => (
        <View key={metric} style={styles.cell}>
          {metric === 'distance' ? (
            <Button
              variant="plain"
              isCompact
              icon="swap-horizontal"
              label={unit}
              accessibleName={`Distance unit: ${unit}`}
              onPress={onToggleDistanceUnit}
              style={styles.unitButton}
            />
          ) : (
            <Caption isCentered>{COLUMN_TITLES[metric] ?? unit}</Caption>
          )}
        </View>
      ))}
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1 },
  unitButton: { paddingHorizontal: 0, gap: 0 },
});
