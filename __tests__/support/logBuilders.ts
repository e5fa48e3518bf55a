import { randomUUID } from 'node:crypto';
import { setValuesSchema } from '../../src/exercises/models/metrics';
import { completeSession } from '../../src/logs/repositories/sessionRepository';
import { createSetLogs } from '../../src/logs/utils/createSetLogs';
import { toLocalDate } from '../../src/utils/localDate';
import { getBuiltIn } from './builders';

export const BENCH_PRESS = getBuiltIn('barbell-bench-press');

/** A session of 30 minutes. `start` is a local time such as "2027-01-04T18:00". */
export function buildLoggedSession(start, overrides = {}) {
  const startedAt = new Date(start).getTime();
  return {
    id: randomUUID(),
    workoutId: null,
    workoutName: 'Push day',
    state: 'completed',
    startedAt,
    endedAt: startedAt + 1_800_000,
    localDate: toLocalDate(startedAt),
    activeDurationSec: 1800,
    plannedSetCount: null,
    notes: null,
    ...overrides,
  };
}

/** `sets` are partial values, a minute apart. Their default exercise is the bench press. */
export async function logSession(database, start, sets, overrides = {}) {
  const session = buildLoggedSession(start, overrides);
  const completedSets = sets.map((set, index) => ({
    ...setValuesSchema.parse(set),
    exerciseId: (set.exercise ?? BENCH_PRESS).id,
    completedAt: session.startedAt + (index + 1) * 60_000,
  }));
  await completeSession(
    database,
    session,
    createSetLogs(session.id, completedSets, randomUUID),
  );
  return session;
}

/** Logs one bench press set of 5 reps for each entry of `weightsByStart`. */
export async function logBenchPresses(database, weightsByStart) {
  const sessions = [];
  for (const [start, weight] of Object.entries(weightsByStart)) {
    sessions.push(await logSession(database, start, [{ reps: 5, weight }]));
  }
  return sessions;
}

/** The DatedSets of one session, whose id is `start`. */
export function buildDatedSets(start, ...sets) {
  const { startedAt, localDate } = buildLoggedSession(start);
  return sets.map((set, index) => ({
    ...setValuesSchema.parse(set),
    id: `set ${index + 1}`,
    sessionId: start,
    startedAt,
    localDate,
  }));
}

export function buildChartPoint(start, value = 60, isRecord = false) {
  const { startedAt, localDate } = buildLoggedSession(start);
  return { startedAt, localDate, value, isRecord };
}
