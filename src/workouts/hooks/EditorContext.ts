import { createContext, type ComponentType } from 'react';
import { useRequiredContext } from '../../contexts/useRequiredContext';
import type { ExerciseLibrary } from '../../exercises/hooks/useExerciseLibrary';
import type { SetValues } from '../../exercises/models/metrics';
import type { DialogAction } from '../../hooks/useDialogs';
import type { BlockItem } from '../models/block';

/** What the editor's rows need from outside. A new value re-renders them all. */
export interface EditorDependencies {
  getExercise: ExerciseLibrary['getExercise'];
  /** The sets of each exercise's latest session, by exercise id. */
  lastResults: ReadonlyMap<string, readonly SetValues[]> | undefined;
  onOpenExercise: (exerciseId: string) => void;
  onReplaceExercise: (item: BlockItem) => void;
  /** Further buttons in each row. */
  ItemButtons?: ComponentType<{ item: BlockItem }>;
  /** Further options in each row's menu. */
  getItemMenuOptions?: (item: BlockItem) => DialogAction[];
}

export const EditorContext = createContext<EditorDependencies | null>(null);

export function useEditorDependencies(): EditorDependencies {
  return useRequiredContext(EditorContext, 'EditorContext');
}
