import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { useSheet } from '../../../hooks/useSheet';
import { WorkoutPickerSheet } from '../../../workouts/components/WorkoutPickerSheet';
import type { SessionForm } from '../../hooks/useSessionForm';

export function FillFromWorkoutButton({
  form,
}: {
  form: SessionForm;
}): ReactElement {
  const sheet = useSheet();
  return (
    <>
      <Button
        variant="secondary"
        icon="lightning-bolt"
        label="Fill in from a workout"
        onPress={sheet.openSheet}
      />
      <WorkoutPickerSheet
        controller={sheet}
        title="Choose a workout"
        onPick={workout => form.fillFromWorkout(workout.id)}
      />
    </>
  );
}
