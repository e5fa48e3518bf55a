import type { UnitSettings } from '../../settings/models/settings';
import { joinQuantity, type Quantity } from '../../utils/formatDuration';
import { pluralizeNoun } from '../../utils/formatNumber';
import type { Metric, SetValues } from '../models/metrics';
import { summarizeSets } from './metricFormat';

/** The metric that says most about progress comes first. */
const METRICS_BY_PRIORITY: Metric[] = ['weight', 'distance', 'reps', 'time'];

export function selectMainBest<Best extends { metric: Metric }>(
  bests: readonly Best[],
): Best | undefined {
  return METRICS_BY_PRIORITY.flatMap(metric =>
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
    const quantity = {
      value: String(sets.length),
      unit: pluralizeNoun(sets.length, 'set'),
    };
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
