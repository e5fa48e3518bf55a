import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { LoadingState } from '../components/LoadingState';
import { useExerciseLibrary } from '../exercises/hooks/useExerciseLibrary';
import { useWorkoutGenerator } from '../generator/hooks/useWorkoutGenerator';
import { generatorParamsSchema } from '../generator/models/criteria';
import type { RootScreenProps } from '../navigation/routes';
import {
  createDraftStore,
  DraftStoreContext,
} from '../workouts/hooks/draftStore';
import { DraftEditor } from './components/DraftEditor';
import { GeneratedDraftEditor } from './components/GeneratedDraftEditor';

export function WorkoutEditorScreen({
  route,
}: RootScreenProps<'WorkoutEditor'>): ReactElement {
  const [store] = useState(() => createDraftStore(route.params));
  const library = useExerciseLibrary();
  const generator = useWorkoutGenerator();
  const storedParams = useStore(store, draft => draft.workout.generatorParams);
  if (!library || !generator) {
    return <LoadingState />;
  }
  const params = generatorParamsSchema.safeParse(storedParams).data;
  return (
    <DraftStoreContext value={store}>
      {params ? (
        <GeneratedDraftEditor
          library={library}
          generator={generator}
          params={params}
        />
      ) : (
        <DraftEditor library={library} />
      )}
    </DraftStoreContext>
  );
}
