import { useEffect } from 'react';
import { showErrorToast } from '../../components/toast';
import { useDialogs } from '../../hooks/useDialogs';
import { useDiscardGuard } from '../../navigation/hooks/useDiscardGuard';
import { useRootNavigation } from '../../navigation/hooks/useRootNavigation';
import { useStartWorkout } from '../../navigation/hooks/useStartWorkout';
import { useDraft, useDraftStore } from '../../workouts/hooks/draftStore';
import { useCommitDraft } from '../../workouts/hooks/useCommitDraft';
import { useDeleteDraft } from '../../workouts/hooks/useStoredDrafts';
import {
  DELETE_OPTION,
  DUPLICATE_OPTION,
  useWorkoutActions,
} from '../../workouts/hooks/useWorkoutActions';

type CommandName =
  | 'saveAndClose'
  | 'saveAndStart'
  | 'saveAndSchedule'
  | 'saveAndShare'
  | 'showWorkoutMenu';

/** The commands that leave the editor. Each saves the draft, or asks to discard it. */
export function useEditorCommands(): Record<CommandName, () => Promise<void>> {
  const navigation = useRootNavigation();
  const { showMenu } = useDialogs();
  const store = useDraftStore();
  const workoutId = useDraft(draft => draft.workout.id);
  const hasUnsavedChanges = useDraft(draft => draft.hasUnsavedChanges);
  const closeDraft = useDraft(draft => draft.closeDraft);
  const commitDraft = useCommitDraft();
  const deleteDraft = useDeleteDraft();
  const startWorkout = useStartWorkout();
  const { duplicateWorkout, confirmWorkoutDeletion } = useWorkoutActions();

  const disableGuard = useDiscardGuard(hasUnsavedChanges, () => {
    closeDraft();
    deleteDraft(workoutId).catch(showErrorToast);
  });

  // Without unsaved changes, Back closes the editor without the guard.
  useEffect(
    () =>
      hasUnsavedChanges
        ? undefined
        : navigation.addListener('beforeRemove', closeDraft),
    [hasUnsavedChanges, navigation, closeDraft],
  );

  function closeEditor(): void {
    disableGuard();
    closeDraft();
    navigation.goBack();
  }

  async function deleteWorkout(): Promise<void> {
    const name = store.getState().workout.name || 'New workout';
    if (await confirmWorkoutDeletion({ id: workoutId, name })) {
      closeEditor();
    }
  }

  const menuOptions = [
    {
      ...DUPLICATE_OPTION,
      onPress: () => commitDraft(() => duplicateWorkout(workoutId)),
    },
    { ...DELETE_OPTION, onPress: deleteWorkout },
  ];

  return {
    saveAndClose: () => commitDraft(closeEditor),
    saveAndStart: () => commitDraft(() => startWorkout(workoutId)),
    saveAndSchedule: () =>
      commitDraft(() => navigation.navigate('ScheduleEditor', { workoutId })),
    saveAndShare: () =>
      commitDraft(() => navigation.navigate('ShareWorkout', { workoutId })),
    showWorkoutMenu: () => showMenu({ title: 'Workout', options: menuOptions }),
  };
}
