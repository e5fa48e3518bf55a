import type { ReactElement } from 'react';
import { TextField } from '../../../components/fields/TextField';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import type { ExerciseFormState } from '../../hooks/useExerciseForm';
import type { ExerciseLibrary } from '../../hooks/useExerciseLibrary';
import { describeExercise } from '../../utils/describeExercise';
import { getLibraryIndex } from '../../utils/libraryIndex';
import { ExerciseThumbnail } from '../ExerciseThumbnail';

interface NameFieldProps {
  form: ExerciseFormState;
  library: ExerciseLibrary;
  onOpenExercise: (exerciseId: string) => void;
}

export function NameField({
  form: { draft, errors, updateDraft },
  library,
  onOpenExercise,
}: NameFieldProps): ReactElement {
  const existingExercise = [library.exercises, library.deletedExercises]
    .flatMap(exercises =>
      getLibraryIndex(exercises).listExercisesNamed(draft.name),
    )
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
          message={
            existingExercise.deletedAt === null
              ? 'An exercise already has this name. You can still save yours.'
              : 'You deleted an exercise with this name. Open it to restore it with its results, or save a new one.'
          }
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
