import { z } from 'zod';
import type { Exercise } from '../../exercises/models/exercise';
import { UserFacingError } from '../../utils/UserFacingError';
import type { Workout } from '../../workouts/models/workout';
import { listExerciseIds } from '../../workouts/utils/blockIds';
import { ShareApiError } from '../models/ShareApiError';
import {
  MAX_PAYLOAD_BYTES,
  MAX_PHOTOS_PER_SHARE,
  PAYLOAD_VERSION,
  sharePayloadSchema,
  type SharePayload,
} from '../models/sharePayload';

const newerPayloadSchema = z.object({
  version: z.number().gt(PAYLOAD_VERSION),
});

/** Every `photoUrl` is null. The schema strips the fields that are not shared. */
export function buildPayload(
  workout: Workout,
  getExercise: (exerciseId: string) => Exercise,
): SharePayload {
  return sharePayloadSchema.parse({
    ...workout,
    version: PAYLOAD_VERSION,
    exercises: listExerciseIds(workout.blocks).map(exerciseId => ({
      ...getExercise(exerciseId),
      photoUrl: null,
    })),
  });
}

/** Omits built-in exercises, so that a catalog update is not a change. */
export function createSnapshot(payload: SharePayload): string {
  const exercises = payload.exercises.filter(exercise => !exercise.isBuiltIn);
  return JSON.stringify({ ...payload, exercises });
}

/** Refuses a payload before its photos are uploaded. */
export function assertWithinLimits(payload: SharePayload): void {
  const { length: byteCount } = new TextEncoder().encode(
    JSON.stringify(payload),
  );
  if (byteCount > MAX_PAYLOAD_BYTES) {
    throw new ShareApiError('tooLarge');
  }
  const { length: photoCount } = payload.exercises.filter(
    exercise => exercise.photoFileName,
  );
  if (photoCount > MAX_PHOTOS_PER_SHARE) {
    throw new UserFacingError(
      `A shared workout can have up to ${MAX_PHOTOS_PER_SHARE} photos.`,
    );
  }
}

export function parsePayload(json: unknown): SharePayload {
  if (newerPayloadSchema.safeParse(json).success) {
    throw new UserFacingError(
      'This workout is from a newer version of Repertoire. Update the app to import it.',
    );
  }
  const { data: payload, error } = sharePayloadSchema.safeParse(json);
  if (!payload) {
    throw new UserFacingError(
      'This workout couldn’t be read. Update the app, or ask for a new code.',
      { cause: error },
    );
  }
  return payload;
}
