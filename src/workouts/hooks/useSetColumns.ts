import { useState } from 'react';
import type { Exercise } from '../../exercises/models/exercise';
import {
  FIELD_BY_METRIC,
  METRICS,
  type Metric,
  type SetTarget,
  type SetValues,
} from '../../exercises/models/metrics';
import {
  selectInputUnit,
  type InputMetric,
  type InputUnit,
} from '../../exercises/utils/metricInput';
import { useSettings } from '../../settings/hooks/useSettings';
import { SHORT_DISTANCE_UNITS } from '../../settings/utils/units';
import { listUsedMetrics } from '../utils/setEdits';

export interface SetColumn {
  metric: InputMetric;
  field: keyof SetTarget;
  unit: InputUnit;
}

interface SetColumns {
  columns: SetColumn[];
  hiddenMetrics: Metric[];
  showMetric: (metric: Metric) => void;
  toggleDistanceUnit: () => void;
}

const REST_COLUMN: SetColumn = { metric: 'rest', field: 'restSec', unit: 's' };

/** The columns and their units stay fixed while the user types. */
export function useSetColumns(
  exercise: Exercise,
  sets: SetValues[],
  hasRestColumn: boolean,
): SetColumns {
  const units = useSettings();
  const [shownMetrics, setShownMetrics] = useState([
    ...exercise.targetMetrics,
    ...listUsedMetrics(sets),
  ]);
  const [distanceUnit, setDistanceUnit] = useState(
    selectInputUnit('distance', sets[0].distance, units),
  );

  const metricColumns = METRICS.filter(metric =>
    shownMetrics.includes(metric),
  ).map(metric => ({
    metric,
    field: FIELD_BY_METRIC[metric],
    unit:
      metric === 'distance'
        ? distanceUnit
        : selectInputUnit(metric, null, units),
  }));

  const longUnit = units.distanceUnit;
  return {
    columns: hasRestColumn ? [...metricColumns, REST_COLUMN] : metricColumns,
    hiddenMetrics: METRICS.filter(metric => !shownMetrics.includes(metric)),
    showMetric: metric => setShownMetrics([...shownMetrics, metric]),
    toggleDistanceUnit: () =>
      setDistanceUnit(
        distanceUnit === longUnit ? SHORT_DISTANCE_UNITS[longUnit] : longUnit,
      ),
  };
}
