import { createContext } from 'react';
import type { BlockItem } from '../../workouts/models/block';

/** What the rows of a generated draft need. A new value re-renders their buttons. */
export interface GeneratedItemActions {
  lockedIds: readonly string[];
  toggleLock: (exerciseId: string) => void;
  swapExercise: (item: BlockItem) => Promise<void>;
}

export const GeneratedDraftContext = createContext<GeneratedItemActions | null>(
  null,
);
