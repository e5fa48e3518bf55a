import { useState, type ReactElement } from 'react';
import { LoadingState } from '../components/LoadingState';
import { useExerciseLibrary } from '../exercises/hooks/useExerciseLibrary';
import type { RootScreenProps } from '../navigation/routes';
import {
  createDraftStore,
  DraftStoreContext,
} from '../workouts/hooks/draftStore';
import { DraftEditor } from './components/DraftEditor';

export function WorkoutEditorScreen({
  route,
}: RootScreenProps<'WorkoutEditor'>): ReactElement {
  const [store] = useState(() => createDraftStore(route.params));
  const library = useExerciseLibrary();
  return (
    <DraftStoreContext value={store}>
      {library ? <DraftEditor library={library} /> : <LoadingState />}
    </DraftStoreContext>
  );
}
