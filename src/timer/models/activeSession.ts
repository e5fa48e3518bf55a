import type { Session } from '../../logs/models/session';
import type { Player } from './player';

/** A session with its player, from which all its other fields follow. */
export interface ActiveSession extends Pick<
  Session,
  'id' | 'workoutId' | 'workoutName' | 'localDate'
> {
  player: Player;
}

/** `empty`: the session ended without a set, so it was not logged. */
export type SessionOutcome = 'logged' | 'empty' | 'discarded';

export interface EndedSession extends ActiveSession {
  outcome: SessionOutcome;
}
