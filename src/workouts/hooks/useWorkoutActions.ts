import { showToast } from '../../components/toast';
import { useServices } from '../../contexts/ServicesContext';
import { useDatabaseWrite } from '../../hooks/useDatabaseWrite';
import { useDialogs, type DialogAction } from '../../hooks/useDialogs';
import type { Workout } from '../models/workout';
import {
  deleteWorkout,
  getWorkout,
  saveWorkout,
} from '../repositories/workoutRepository';
import { copyWorkout } from '../utils/createWorkout';

export const DUPLICATE_OPTION: DialogAction = {
  label: 'Duplicate',
  icon: 'content-copy',
};

export const DELETE_OPTION: DialogAction = {
  label: 'Delete',
  icon: 'trash-can-outline',
  variant: 'destructive',
};

interface WorkoutActions {
  duplicateWorkout: (workoutId: string) => Promise<void>;
  /** Asks first. Resolves to whether the workout was deleted. */
  confirmWorkoutDeletion: (
    workout: Pick<Workout, 'id' | 'name'>,
  ) => Promise<boolean>;
}

export function useWorkoutActions(): WorkoutActions {
  const { clock, random } = useServices();
  const { confirmAction } = useDialogs();
  const writeDeletion = useDatabaseWrite(
    ['workouts', 'workoutDrafts', 'sessions', 'schedules', 'shares'],
    deleteWorkout,
  );
  const writeCopy = useDatabaseWrite(
    ['workouts'],
    async (transaction, workoutId: string) => {
      const workout = await getWorkout(transaction, workoutId);
      const copy = copyWorkout(workout, random.createId, clock.now());
      await saveWorkout(transaction, copy);
      return copy;
    },
  );

  return {
    async duplicateWorkout(workoutId) {
      const copy = await writeCopy(workoutId);
      showToast(`Saved as “${copy.name}”`);
    },
    async confirmWorkoutDeletion({ id, name }) {
      const isConfirmed = await confirmAction({
        title: `Delete “${name}”?`,
        message:
          'Its schedules are deleted too. Its sessions stay in Logs. If you shared it, its code works until you revoke it in Settings.',
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (isConfirmed) {
        await writeDeletion(id);
      }
      return isConfirmed;
    },
  };
}
