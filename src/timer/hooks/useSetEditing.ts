import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import type { Player, SetStep } from '../models/player';
import {
  findCorrectableSet,
  findPendingSet,
  findPreviousSet,
} from '../utils/stepQueries';
import { useSessionActions } from './useSessionStore';

interface SetEditing {
  /** The set whose fields are shown. */
  editedSet: SetStep | undefined;
  /** A field has the focus or invalid text. */
  isEditing: boolean;
  /** The value for InvalidFieldsContext. */
  invalidLabels: Set<string>;
  startEditing: (setId: number) => void;
  /** Has no effect while a field is invalid. */
  stopEditing: () => void;
}

/**
 * Each keystroke is saved, so the end of a rest must not interrupt a number:
 * the fields stay on their set during the next one, and the final rest pauses.
 */
export function useSetEditing(player: Player): SetEditing {
  const { dispatchAction } = useSessionActions();
  const [invalidLabels] = useState(() => new Set<string>());
  const [focusedSetId, setFocusedSetId] = useState<number | null>(null);
  const correctableSet = findCorrectableSet(player);
  const focusedSet = [correctableSet, findPreviousSet(player)].find(
    set => set?.id === focusedSetId,
  );

  // Android leaves a field focused when Back hides the keyboard.
  useEffect(() => {
    const listener = Keyboard.addListener('keyboardDidHide', Keyboard.dismiss);
    return () => listener.remove();
  }, []);

  return {
    editedSet: focusedSet ?? correctableSet,
    isEditing: focusedSet !== undefined,
    invalidLabels,
    startEditing(setId) {
      setFocusedSetId(setId);
      if (!findPendingSet(player)) {
        dispatchAction({ type: 'pause' });
      }
    },
    stopEditing() {
      if (invalidLabels.size === 0) {
        setFocusedSetId(null);
      }
    },
  };
}
