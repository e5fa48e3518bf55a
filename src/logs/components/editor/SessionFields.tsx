import { useCallback, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/fields/FieldError';
import { InvalidFieldsContext } from '../../../components/fields/InvalidFieldsContext';
import { TextField } from '../../../components/fields/TextField';
import { ScreenScrollView } from '../../../components/screen/ScreenScrollView';
import type { Exercise } from '../../../exercises/models/exercise';
import type { SessionForm } from '../../hooks/useSessionForm';
import type { DraftSet } from '../../models/sessionDraft';
import { replaceSets } from '../../utils/draftSetEdits';
import { ExerciseSetsCard } from './ExerciseSetsCard';
import { FillFromWorkoutButton } from './FillFromWorkoutButton';
import { SessionTimeFields } from './SessionTimeFields';

interface SessionFieldsProps {
  form: SessionForm;
  getExercise: (exerciseId: string) => Exercise;
  onAddExercise: () => unknown;
}

export function SessionFields({
  form,
  getExercise,
  onAddExercise,
}: SessionFieldsProps): ReactElement {
  const { draft, setDraft, errors } = form;
  const changeSets = useCallback(
    (exerciseId: string, sets: DraftSet[]) =>
      setDraft(current => replaceSets(current, exerciseId, sets)),
    [setDraft],
  );
  return (
    <ScreenScrollView>
      {draft.exercises.length === 0 && <FillFromWorkoutButton form={form} />}
      <TextField
        label="Name"
        placeholder="Leg day"
        returnKeyType="done"
        value={draft.workoutName}
        error={errors.workoutName}
        onChangeText={workoutName => setDraft({ ...draft, workoutName })}
      />
      <SessionTimeFields form={form} />
      <InvalidFieldsContext value={form.invalidLabels}>
        {draft.exercises.map(({ exerciseId, sets }) => (
          <ExerciseSetsCard
            key={exerciseId}
            exercise={getExercise(exerciseId)}
            sets={sets}
            onChange={changeSets}
          />
        ))}
      </InvalidFieldsContext>
      <Button
        variant="tinted"
        icon="plus"
        label="Add exercise"
        onPress={onAddExercise}
      />
      <FieldError message={errors.exercises} />
      <TextField
        multiline
        label="Notes"
        placeholder="How did it go?"
        value={draft.notes}
        error={errors.notes}
        onChangeText={notes => setDraft({ ...draft, notes })}
      />
    </ScreenScrollView>
  );
}
