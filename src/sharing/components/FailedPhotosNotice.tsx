import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { pluralizeNoun } from '../../utils/formatNumber';
import type { ImportPlan } from '../models/importPlan';

interface FailedPhotosNoticeProps {
  plan: ImportPlan;
  isRetrying: boolean;
  onRetry: () => unknown;
}

export function FailedPhotosNotice({
  plan,
  isRetrying,
  onRetry,
}: FailedPhotosNoticeProps): ReactElement | null {
  const exerciseNames = plan.exerciseImports
    .filter(
      ({ sharedExercise, photoBytes }) =>
        sharedExercise.photoUrl && !photoBytes,
    )
    .map(({ sharedExercise }) => sharedExercise.name);
  if (exerciseNames.length === 0) {
    return null;
  }
  return (
    <Notice
      severity="warning"
      message={`Couldn’t download the ${pluralizeNoun(exerciseNames.length, 'photo')} of ${exerciseNames.join(', ')}. You can still save the workout.`}
    >
      <Button
        isCompact
        variant="secondary"
        icon="refresh"
        label="Retry"
        isBusy={isRetrying}
        onPress={onRetry}
      />
    </Notice>
  );
}
