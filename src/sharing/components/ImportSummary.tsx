import type { ReactElement } from 'react';
import { Caption } from '../../components/Caption';
import { Notice } from '../../components/Notice';
import { formatCount, pluralizeNoun } from '../../utils/formatNumber';
import type { ImportPlan } from '../models/importPlan';
import { PayloadCard } from './PayloadCard';

export function ImportSummary({
  plan: { payload, exerciseImports },
}: {
  plan: ImportPlan;
}): ReactElement {
  const newCount = exerciseImports.filter(({ match }) => !match).length;
  const failedPhotoNames = exerciseImports
    .filter(
      ({ sharedExercise, photoBytes }) =>
        sharedExercise.photoUrl && !photoBytes,
    )
    .map(({ sharedExercise }) => sharedExercise.name);
  return (
    <>
      <PayloadCard payload={payload}>
        {newCount > 0 && (
          <Caption variant="callout">
            Adds {formatCount(newCount, 'new exercise')} to your library, left
            out of generated workouts at first.
          </Caption>
        )}
      </PayloadCard>
      {failedPhotoNames.length > 0 && (
        <Notice
          severity="warning"
          message={`Couldn’t download the ${pluralizeNoun(failedPhotoNames.length, 'photo')} of ${failedPhotoNames.join(', ')}. You can still save the workout.`}
        />
      )}
    </>
  );
}
