import type { ReactElement } from 'react';
import { Caption } from '../../components/Caption';
import { metricColors } from '../../constants/theme';
import { useSettings } from '../../settings/hooks/useSettings';
import { toDurationQuantity } from '../../utils/formatDuration';
import { formatCount } from '../../utils/formatNumber';
import { joinQuantity } from '../../utils/quantity';
import type { SetValues } from '../models/metrics';
import { summarizeSets } from '../utils/metricFormat';

interface SetSummaryProps {
  sets: readonly SetValues[];
  restSec?: number;
}

/** "3 × 10 reps · 50 kg · 60 s rest", with each metric in its colour. */
export function SetSummary({
  sets,
  restSec = 0,
}: SetSummaryProps): ReactElement {
  const quantities = summarizeSets(sets, useSettings());
  return (
    <Caption>
      {quantities.length === 0 && formatCount(sets.length, 'set')}
      {quantities.length > 0 && sets.length > 1 && `${sets.length} × `}
      {quantities.map((quantity, index) => (
        <Caption key={quantity.metric}>
          {index > 0 && ' · '}
          <Caption color={metricColors[quantity.metric].color}>
            {joinQuantity(quantity)}
          </Caption>
        </Caption>
      ))}
      {restSec > 0 && ' · '}
      {restSec > 0 && (
        <Caption color={metricColors.rest.color}>
          {joinQuantity(toDurationQuantity(restSec))} rest
        </Caption>
      )}
    </Caption>
  );
}
