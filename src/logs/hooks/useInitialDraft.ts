import { useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import type { LocalDate } from '../../utils/localDate';
import { findWorkout } from '../../workouts/repositories/workoutRepository';
import type { SessionDraft } from '../models/sessionDraft';
import { findSessionDetail } from '../repositories/sessionRepository';
import {
  createEmptyDraft,
  fillDraft,
  toSessionDraft,
} from '../utils/sessionDraft';

interface DraftSource {
  sessionId?: string;
  workoutId?: string;
  localDate?: LocalDate;
}

/** The session with `sessionId`, or else a new one of `workoutId` on `localDate`. */
export function useInitialDraft({
  sessionId,
  workoutId,
  localDate,
}: DraftSource): SessionDraft | undefined {
  const { clock, random } = useServices();
  const [emptyDraft] = useState(() =>
    createEmptyDraft(random.createId(), clock.now(), localDate),
  );
  return useDatabaseQuery({
    key: ['sessionDraft', emptyDraft, sessionId, workoutId],
    // Read once per editor: the key holds a new id each time.
    entities: [],
    read: async database => {
      const session =
        sessionId && (await findSessionDetail(database, sessionId));
      if (session) {
        return toSessionDraft(session);
      }
      const workout = workoutId && (await findWorkout(database, workoutId));
      return workout ? fillDraft(emptyDraft, workout) : emptyDraft;
    },
  });
}
