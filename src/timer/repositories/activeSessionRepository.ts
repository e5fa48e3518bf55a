import { eq } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { insertRows } from '../../database/insertRows';
import { sessions } from '../../database/schema/logs';
import { playerEvents, playerWorkouts } from '../../database/schema/timer';
import type { Session } from '../../logs/models/session';
import {
  completeSession,
  saveSession,
} from '../../logs/repositories/sessionRepository';
import { createSetLogs } from '../../logs/utils/createSetLogs';
import type { ActiveSession } from '../models/activeSession';
import type { PlayerEvent } from '../models/player';
import { applyEvent } from '../utils/applyEvent';
import { getActiveDurationSec, getPlayerTime } from '../utils/playerTime';
import { toCompletedSet } from '../utils/setResults';
import { countSets } from '../utils/stepQueries';
import { advancePlayer, createPlayer } from '../utils/stepTransitions';

function toSession({ player, ...fields }: ActiveSession, now: number): Session {
  return {
    ...fields,
    state: player.pausedAt === null ? 'running' : 'paused',
    startedAt: player.startedAt,
    endedAt: getPlayerTime(player, now),
    activeDurationSec: getActiveDurationSec(player, now),
    plannedSetCount: null,
    notes: null,
  };
}

export async function insertActiveSession(
  transaction: Queryable,
  session: ActiveSession,
): Promise<void> {
  const { blocks, startedAt } = session.player;
  await saveSession(transaction, toSession(session, startedAt));
  await transaction
    .insert(playerWorkouts)
    .values({ sessionId: session.id, blocks: [...blocks] });
}

/** Writes the same amount however long the workout is. */
export async function saveProgress(
  transaction: Queryable,
  session: ActiveSession,
  newEvents: readonly PlayerEvent[],
  now: number,
): Promise<void> {
  await saveSession(transaction, toSession(session, now));
  const eventRows = newEvents.map(event => ({
    ...event,
    sessionId: session.id,
  }));
  await insertRows(transaction, playerEvents, eventRows);
}

/** The unfinished session, replayed up to its last save. */
export async function findActiveSession(
  database: Queryable,
): Promise<{ session: ActiveSession; savedAt: number } | null> {
  const [row] = await database
    .select({
      id: sessions.id,
      workoutId: sessions.workoutId,
      workoutName: sessions.workoutName,
      localDate: sessions.localDate,
      startedAt: sessions.startedAt,
      savedAt: sessions.endedAt,
      blocks: playerWorkouts.blocks,
    })
    .from(playerWorkouts)
    .innerJoin(sessions, eq(sessions.id, playerWorkouts.sessionId));
  if (!row) {
    return null;
  }
  const { blocks, startedAt, savedAt, ...fields } = row;
  const events = await database
    .select()
    .from(playerEvents)
    .where(eq(playerEvents.sessionId, row.id))
    .orderBy(playerEvents.id);
  const player = events.reduce(applyEvent, createPlayer(blocks, startedAt));
  return {
    session: { ...fields, player: advancePlayer(player, savedAt) },
    savedAt,
  };
}

export async function logActiveSession(
  transaction: Queryable,
  session: ActiveSession,
  now: number,
  createId: () => string,
): Promise<void> {
  const { results, steps } = session.player;
  await completeSession(
    transaction,
    { ...toSession(session, now), plannedSetCount: countSets(steps) },
    createSetLogs(session.id, results.map(toCompletedSet), createId),
  );
  await transaction
    .delete(playerWorkouts)
    .where(eq(playerWorkouts.sessionId, session.id));
}
