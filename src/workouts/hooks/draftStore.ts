import { createContext } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { hideToast, showToast } from '../../components/toast';
import { assertFieldsValid } from '../../components/fields/InvalidFieldsContext';
import { useRequiredContext } from '../../contexts/useRequiredContext';
import type { Block } from '../models/block';
import type { Workout } from '../models/workout';

interface InitialDraft {
  workout: Workout;
  hasUnsavedChanges: boolean;
}

interface Draft extends InitialDraft {
  /** The row whose sets are being edited. */
  expandedItemId: string | null;
  /** A missing name or exercise is reported only after an attempt to save. */
  failedSaveCount: number;
  invalidLabels: Set<string>;
  /** A closed draft is not stored, and ignores a pending Regenerate or swap. */
  isClosed: boolean;
  /**
   * Call before an action that unmounts fields. It would drop invalid text such
   * as "1500", and keep its last valid prefix, 150.
   */
  assertValidInput: () => void;
  editWorkout: (changes: Partial<Workout>) => void;
  editBlocks: (edit: (blocks: Block[]) => Block[]) => void;
  /** Runs `edit`, and offers Undo until the draft changes again. */
  editWithUndo: (message: string, edit: () => void) => void;
  toggleExpandedItem: (itemId: string) => void;
  closeDraft: () => void;
}

export type DraftStore = StoreApi<Draft>;

export function createDraftStore(initialDraft: InitialDraft): DraftStore {
  return createStore<Draft>((set, get, store) => ({
    workout: initialDraft.workout,
    hasUnsavedChanges: initialDraft.hasUnsavedChanges,
    expandedItemId: null,
    failedSaveCount: 0,
    invalidLabels: new Set(),
    isClosed: false,

    assertValidInput() {
      assertFieldsValid(get().invalidLabels);
    },

    editWorkout(changes) {
      set({
        workout: { ...get().workout, ...changes },
        hasUnsavedChanges: true,
      });
    },

    editBlocks(edit) {
      get().editWorkout({ blocks: edit(get().workout.blocks) });
    },

    editWithUndo(message, edit) {
      if (get().isClosed) {
        return;
      }
      const previousWorkout = get().workout;
      edit();
      showToast(message, {
        label: 'Undo',
        onPress: () => get().editWorkout(previousWorkout),
      });
      const unsubscribe = store.subscribe((draft, previousDraft) => {
        if (
          draft.workout !== previousDraft.workout ||
          !draft.hasUnsavedChanges
        ) {
          unsubscribe();
          hideToast();
        }
      });
    },

    toggleExpandedItem(itemId) {
      get().assertValidInput();
      set({ expandedItemId: get().expandedItemId === itemId ? null : itemId });
    },

    closeDraft() {
      set({ isClosed: true, hasUnsavedChanges: false });
    },
  }));
}

export const DraftStoreContext = createContext<DraftStore | null>(null);

/** For event handlers, which read the draft without subscribing to it. */
export function useDraftStore(): DraftStore {
  return useRequiredContext(DraftStoreContext, 'DraftStoreContext');
}

export function useDraft<Selection>(
  selector: (draft: Draft) => Selection,
): Selection {
  return useStore(useDraftStore(), selector);
}
