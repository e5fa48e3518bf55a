import type { SetValues } from '../../exercises/models/metrics';
import type { Session } from './session';

export interface DraftSet extends SetValues {
  /** Unique among the sets of one exercise. */
  key: number;
  /** Orders the sets of all exercises. Equal values keep their listed order. */
  sequenceIndex: number;
  /** The time of completion, relative to the session's start. */
  offsetMs: number;
}

export interface DraftExercise {
  exerciseId: string;
  /** Never empty. */
  sets: DraftSet[];
}

/** A session while it is edited. */
export interface SessionDraft extends Omit<
  Session,
  'state' | 'endedAt' | 'notes'
> {
  pausedMs: number;
  notes: string;
  exercises: DraftExercise[];
}
