import { useState } from 'react';
import { assertFieldsValid } from '../../components/fields/InvalidFieldsContext';
import { UserFacingError } from '../../utils/UserFacingError';
import type { FieldErrors } from '../../utils/validation';
import type { Exercise } from '../models/exercise';
import type { ExerciseDraft } from '../models/exerciseDraft';
import { parseDraft } from '../utils/parseDraft';

export interface ExerciseFormState {
  draft: ExerciseDraft;
  errors: FieldErrors<ExerciseDraft>;
  hasChanges: boolean;
  invalidLabels: Set<string>;
  updateDraft: (changes: Partial<ExerciseDraft>) => void;
  /** Returns the exercise to save, or throws the first error. */
  validateDraft: () => Exercise;
}

export function useExerciseForm(
  createInitialDraft: () => ExerciseDraft,
): ExerciseFormState {
  const [initialDraft] = useState(createInitialDraft);
  const [draft, setDraft] = useState(initialDraft);
  const [invalidLabels] = useState(() => new Set<string>());
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { exercise, errors } = parseDraft(draft);
  // A missing name is reported only after an attempt to save.
  const isNameErrorShown = isSubmitted || draft.name.trim() !== '';

  return {
    draft,
    errors: isNameErrorShown ? errors : { ...errors, name: undefined },
    hasChanges:
      draft.newPhotoBase64 !== null ||
      JSON.stringify(draft) !== JSON.stringify(initialDraft),
    invalidLabels,
    updateDraft: changes => setDraft(current => ({ ...current, ...changes })),
    validateDraft() {
      setIsSubmitted(true);
      assertFieldsValid(invalidLabels);
      if (!exercise) {
        throw new UserFacingError(Object.values(errors)[0]);
      }
      return exercise;
    },
  };
}
