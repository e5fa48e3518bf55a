import { useState } from 'react';
import { showErrorToast } from '../../components/toast';
import { useServices } from '../../contexts/ServicesContext';
import type { ExerciseLibrary } from '../../exercises/hooks/useExerciseLibrary';
import { useExercisePicker } from '../../navigation/hooks/useExercisePicker';
import { useDraftStore } from '../../workouts/hooks/draftStore';
import type { BlockItem } from '../../workouts/models/block';
import { updateItem } from '../../workouts/utils/blockEdits';
import { addExercises } from '../../workouts/utils/createWorkout';
import { adaptSet } from '../../workouts/utils/setEdits';

interface DraftExercisePicker {
  pickNewExercises: () => void;
  pickReplacement: (item: BlockItem) => void;
}

/** Opens the exercise picker, and applies its result to the draft. */
export function useDraftExercisePicker({
  getExercise,
}: ExerciseLibrary): DraftExercisePicker {
  const { random } = useServices();
  const store = useDraftStore();
  const [replacedItemId, setReplacedItemId] = useState<string | null>(null);

  function addPickedExercises(exerciseIds: string[]): void {
    const { workout, editWorkout } = store.getState();
    const exercises = exerciseIds.map(getExercise);
    const blocks = addExercises(workout.blocks, exercises, random.createId);
    const firstNewBlock = blocks.find(block => !workout.blocks.includes(block));
    editWorkout({ blocks });
    store.setState({ expandedItemId: firstNewBlock?.items[0].id });
  }

  function replaceExercise(itemId: string, exerciseId: string): void {
    const { editWithUndo, editBlocks } = store.getState();
    const replacement = getExercise(exerciseId);
    const adaptItem = (item: BlockItem): BlockItem => {
      const previous = getExercise(item.exerciseId);
      const sets = item.sets.map(set => adaptSet(set, previous, replacement));
      return { ...item, exerciseId, sets };
    };
    editWithUndo(`Replaced with ${replacement.name}`, () =>
      editBlocks(blocks => updateItem(blocks, itemId, adaptItem)),
    );
  }

  const openPicker = useExercisePicker(exerciseIds => {
    try {
      if (replacedItemId === null) {
        addPickedExercises(exerciseIds);
      } else {
        replaceExercise(replacedItemId, exerciseIds[0]);
      }
    } catch (error) {
      showErrorToast(error);
    }
  });

  return {
    pickNewExercises() {
      store.getState().assertValidInput();
      setReplacedItemId(null);
      openPicker({ title: 'Add exercises', selectionMode: 'multiple' });
    },
    pickReplacement(item) {
      setReplacedItemId(item.id);
      openPicker({
        title: 'Replace exercise',
        selectionMode: 'single',
        similarToExerciseId: item.exerciseId,
      });
    },
  };
}
