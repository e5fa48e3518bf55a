import { and, between, desc, eq } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { sessions, setLogs } from '../../database/schema/logs';
import type { Exercise } from '../../exercises/models/exercise';
import type { SetTarget } from '../../exercises/models/metrics';
import { isWeighted } from '../utils/exerciseTraits';

/** For a target of 10 reps, logged sets of 8 to 12 reps are similar. */
const SIMILARITY_TOLERANCE = 0.25;

/**
 * Gives `sets` the weight of the last logged set of `exercise` with similar
 * reps or time. Sets that have a weight already are returned unchanged.
 */
export async function applyLastWeight(
  database: Queryable,
  exercise: Exercise,
  sets: SetTarget[],
): Promise<SetTarget[]> {
  const { reps, timeSec, weight } = sets[0];
  const amount = reps ?? timeSec;
  const acceptsWeight = isWeighted(exercise) || exercise.type === 'strength';
  if (!acceptsWeight || amount === null || weight !== null) {
    return sets;
  }
  const lastSets = await database
    .select({ weight: setLogs.weight })
    .from(setLogs)
    .innerJoin(sessions, eq(sessions.id, setLogs.sessionId))
    .where(
      and(
        eq(setLogs.exerciseId, exercise.id),
        eq(sessions.state, 'completed'),
        between(
          reps === null ? setLogs.timeSec : setLogs.reps,
          amount * (1 - SIMILARITY_TOLERANCE),
          amount * (1 + SIMILARITY_TOLERANCE),
        ),
      ),
    )
    .orderBy(desc(setLogs.completedAt), desc(setLogs.sequenceIndex))
    .limit(1);
  return sets.map(set => ({ ...set, weight: lastSets.at(0)?.weight ?? null }));
}
