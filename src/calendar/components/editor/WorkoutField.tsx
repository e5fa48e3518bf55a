import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { FieldError } from '../../../components/fields/FieldError';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { useSheet } from '../../../hooks/useSheet';
import { WorkoutPickerSheet } from '../../../workouts/components/WorkoutPickerSheet';
import { WorkoutThumbnail } from '../../../workouts/components/WorkoutThumbnail';
import { useWorkoutSummary } from '../../../workouts/hooks/useWorkouts';
import { formatWorkoutTotals } from '../../../workouts/utils/formatWorkoutTotals';
import type { ScheduleForm } from '../../hooks/useScheduleForm';

interface WorkoutFieldProps {
  form: ScheduleForm;
  /** Returns the id of the new workout, which is selected once it is saved. */
  onCreateWorkout: () => string;
}

export function WorkoutField({
  form: { draft, updateDraft, errors },
  onCreateWorkout,
}: WorkoutFieldProps): ReactElement {
  const workout = useWorkoutSummary(draft.workoutId);
  const sheet = useSheet();
  const [newWorkoutId, setNewWorkoutId] = useState('');
  const isNewWorkoutSaved =
    useWorkoutSummary(newWorkoutId)?.id === newWorkoutId;
  const selectNewWorkout = useEffectEvent(() =>
    updateDraft({ workoutId: newWorkoutId }),
  );

  useEffect(() => {
    if (isNewWorkoutSaved) {
      selectNewWorkout();
    }
  }, [isNewWorkoutSaved]);

  const prompt = errors.workoutId ? (
    <FieldError message={errors.workoutId} />
  ) : (
    'Tap to choose one'
  );
  return (
    <>
      <ListCard>
        <ListRow
          title={workout?.name ?? 'Workout'}
          subtitle={workout ? formatWorkoutTotals(workout) : prompt}
          leading={<WorkoutThumbnail workout={workout} />}
          onPress={sheet.openSheet}
        />
      </ListCard>
      <WorkoutPickerSheet
        controller={sheet}
        title="Choose a workout"
        onPick={({ id }) => updateDraft({ workoutId: id })}
        alternative={{
          label: 'New workout',
          onPress: () => setNewWorkoutId(onCreateWorkout()),
        }}
      />
    </>
  );
}
