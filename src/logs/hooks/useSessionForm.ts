import { useState, type Dispatch, type SetStateAction } from 'react';
import { assertFieldsValid } from '../../components/fields/InvalidFieldsContext';
import { useDatabase } from '../../contexts/DatabaseContext';
import { useServices } from '../../contexts/ServicesContext';
import { assertNoFieldErrors, type FieldErrors } from '../../utils/validation';
import { findWorkout } from '../../workouts/repositories/workoutRepository';
import type { SessionDraft } from '../models/sessionDraft';
import { createSetLogs } from '../utils/createSetLogs';
import { fillDraft, fromSessionDraft } from '../utils/sessionDraft';
import { validateDraft } from '../utils/validateDraft';
import { useCompleteSession } from './useSessions';

export interface SessionForm {
  draft: SessionDraft;
  setDraft: Dispatch<SetStateAction<SessionDraft>>;
  hasChanges: boolean;
  errors: FieldErrors<SessionDraft>;
  /** The value for InvalidFieldsContext. */
  invalidLabels: Set<string>;
  fillFromWorkout: (workoutId: string) => Promise<void>;
  /** Rejects with the first error if the draft is invalid. */
  saveDraft: () => Promise<void>;
}

export function useSessionForm(initialDraft: SessionDraft): SessionForm {
  const { clock, random } = useServices();
  const database = useDatabase();
  const completeSession = useCompleteSession();
  const [draft, setDraft] = useState(initialDraft);
  const [initialJson] = useState(() => JSON.stringify(initialDraft));
  const [invalidLabels] = useState(() => new Set<string>());
  const [isSubmitted, setIsSubmitted] = useState(false);

  return {
    draft,
    setDraft,
    hasChanges: JSON.stringify(draft) !== initialJson,
    errors: validateDraft(draft, clock.now(), isSubmitted),
    invalidLabels,
    async fillFromWorkout(workoutId) {
      const workout = await findWorkout(database, workoutId);
      if (workout) {
        setDraft(current => fillDraft(current, workout));
      }
    },
    async saveDraft() {
      setIsSubmitted(true);
      assertNoFieldErrors(validateDraft(draft, clock.now(), true));
      assertFieldsValid(invalidLabels);
      const { session, sets } = fromSessionDraft(draft);
      await completeSession(
        session,
        createSetLogs(session.id, sets, random.createId),
      );
    },
  };
}
