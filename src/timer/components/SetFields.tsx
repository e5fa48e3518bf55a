import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldRow } from '../../components/fields/FieldRow';
import { MetricField } from '../../exercises/components/MetricField';
import type { Exercise } from '../../exercises/models/exercise';
import { METRIC_LABELS } from '../../exercises/models/metrics';
import { selectInputUnit } from '../../exercises/utils/metricInput';
import { useSettings } from '../../settings/hooks/useSettings';
import { useSessionActions } from '../hooks/useSessionStore';
import type { SetStep } from '../models/player';

const CORRECTABLE_METRICS = ['reps', 'distance', 'weight'] as const;

interface SetFieldsProps {
  set: SetStep;
  exercise: Exercise;
  onFocus: () => void;
  onBlur: () => void;
}

/** Renders nothing for a set that has only a time. */
export function SetFields({
  set,
  exercise,
  ...focusHandlers
}: SetFieldsProps): ReactElement | null {
  const units = useSettings();
  const { dispatchAction } = useSessionActions();
  const metrics = CORRECTABLE_METRICS.filter(
    metric =>
      set.target[metric] !== null || exercise.targetMetrics.includes(metric),
  );
  if (metrics.length === 0) {
    return null;
  }
  return (
    <FieldRow>
      {metrics.map(metric => {
        const unit = selectInputUnit(metric, set.target[metric], units);
        const unitSuffix = metric === 'reps' ? '' : ` (${unit})`;
        return (
          <View key={metric} style={styles.column}>
            <MetricField
              label={METRIC_LABELS[metric] + unitSuffix}
              isLabelHidden={false}
              metric={metric}
              unit={unit}
              value={set.values[metric]}
              onChange={value =>
                dispatchAction({
                  type: 'correctSet',
                  setId: set.id,
                  correction: { [metric]: value },
                })
              }
              {...focusHandlers}
            />
          </View>
        );
      })}
    </FieldRow>
  );
}

const styles = StyleSheet.create({ column: { flex: 1, minWidth: 0 } });
