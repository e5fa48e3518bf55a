import type { ReactElement } from 'react';
import { TextField } from '../../../components/fields/TextField';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import type { ExerciseFormState } from '../../hooks/useExerciseForm';
import type { Exercise } from '../../models/exercise';
import { describeExercise } from '../../utils/describeExercise';
import { getLibraryIndex } from '../../utils/libraryIndex';
import { ExerciseThumbnail } from '../ExerciseThumbnail';

interface NameFieldProps {
  form: ExerciseFormState;
  exercises: readonly Exercise[];
  onOpenExercise: (exerciseId: string) => void;
}

export function NameField({
  form: { draft, errors, updateDraft },
  exercises,
  onOpenExercise,
}: NameFieldProps): ReactElement {
  const existingExercise = getLibraryIndex(exercises)
    .listExercisesNamed(draft.name)
    .find(exercise => exercise.id !== draft.id);
  return (
    <>
      <TextField
        label="Name"
        placeholder="For example, Sled push"
        value={draft.name}
        error={errors.name}
        returnKeyType="done"
        onChangeText={name => updateDraft({ name })}
      />
      {existingExercise && (
        <Notice
          severity="info"
          message="An exercise already has this name. You can still save yours."
        >
          <ListRow
            leading={<ExerciseThumbnail exercise={existingExercise} />}
            title={existingExercise.name}
            subtitle={describeExercise(existingExercise)}
            onPress={() => onOpenExercise(existingExercise.id)}
          />
        </Notice>
      )}
    </>
  );
}
