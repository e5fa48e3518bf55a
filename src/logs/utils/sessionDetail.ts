import { METRICS } from '../../exercises/models/metrics';
import { groupItems, sumBy } from '../../utils/collections';
import type {
  FlaggedRecord,
  LoggedExercise,
  PersonalRecord,
} from '../models/personalRecord';
import type {
  ExerciseLog,
  Session,
  SessionDetail,
  SetLog,
} from '../models/session';

function calculateVolumeKg({ exercise, sets }: ExerciseLog): number {
  return exercise.isAssisted
    ? 0
    : sumBy(sets, set => (set.reps ?? 0) * (set.weight ?? 0));
}

function listFlaggedRecords(
  { exercise }: ExerciseLog,
  records: readonly PersonalRecord[],
): FlaggedRecord[] {
  return records
    .filter(record => record.exerciseId === exercise.id)
    .sort((a, b) => METRICS.indexOf(a.metric) - METRICS.indexOf(b.metric))
    .flatMap(({ previousValue, ...record }) =>
      previousValue === null ? [] : { ...record, previousValue, exercise },
    );
}

/** `setLogs` are in session order, and each of `exercises` has at least one. */
export function buildSessionDetail(
  session: Session,
  exercises: readonly LoggedExercise[],
  setLogs: readonly SetLog[],
  records: readonly PersonalRecord[],
): SessionDetail {
  const setsByExerciseId = groupItems(setLogs, set => set.exerciseId);
  const exerciseLogs = exercises
    .map(exercise => ({
      exercise,
      sets: setsByExerciseId.get(exercise.id) ?? [],
    }))
    .sort((a, b) => a.sets[0].sequenceIndex - b.sets[0].sequenceIndex);
  return {
    ...session,
    exerciseLogs,
    setCount: setLogs.length,
    volumeKg: sumBy(exerciseLogs, calculateVolumeKg),
    records: exerciseLogs.flatMap(log => listFlaggedRecords(log, records)),
  };
}
