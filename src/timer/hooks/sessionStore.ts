import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';
import type { Database } from '../../database/database';
import { deleteSession } from '../../logs/repositories/sessionRepository';
import type { Services } from '../../services/services';
import { toLocalDate } from '../../utils/localDate';
import { throwSaveError, UserFacingError } from '../../utils/UserFacingError';
import { getWorkout } from '../../workouts/repositories/workoutRepository';
import type {
  ActiveSession,
  EndedSession,
  SessionOutcome,
} from '../models/activeSession';
import type { PlayerAction, PlayerEvent } from '../models/player';
import {
  findActiveSession,
  insertActiveSession,
  logActiveSession,
  saveProgress,
} from '../repositories/activeSessionRepository';
import { applyEvent } from '../utils/applyEvent';
import { advanceClock, type MonotonicClock } from '../utils/monotonicClock';
import { advancePlayer, createPlayer } from '../utils/stepTransitions';

export interface SessionActions {
  /** Loads an interrupted session, paused. Resolves to null if there is none. */
  restoreSession: () => Promise<ActiveSession | null>;
  startSession: (workoutId: string) => Promise<void>;
  /** Reads the clock. It can be called at any rate, from any source. */
  handleTick: () => void;
  /** Takes effect at once, and resolves after the attempt to save it. */
  dispatchAction: (action: PlayerAction) => Promise<void>;
  /** Never rejects: a failure sets `hasSaveFailed`. */
  saveChanges: () => Promise<void>;
  discardSession: () => Promise<void>;
}

export interface SessionState extends MonotonicClock {
  /** Stays set after its player has ended, until it is logged or deleted. */
  session: ActiveSession | null;
  endedSession: EndedSession | null;
  hasSaveFailed: boolean;
  actions: SessionActions;
}

interface SessionDependencies extends Pick<Services, 'clock' | 'random'> {
  database: Database;
  onSessionLogged: () => void;
}

export function createSessionStore({
  database,
  clock,
  random,
  onSessionLogged,
}: SessionDependencies): StoreApi<SessionState> {
  const mutex = new Mutex();
  let unsavedEvents: PlayerEvent[] = [];

  async function restoreSession(): Promise<ActiveSession | null> {
    const stored = await findActiveSession(database);
    if (!stored || store.getState().session) {
      return null;
    }
    const { savedAt } = stored;
    unsavedEvents = [{ action: { type: 'pause' }, occurredAt: savedAt }];
    const player = unsavedEvents.reduce(applyEvent, stored.session.player);
    const session = { ...stored.session, player };
    store.setState({ session, now: savedAt });
    return session;
  }

  async function startSession(workoutId: string): Promise<void> {
    if (store.getState().session) {
      throw new UserFacingError('Another workout is in progress');
    }
    const workout = await getWorkout(database, workoutId);
    const now = clock.now();
    const session = {
      id: random.createId(),
      workoutId,
      workoutName: workout.name,
      localDate: toLocalDate(now),
      player: createPlayer(workout.blocks, now),
    };
    await database
      .runTransaction(transaction => insertActiveSession(transaction, session))
      .catch(throwSaveError);
    unsavedEvents = [];
    store.setState({ session, endedSession: null, now, clockOffsetMs: 0 });
  }

  /** Returns whether the player changed. */
  function updatePlayer(action?: PlayerAction): boolean {
    const { session, ...state } = store.getState();
    if (!session) {
      return false;
    }
    const time = advanceClock(state, clock.now());
    let player = advancePlayer(session.player, time.now);
    if (action) {
      const event = { action, occurredAt: time.now };
      unsavedEvents.push(event);
      player = applyEvent(player, event);
    }
    const isChanged = player !== session.player;
    store.setState({
      ...time,
      session: isChanged ? { ...session, player } : session,
    });
    return isChanged;
  }

  async function closeSession(
    session: ActiveSession,
    outcome: SessionOutcome,
  ): Promise<void> {
    const { now } = store.getState();
    await database.runTransaction(transaction =>
      outcome === 'logged'
        ? logActiveSession(transaction, session, now, random.createId)
        : deleteSession(transaction, session.id),
    );
    if (outcome === 'logged') {
      onSessionLogged();
    }
    const endedSession = { ...session, outcome };
    store.setState({ session: null, endedSession, hasSaveFailed: false });
  }

  async function discardSession(): Promise<void> {
    const { session } = store.getState();
    if (session) {
      await closeSession(session, 'discarded').catch(throwSaveError);
    }
  }

  async function writeChanges(): Promise<void> {
    const { session, now } = store.getState();
    if (!session) {
      return;
    }
    const { endedAt, results } = session.player;
    if (endedAt !== null) {
      await closeSession(session, results.length > 0 ? 'logged' : 'empty');
      return;
    }
    const events = [...unsavedEvents];
    await database.runTransaction(transaction =>
      saveProgress(transaction, session, events, now),
    );
    // More events can arrive during the write.
    unsavedEvents = unsavedEvents.slice(events.length);
    store.setState({ hasSaveFailed: false });
  }

  function saveChanges(): Promise<void> {
    return mutex
      .runExclusive(writeChanges)
      .catch(() => store.setState({ hasSaveFailed: true }));
  }

  const store: StoreApi<SessionState> = createStore<SessionState>(() => ({
    session: null,
    endedSession: null,
    hasSaveFailed: false,
    now: 0,
    clockOffsetMs: 0,
    actions: {
      restoreSession: () => mutex.runExclusive(restoreSession),
      startSession: id => mutex.runExclusive(() => startSession(id)),
      handleTick() {
        if (updatePlayer()) {
          saveChanges();
        }
      },
      dispatchAction(action) {
        updatePlayer(action);
        return saveChanges();
      },
      saveChanges,
      discardSession: () => mutex.runExclusive(discardSession),
    },
  }));
  return store;
}
