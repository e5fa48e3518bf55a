import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { showErrorToast } from '../../components/toast';
import { useDatabase } from '../../contexts/DatabaseContext';
import { useServices } from '../../contexts/ServicesContext';
import { throwPhotoError } from '../../exercises/hooks/useDraftPhoto';
import { STORED_EXERCISE_DRAFT } from '../../exercises/models/exerciseDraft';
import { listExerciseSummaries } from '../../exercises/repositories/exerciseRepository';
import { createStoredValueQuery } from '../../hooks/useStoredValue';
import { useRootNavigation } from './useRootNavigation';

/** Reopens the exercise form if the system ended the app behind the camera. */
export function useExerciseDraftRecovery(): void {
  const navigation = useRootNavigation();
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { keyValueStorage, photoPicker } = useServices();

  const recoverDraft = useEffectEvent(async () => {
    const draft = await queryClient.fetchQuery(
      createStoredValueQuery(keyValueStorage, STORED_EXERCISE_DRAFT),
    );
    if (!draft) {
      return;
    }
    const result = await photoPicker
      .recoverPhoto()
      .catch(throwPhotoError)
      .catch(showErrorToast);
    const storedExercises = await listExerciseSummaries(database, [draft.id]);
    navigation.navigate('ExerciseForm', {
      exerciseId: storedExercises.at(0)?.id,
      recoveredDraft:
        result?.status === 'picked'
          ? { ...draft, newPhotoBase64: result.jpegBase64 }
          : draft,
    });
  });

  useEffect(() => {
    recoverDraft().catch(showErrorToast);
  }, []);
}
