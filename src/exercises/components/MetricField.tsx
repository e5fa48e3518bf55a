import type { ReactElement } from 'react';
import { Platform, type KeyboardTypeOptions } from 'react-native';
import {
  NumberField,
  type NumberFieldProps,
} from '../../components/fields/NumberField';
import { metricColors } from '../../constants/theme';
import {
  formatMetricInput,
  parseMetricInput,
  type InputMetric,
  type InputUnit,
} from '../utils/metricInput';

/** No number pad has a colon. These keyboards show it along with the digits. */
const CLOCK_KEYBOARD =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'visible-password';

const KEYBOARD_TYPES: Record<InputMetric, KeyboardTypeOptions> = {
  reps: 'number-pad',
  weight: 'decimal-pad',
  distance: 'decimal-pad',
  time: CLOCK_KEYBOARD,
  rest: CLOCK_KEYBOARD,
};

interface MetricFieldProps extends Omit<
  NumberFieldProps,
  'formatValue' | 'parseText'
> {
  metric: InputMetric;
  /** The unit of the text. `value` is always in reps, s, kg or km. */
  unit: InputUnit;
}

export function MetricField({
  metric,
  unit,
  style,
  ...fieldProps
}: MetricFieldProps): ReactElement {
  return (
    <NumberField
      key={unit}
      keyboardType={KEYBOARD_TYPES[metric]}
      formatValue={value => formatMetricInput(value, unit)}
      parseText={text => parseMetricInput(text, metric, unit)}
      style={[{ color: metricColors[metric].color }, style]}
      {...fieldProps}
    />
  );
}
