import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useExerciseDeletion } from '../../hooks/useExerciseDeletion';
import type { Exercise } from '../../models/exercise';

export function DeletedNotice({
  exercise,
}: {
  exercise: Exercise;
}): ReactElement {
  const { restoreExercise } = useExerciseDeletion();
  return (
    <Notice
      severity="info"
      message="You deleted this exercise. Workouts and logs that use it still work."
    >
      <Button
        variant="secondary"
        isCompact
        label="Restore"
        onPress={() => restoreExercise(exercise)}
      />
    </Notice>
  );
}
