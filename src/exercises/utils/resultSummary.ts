import type { UnitSettings } from '../../settings/models/settings';
import {
  joinQuantity,
  type Quantity,
  toCountQuantity,
} from '../../utils/quantity';
import {
  type Metric,
  METRICS_BY_RELEVANCE,
  type SetValues,
} from '../models/metrics';
import { summarizeSets } from './metricFormat';

export function selectMainBest<Best extends { metric: Metric }>(
  bests: readonly Best[],
): Best | undefined {
  return METRICS_BY_RELEVANCE.flatMap(metric =>
    bests.filter(best => best.metric === metric),
  ).at(0);
}

/** Splits "3 × 5 reps, 60 kg" into the figure "3 × 5 reps" and ["60 kg"]. */
export function summarizeResult(
  sets: readonly SetValues[],
  units: UnitSettings,
): { metric: Metric; quantity: Quantity; otherValues: string[] } {
  const quantities = summarizeSets(sets, units);
  if (quantities.length === 0) {
    const quantity = toCountQuantity(sets.length, 'set');
    return { metric: 'reps', quantity, otherValues: [] };
  }
  const [{ metric, value, unit }, ...others] = quantities;
  return {
    metric,
    quantity: {
      value: sets.length > 1 ? `${sets.length} × ${value}` : value,
      unit,
    },
    otherValues: others.map(joinQuantity),
  };
}
