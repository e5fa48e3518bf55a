import type { ReactElement } from 'react';
import { Figure, type FigureProps } from '../../components/Figure';
import { metricColors } from '../../constants/theme';
import type { Metric } from '../../exercises/models/metrics';
import { toMetricQuantity } from '../../exercises/utils/metricFormat';
import { useSettings } from '../../settings/hooks/useSettings';

interface MetricFigureProps extends Partial<
  Pick<FigureProps, 'color' | 'size'>
> {
  metric: Metric;
  /** In reps, kg, s or km. */
  storedValue: number;
}

/** A result in the user's units, by default in its metric's colour. */
export function MetricFigure({
  metric,
  storedValue,
  color = metricColors[metric].color,
  size,
}: MetricFigureProps): ReactElement {
  const quantity = toMetricQuantity(metric, storedValue, useSettings());
  return <Figure {...quantity} color={color} size={size} />;
}
