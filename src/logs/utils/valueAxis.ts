import type { Metric } from '../../exercises/models/metrics';
import {
  selectInputUnit,
  type InputUnit,
} from '../../exercises/utils/metricInput';
import type { UnitSettings } from '../../settings/models/settings';
import { toDisplayValue } from '../../settings/utils/units';
import { formatClock } from '../../utils/formatDuration';
import { formatNumber } from '../../utils/formatNumber';

/** Rounding both ends outwards can add one more section. */
const TARGET_SECTION_COUNT = 3;
/** Of the highest value. Keeps a small fluctuation from filling the plot. */
const MIN_SPAN_FRACTION = 0.1;

const INTEGER_STEPS = [1, 10, 100, 1000].flatMap(power => [
  power,
  2 * power,
  5 * power,
]);
const DECIMAL_STEPS = [0.1, 0.2, 0.5, ...INTEGER_STEPS];
const TIME_STEPS_SEC = [
  5, 10, 15, 30, 60, 120, 300, 600, 1800, 3600, 7200, 28_800,
];

const STEPS_BY_UNIT: Partial<Record<InputUnit, number[]>> = {
  km: DECIMAL_STEPS,
  mi: DECIMAL_STEPS,
  s: TIME_STEPS_SEC,
};

export interface ValueAxis {
  /** Evenly spaced, from the bottom to the top. */
  labels: string[];
  /** Maps a stored value to 0 at the bottom and 1 at the top. */
  getPosition: (storedValue: number) => number;
}

/** Rounds as the displayed text does, so that 135 lb lies on the 135 line. */
function toAxisValue(storedValue: number, unit: InputUnit): number {
  return unit === 'reps' || unit === 's'
    ? storedValue
    : Number(toDisplayValue(storedValue, unit).toFixed(2));
}

/** An axis with round labels in the user's units that spans `storedValues`. */
export function createValueAxis(
  metric: Metric,
  storedValues: readonly number[],
  units: UnitSettings,
): ValueAxis {
  const unit = selectInputUnit(metric, Math.max(...storedValues), units);
  const lowest = toAxisValue(Math.min(...storedValues), unit);
  const highest = toAxisValue(Math.max(...storedValues), unit);
  const minSpan = highest === 0 ? 1 : highest * MIN_SPAN_FRACTION;
  const margin = Math.max(0, minSpan - (highest - lowest)) / 2;
  const steps = STEPS_BY_UNIT[unit] ?? INTEGER_STEPS;
  const minStep = (highest - lowest + 2 * margin) / TARGET_SECTION_COUNT;
  const step = steps.find(candidate => candidate >= minStep) ?? minStep;
  const firstIndex = Math.max(0, Math.floor((lowest - margin) / step));
  const sectionCount = Math.ceil((highest + margin) / step) - firstIndex;
  const formatLabel = unit === 's' ? formatClock : formatNumber;
  return {
    labels: Array.from({ length: sectionCount + 1 }, (_, index) =>
      formatLabel((firstIndex + index) * step),
    ),
    getPosition: storedValue =>
      (toAxisValue(storedValue, unit) / step - firstIndex) / sectionCount,
  };
}
