import type { ReactElement } from 'react';
import { Caption } from '../../components/Caption';
import { formatCount } from '../../utils/formatNumber';
import type { ImportPlan } from '../models/importPlan';
import { PayloadCard } from './PayloadCard';

export function ImportSummary({
  plan: { payload, exerciseImports },
}: {
  plan: ImportPlan;
}): ReactElement {
  const newCount = exerciseImports.filter(({ match }) => !match).length;
  return (
    <PayloadCard payload={payload}>
      {newCount > 0 && (
        <Caption variant="callout">
          Adds {formatCount(newCount, 'new exercise')} to your library, left out
          of generated workouts at first.
        </Caption>
      )}
    </PayloadCard>
  );
}
