import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { FieldRow } from '../../../components/fields/FieldRow';
import { spacing } from '../../../constants/theme';
import { useSettings } from '../../../settings/hooks/useSettings';
import type { ExerciseFormState } from '../../hooks/useExerciseForm';
import { FIELD_BY_METRIC } from '../../models/metrics';
import { selectInputUnit, type InputMetric } from '../../utils/metricInput';
import { MetricField } from '../MetricField';

interface DefaultTargetRowProps {
  form: ExerciseFormState;
  metric: InputMetric;
}

/** One value of the set that a workout starts with. */
export function DefaultTargetRow({
  form: { draft, updateDraft },
  metric,
}: DefaultTargetRowProps): ReactElement {
  const { defaultTarget } = draft;
  const field = metric === 'rest' ? 'restSec' : FIELD_BY_METRIC[metric];
  const emptyValue = metric === 'rest' ? 0 : null;
  // The unit stays fixed while the user types.
  const [unit] = useState(
    selectInputUnit(metric, defaultTarget[field], useSettings()),
  );
  const label = `Default ${metric}${metric === 'distance' ? ` (${unit})` : ''}`;
  return (
    <View style={styles.row}>
      <FieldRow>
        <AppText style={styles.label}>{label}</AppText>
        <View style={styles.field}>
          <MetricField
            label={label}
            metric={metric}
            unit={unit}
            value={
              defaultTarget[field] === emptyValue ? null : defaultTarget[field]
            }
            onChange={value =>
              updateDraft({
                defaultTarget: {
                  ...defaultTarget,
                  [field]: value ?? emptyValue,
                },
              })
            }
          />
        </View>
      </FieldRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  label: { flex: 1 },
  field: { width: '34%' },
});
