import { useState } from 'react';
import { assertFieldsValid } from '../../components/fields/InvalidFieldsContext';
import { UserFacingError } from '../../utils/UserFacingError';
import type { Exercise } from '../models/exercise';
import type { DraftErrors, ExerciseDraft } from '../models/exerciseDraft';
import { parseDraft } from '../utils/parseDraft';

export interface ExerciseFormState {
  draft: ExerciseDraft;
  errors: DraftErrors;
  hasChanges: boolean;
  invalidFieldLabels: Set<string>;
  updateDraft: (changes: Partial<ExerciseDraft>) => void;
  /** Returns the exercise to save, or throws the first error. */
  validateDraft: () => Exercise;
}

export function useExerciseForm(
  createInitialDraft: () => ExerciseDraft,
): ExerciseFormState {
  const [initialDraft] = useState(createInitialDraft);
  const [draft, setDraft] = useState(initialDraft);
  const [invalidFieldLabels] = useState(() => new Set<string>());
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const { exercise, errors } = parseDraft(draft);
  // A missing name is reported only after an attempt to save.
  const isNameErrorShown = hasTriedToSave || draft.name.trim() !== '';

  return {
    draft,
    errors: isNameErrorShown ? errors : { ...errors, name: undefined },
    hasChanges:
      draft.newPhotoBase64 !== null ||
      JSON.stringify(draft) !== JSON.stringify(initialDraft),
    invalidFieldLabels,
    updateDraft: changes => setDraft(current => ({ ...current, ...changes })),
    validateDraft() {
      setHasTriedToSave(true);
      assertFieldsValid(invalidFieldLabels);
      if (!exercise) {
        throw new UserFacingError(Object.values(errors)[0]);
      }
      return exercise;
    },
  };
}
