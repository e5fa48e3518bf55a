import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { useExerciseDeletion } from '../../hooks/useExerciseDeletion';
import type { Exercise } from '../../models/exercise';
import { describeExercise } from '../../utils/describeExercise';
import { ExerciseThumbnail } from '../ExerciseThumbnail';

export function DeletedExerciseRow({
  exercise,
}: {
  exercise: Exercise;
}): ReactElement {
  const { restoreExercise } = useExerciseDeletion();
  return (
    <ListCard>
      <ListRow
        leading={<ExerciseThumbnail exercise={exercise} />}
        title={exercise.name}
        subtitle={describeExercise(exercise)}
        trailing={
          <Button
            variant="tinted"
            isCompact
            label="Restore"
            accessibleName={`Restore ${exercise.name}`}
            onPress={() => restoreExercise(exercise)}
          />
        }
      />
    </ListCard>
  );
}
