import { useMemo, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { showToast } from '../../components/toast';
import type { ExerciseLibrary } from '../../exercises/hooks/useExerciseLibrary';
import { useUpdateExercisePreference } from '../../exercises/hooks/useExercisePreferences';
import { useDialogs, type DialogAction } from '../../hooks/useDialogs';
import { useEntitlementActions } from '../../subscription/hooks/useEntitlement';
import { toggleItem } from '../../utils/collections';
import { UserFacingError } from '../../utils/UserFacingError';
import { useDraftStore } from '../../workouts/hooks/draftStore';
import type { BlockItem } from '../../workouts/models/block';
import { removeItems, updateItem } from '../../workouts/utils/blockEdits';
import { listExerciseIds } from '../../workouts/utils/blockIds';
import type { Criteria } from '../models/criteria';
import { collectLocks } from '../utils/collectLocks';
import type { GeneratedItemActions } from './GeneratedDraftContext';
import type { WorkoutGenerator } from './useWorkoutGenerator';

interface GeneratedDraftOptions {
  criteria: Criteria;
  generator: WorkoutGenerator;
  library: ExerciseLibrary;
  onSubscriptionRequired: () => void;
}

interface GeneratedDraft {
  itemActions: GeneratedItemActions;
  getItemMenuOptions: (item: BlockItem) => DialogAction[];
  regenerateDraft: () => Promise<void>;
}

/** The generator's actions on the draft of the surrounding DraftStoreContext. */
export function useGeneratedDraft({
  criteria,
  generator,
  library: { getExercise },
  onSubscriptionRequired,
}: GeneratedDraftOptions): GeneratedDraft {
  const store = useDraftStore();
  const { assertValidInput, editWorkout, editBlocks, editWithUndo } =
    store.getState();
  const { confirmAction } = useDialogs();
  const { checkEntitlement } = useEntitlementActions();
  const updatePreference = useUpdateExercisePreference();
  const [lockedIds, setLockedIds] = useState<string[]>([]);
  const replacedIdsRef = useRef<string[]>([]);

  function findSwappedItem(item: BlockItem): Promise<BlockItem | null> {
    const { blocks } = store.getState().workout;
    const replacedIds = replacedIdsRef.current;
    replacedIds.push(item.exerciseId);
    return generator.swapItem(item, { criteria, blocks, replacedIds });
  }

  async function regenerateDraft(): Promise<void> {
    assertValidInput();
    if (!(await checkEntitlement())) {
      return onSubscriptionRequired();
    }
    const previousBlocks = store.getState().workout.blocks;
    const { blocks, generatorParams } = await generator.generateWorkout(
      criteria,
      {
        previousIds: new Set(listExerciseIds(previousBlocks)),
        locksByExerciseId: collectLocks(previousBlocks, lockedIds),
      },
    );
    editWithUndo('Workout regenerated', () =>
      editWorkout({ blocks, generatorParams }),
    );
  }

  const swapExercise = useLatestCallback(async (item: BlockItem) => {
    assertValidInput();
    if (!(await checkEntitlement())) {
      return onSubscriptionRequired();
    }
    const swapped = await findSwappedItem(item);
    if (!swapped) {
      throw new UserFacingError('No other exercise matches your filters.');
    }
    editWithUndo(`Swapped for ${getExercise(swapped.exerciseId).name}`, () =>
      editBlocks(blocks => updateItem(blocks, item.id, () => swapped)),
    );
  });

  /** Excluding is free. Only a subscriber's row is filled with a replacement. */
  async function excludeExercise(item: BlockItem): Promise<void> {
    const { id, name } = getExercise(item.exerciseId);
    const isConfirmed = await confirmAction({
      title: `Exclude ${name}?`,
      message:
        'It leaves this workout and won’t be generated again. You can change this on the exercise’s page.',
      confirmLabel: 'Exclude',
    });
    if (!isConfirmed) {
      return;
    }
    await updatePreference(id, { isExcluded: true });
    const swapped = (await checkEntitlement()) && (await findSwappedItem(item));
    editBlocks(blocks =>
      swapped
        ? updateItem(blocks, item.id, () => swapped)
        : removeItems(blocks, [item.id]),
    );
    showToast(`Excluded ${name}`);
  }

  const getItemMenuOptions = useLatestCallback(
    (item: BlockItem): DialogAction[] => [
      {
        label: 'Exclude for good',
        icon: 'cancel',
        onPress: () => excludeExercise(item),
      },
    ],
  );
  const itemActions = useMemo<GeneratedItemActions>(
    () => ({
      lockedIds,
      toggleLock: exerciseId =>
        setLockedIds(ids => toggleItem(ids, exerciseId)),
      swapExercise,
    }),
    [lockedIds, swapExercise],
  );
  return { itemActions, getItemMenuOptions, regenerateDraft };
}
