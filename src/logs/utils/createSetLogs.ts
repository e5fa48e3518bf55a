import type { CompletedSet, SetLog } from '../models/session';

/** Gives ids and positions to `sets`, which are in the order of completion. */
export function createSetLogs(
  sessionId: string,
  sets: readonly CompletedSet[],
  createId: () => string,
): SetLog[] {
  const setCountsByExerciseId = new Map<string, number>();
  return sets.map((set, sequenceIndex) => {
    const setIndex = setCountsByExerciseId.get(set.exerciseId) ?? 0;
    setCountsByExerciseId.set(set.exerciseId, setIndex + 1);
    // Spreading `set` would multiply the memory that a large restore allocates.
    return {
      id: createId(),
      sessionId,
      exerciseId: set.exerciseId,
      setIndex,
      sequenceIndex,
      reps: set.reps,
      weight: set.weight,
      timeSec: set.timeSec,
      distance: set.distance,
      completedAt: set.completedAt,
    };
  });
}
