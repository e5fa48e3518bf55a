import { useState } from 'react';
import { Linking } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { useStoredValueWriter } from '../../hooks/useStoredValue';
import type { PhotoSource } from '../../services/photoPicker';
import { UserFacingError } from '../../utils/UserFacingError';
import { STORED_EXERCISE_DRAFT } from '../models/exerciseDraft';
import type { ExerciseFormState } from './useExerciseForm';

export interface DraftPhoto {
  isPicking: boolean;
  isCameraDenied: boolean;
  pickPhoto: (source: PhotoSource) => Promise<void>;
  openSettings: () => Promise<void>;
}

export function throwPhotoError(cause: unknown): never {
  throw new UserFacingError('Couldn’t get that photo. Try another one.', {
    cause,
  });
}

export function useDraftPhoto({
  draft,
  updateDraft,
}: ExerciseFormState): DraftPhoto {
  const { photoPicker } = useServices();
  const storeDraft = useStoredValueWriter(STORED_EXERCISE_DRAFT);
  const [isPicking, setIsPicking] = useState(false);
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  return {
    isPicking,
    isCameraDenied,
    async pickPhoto(source) {
      setIsPicking(true);
      try {
        await storeDraft(draft);
        const result = await photoPicker
          .pickPhoto(source)
          .catch(throwPhotoError);
        setIsCameraDenied(result.status === 'denied');
        if (result.status === 'picked') {
          updateDraft({ newPhotoBase64: result.jpegBase64 });
        }
      } finally {
        setIsPicking(false);
      }
    },
    async openSettings() {
      await storeDraft(draft);
      await Linking.openSettings();
    },
  };
}
