import type { UnitSettings } from '../../settings/models/settings';
import {
  selectDistanceUnit,
  toDisplayValue,
  type MeasurementUnit,
} from '../../settings/utils/units';
import { toDurationQuantity } from '../../utils/formatDuration';
import { formatCount, formatNumber } from '../../utils/formatNumber';
import {
  joinQuantity,
  type Quantity,
  toCountQuantity,
} from '../../utils/quantity';
import {
  FIELD_BY_METRIC,
  METRICS,
  type Metric,
  type SetValues,
} from '../models/metrics';

export interface MetricQuantity extends Quantity {
  metric: Metric;
}

function toUnitQuantity(storedValue: number, unit: MeasurementUnit): Quantity {
  const value = toDisplayValue(storedValue, unit);
  const isRounded = (unit === 'm' || unit === 'yd') && value >= 100;
  return { value: formatNumber(isRounded ? Math.round(value) : value), unit };
}

/** Converts a stored value (reps, s, kg or km) for display. */
export function toMetricQuantity(
  metric: Metric,
  storedValue: number,
  units: UnitSettings,
): Quantity {
  switch (metric) {
    case 'reps':
      return toCountQuantity(storedValue, 'rep');
    case 'time':
      return toDurationQuantity(storedValue);
    case 'weight':
      return toUnitQuantity(storedValue, units.weightUnit);
    case 'distance':
      return toUnitQuantity(
        storedValue,
        selectDistanceUnit(storedValue, units.distanceUnit),
      );
  }
}

function toRangeQuantity(lowest: Quantity, highest: Quantity): Quantity {
  if (joinQuantity(lowest) === joinQuantity(highest)) {
    return highest;
  }
  const hasSameUnit = [lowest.unit, `${lowest.unit}s`].includes(highest.unit);
  const start = hasSameUnit ? lowest.value : joinQuantity(lowest);
  return { value: `${start}–${highest.value}`, unit: highest.unit };
}

/** One quantity per metric that `sets` use, as a range where the sets differ. */
export function summarizeSets(
  sets: readonly SetValues[],
  units: UnitSettings,
): MetricQuantity[] {
  return METRICS.flatMap(metric => {
    const values = sets.flatMap(set => set[FIELD_BY_METRIC[metric]] ?? []);
    if (values.length === 0) {
      return [];
    }
    const lowest = toMetricQuantity(metric, Math.min(...values), units);
    const highest = toMetricQuantity(metric, Math.max(...values), units);
    return { metric, ...toRangeQuantity(lowest, highest) };
  });
}

/** "3 × 6–10 reps, 60 kg"; a single set has no count. */
export function formatSets(
  sets: readonly SetValues[],
  units: UnitSettings,
): string {
  const summary = summarizeSets(sets, units).map(joinQuantity).join(', ');
  if (summary === '') {
    return formatCount(sets.length, 'set');
  }
  return sets.length > 1 ? `${sets.length} × ${summary}` : summary;
}
