import {
  MAX_DISTANCE_KM,
  MAX_REPS,
  MAX_REST_SEC,
  MAX_TIME_SEC,
  MAX_WEIGHT_KG,
} from '../../constants/limits';
import type { UnitSettings } from '../../settings/models/settings';
import {
  selectDistanceUnit,
  toDisplayValue,
  toStoredValue,
  type MeasurementUnit,
} from '../../settings/utils/units';
import { formatClock } from '../../utils/formatDuration';
import { formatNumber } from '../../utils/formatNumber';
import {
  parseDecimal,
  parseDuration,
  parseInteger,
  type ParseResult,
} from '../../utils/parseNumber';
import type { Metric } from '../models/metrics';

export type InputMetric = Metric | 'rest';
export type InputUnit = MeasurementUnit | 'reps' | 's';

const MAX_STORED_VALUES: Record<InputMetric, number> = {
  reps: MAX_REPS,
  weight: MAX_WEIGHT_KG,
  time: MAX_TIME_SEC,
  distance: MAX_DISTANCE_KM,
  rest: MAX_REST_SEC,
};

/** `storedValue` decides between the short and the long distance unit. */
export function selectInputUnit(
  metric: InputMetric,
  storedValue: number | null,
  units: UnitSettings,
): InputUnit {
  switch (metric) {
    case 'reps':
      return 'reps';
    case 'time':
    case 'rest':
      return 's';
    case 'weight':
      return units.weightUnit;
    case 'distance':
      return selectDistanceUnit(storedValue ?? 0, units.distanceUnit);
  }
}

/** Has no thousands separator, so that `parseMetricInput` accepts the result. */
export function formatMetricInput(
  storedValue: number | null,
  unit: InputUnit,
): string {
  if (storedValue === null) {
    return '';
  }
  if (unit === 'reps') {
    return String(storedValue);
  }
  if (unit === 's') {
    return formatClock(storedValue);
  }
  return String(Number(toDisplayValue(storedValue, unit).toFixed(2)));
}

function parseStoredValue(text: string, unit: InputUnit): ParseResult {
  if (unit === 'reps') {
    return parseInteger(text);
  }
  if (unit === 's') {
    return parseDuration(text);
  }
  const result = parseDecimal(text);
  return 'error' in result || result.value === null
    ? result
    : { value: toStoredValue(result.value, unit) };
}

function formatLimit(metric: InputMetric, unit: InputUnit): string {
  const limit = MAX_STORED_VALUES[metric];
  if (metric === 'time') {
    return `${limit / 3600} hours`;
  }
  const isConverted = unit !== 'reps' && unit !== 's';
  return `${formatNumber(isConverted ? toDisplayValue(limit, unit) : limit)} ${unit}`;
}

/**
 * Parses text typed in `unit` to a stored value within the metric's limit.
 * Blank text is null, but a blank rest is 0.
 */
export function parseMetricInput(
  text: string,
  metric: InputMetric,
  unit: InputUnit,
): ParseResult {
  const result = parseStoredValue(text, unit);
  if ('error' in result) {
    return result;
  }
  const valueOrZero = result.value ?? 0;
  if (valueOrZero > MAX_STORED_VALUES[metric]) {
    return { error: `The limit is ${formatLimit(metric, unit)}` };
  }
  return metric === 'rest' ? { value: valueOrZero } : result;
}
