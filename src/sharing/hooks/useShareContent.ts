import { useMemo } from 'react';
import { useExerciseLibrary } from '../../exercises/hooks/useExerciseLibrary';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { findWorkout } from '../../workouts/repositories/workoutRepository';
import type { SharePayload } from '../models/sharePayload';
import { findWorkoutShare } from '../repositories/shareRepository';
import { buildPayload, createSnapshot } from '../utils/payloadFormat';

export interface ShareContent {
  workoutId: string;
  /** What publishing would send now. */
  payload: SharePayload;
  /** Null until the workout is published. */
  code: string | null;
  hasChangedSincePublishing: boolean;
}

/** Returns undefined while loading, and null if the workout was deleted. */
export function useShareContent(
  workoutId: string,
): ShareContent | null | undefined {
  const library = useExerciseLibrary();
  const stored = useDatabaseQuery({
    key: ['workoutShare', workoutId],
    entities: ['workouts', 'shares'],
    read: async database => ({
      workout: await findWorkout(database, workoutId),
      share: await findWorkoutShare(database, workoutId),
    }),
  });
  return useMemo(() => {
    if (!library || !stored) {
      return undefined;
    }
    const { workout, share } = stored;
    if (!workout) {
      return null;
    }
    const payload = buildPayload(workout, library.getExercise);
    return {
      workoutId: workout.id,
      payload,
      code: share?.code ?? null,
      hasChangedSincePublishing:
        share !== null && share.snapshot !== createSnapshot(payload),
    };
  }, [library, stored]);
}
