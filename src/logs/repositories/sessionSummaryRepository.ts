import { and, between, desc, eq, isNotNull, type SQL } from 'drizzle-orm';
import type { PageRange, Queryable } from '../../database/database';
import { exercises } from '../../database/schema/exercises';
import { personalRecords, sessions, setLogs } from '../../database/schema/logs';
import { EXERCISE_SUMMARY_COLUMNS } from '../../exercises/repositories/exerciseRepository';
import type { LocalDate } from '../../utils/localDate';
import type { SessionSummary } from '../models/session';
import { IS_COMPLETED } from './sessionRepository';

/** Lists one page of completed sessions, newest first. */
export async function listSessionSummaries(
  database: Queryable,
  { limit, offset }: PageRange,
  condition?: SQL,
): Promise<SessionSummary[]> {
  const isSessionSet = eq(setLogs.sessionId, sessions.id);
  const firstExerciseId = database
    .select({ id: setLogs.exerciseId })
    .from(setLogs)
    .where(isSessionSet)
    .orderBy(setLogs.sequenceIndex)
    .limit(1);
  return database
    .select({
      id: sessions.id,
      workoutId: sessions.workoutId,
      workoutName: sessions.workoutName,
      startedAt: sessions.startedAt,
      localDate: sessions.localDate,
      activeDurationSec: sessions.activeDurationSec,
      setCount: database.$count(setLogs, isSessionSet),
      recordCount: database.$count(
        personalRecords,
        and(
          eq(personalRecords.sessionId, sessions.id),
          isNotNull(personalRecords.previousValue),
        ),
      ),
      firstExercise: EXERCISE_SUMMARY_COLUMNS,
    })
    .from(sessions)
    .leftJoin(exercises, eq(exercises.id, firstExerciseId))
    .where(and(IS_COMPLETED, condition))
    .orderBy(desc(sessions.localDate), desc(sessions.startedAt))
    .limit(limit)
    .offset(offset);
}

/** The completed sessions that started on `localDate`, earliest first. */
export async function listDaySessions(
  database: Queryable,
  localDate: LocalDate,
): Promise<SessionSummary[]> {
  const summaries = await listSessionSummaries(
    database,
    { limit: Number.MAX_SAFE_INTEGER, offset: 0 },
    eq(sessions.localDate, localDate),
  );
  return summaries.reverse();
}

/** The days with a completed session, ascending. Both bounds are inclusive. */
export async function listTrainedDays(
  database: Queryable,
  firstDate: LocalDate,
  lastDate: LocalDate,
): Promise<LocalDate[]> {
  const rows = await database
    .selectDistinct({ localDate: sessions.localDate })
    .from(sessions)
    .where(and(IS_COMPLETED, between(sessions.localDate, firstDate, lastDate)))
    .orderBy(sessions.localDate);
  return rows.map(row => row.localDate);
}

export async function findFirstLoggedDay(
  database: Queryable,
): Promise<LocalDate | null> {
  const [row] = await database
    .select({ localDate: sessions.localDate })
    .from(sessions)
    .where(IS_COMPLETED)
    .orderBy(sessions.localDate)
    .limit(1);
  return row?.localDate ?? null;
}
