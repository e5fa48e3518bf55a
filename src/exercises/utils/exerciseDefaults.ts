import type { ExerciseType } from '../models/categories';
import type { Exercise } from '../models/exercise';
import {
  FIELD_BY_METRIC,
  type Metric,
  type SetTarget,
  type SetValues,
} from '../models/metrics';

type TypeDefaults = Pick<
  Exercise,
  'targetMetrics' | 'generatorStyles' | 'isHighImpact'
> & { restSec: number };

export const DEFAULTS_BY_TYPE: Record<ExerciseType, TypeDefaults> = {
  strength: {
    targetMetrics: ['reps', 'weight'],
    generatorStyles: ['weightTraining', 'circuitTraining', 'crossFit'],
    isHighImpact: false,
    restSec: 60,
  },
  cardio: {
    targetMetrics: ['time'],
    generatorStyles: ['hiit', 'tabata', 'circuitTraining', 'crossFit'],
    isHighImpact: false,
    restSec: 30,
  },
  stretch: {
    targetMetrics: ['time'],
    generatorStyles: ['stretchYoga'],
    isHighImpact: false,
    restSec: 10,
  },
  mobility: {
    targetMetrics: ['reps'],
    generatorStyles: ['stretchYoga'],
    isHighImpact: false,
    restSec: 15,
  },
  plyometric: {
    targetMetrics: ['reps'],
    generatorStyles: ['hiit', 'tabata', 'circuitTraining', 'crossFit'],
    isHighImpact: true,
    restSec: 60,
  },
};

const NO_VALUES: SetValues = {
  reps: null,
  distance: null,
  timeSec: null,
  weight: null,
};

const STANDARD_VALUES: SetValues = {
  reps: 10,
  distance: 0.1,
  timeSec: 30,
  weight: null,
};

/**
 * Keeps the values of the tracked metrics. If none is left, the first tracked
 * metric gets its standard value.
 */
export function fitDefaultTarget(
  target: Partial<SetValues> & { restSec: number },
  targetMetrics: readonly Metric[],
): SetTarget {
  const fields = targetMetrics.map(metric => FIELD_BY_METRIC[metric]);
  const keptFields = fields.filter(field => target[field]);
  const entries =
    keptFields.length > 0
      ? keptFields.map(field => [field, target[field]])
      : fields.slice(0, 1).map(field => [field, STANDARD_VALUES[field]]);
  return {
    ...NO_VALUES,
    ...Object.fromEntries(entries),
    restSec: target.restSec,
  };
}
