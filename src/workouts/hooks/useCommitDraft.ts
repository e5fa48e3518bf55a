import { useServices } from '../../contexts/ServicesContext';
import type { Queryable } from '../../database/database';
import { useDatabaseWrite } from '../../hooks/useDatabaseWrite';
import { workoutSchema, type Workout } from '../models/workout';
import { deleteDraft } from '../repositories/draftRepository';
import { saveWorkout } from '../repositories/workoutRepository';
import { useDraftStore } from './draftStore';

async function replaceDraftWithWorkout(
  transaction: Queryable,
  workout: Workout,
): Promise<void> {
  await saveWorkout(transaction, workout);
  await deleteDraft(transaction, workout.id);
}

/**
 * Returns the function that saves the draft as a workout and then calls
 * `onSaved`. An invalid draft shows its errors instead.
 */
export function useCommitDraft(): (onSaved: () => unknown) => Promise<void> {
  const { clock } = useServices();
  const store = useDraftStore();
  const writeWorkout = useDatabaseWrite(
    ['workouts', 'workoutDrafts'],
    replaceDraftWithWorkout,
  );

  async function saveChanges(workout: Workout): Promise<void> {
    // Cleared first, so that no autosave is queued behind this write.
    store.setState({ hasUnsavedChanges: false });
    try {
      await writeWorkout({ ...workout, updatedAt: clock.now() });
    } catch (error) {
      store.setState({ hasUnsavedChanges: true });
      throw error;
    }
  }

  return async onSaved => {
    const draft = store.getState();
    draft.assertValidInput();
    const { data: workout } = workoutSchema.safeParse(draft.workout);
    if (!workout) {
      store.setState({ failedSaveCount: draft.failedSaveCount + 1 });
      return;
    }
    if (draft.hasUnsavedChanges) {
      await saveChanges(workout);
    }
    await onSaved();
  };
}
