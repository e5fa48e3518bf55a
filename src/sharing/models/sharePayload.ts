import { z } from 'zod';
import { MAX_BLOCK_COUNT, MAX_CIRCUIT_SIZE } from '../../constants/limits';
import { exerciseSchema } from '../../exercises/models/exercise';
import { nameSchema } from '../../utils/textSchemas';
import { blockTemplateSchema } from '../../workouts/models/block';
import { COLOR_TAGS } from '../../workouts/models/workout';
import { listExerciseIds } from '../../workouts/utils/blockIds';

export const PAYLOAD_VERSION = 1;

export const BYTES_PER_MEBIBYTE = 1024 * 1024;
export const MAX_PAYLOAD_BYTES = 1 * BYTES_PER_MEBIBYTE;
export const MAX_PHOTO_BYTES = 5 * BYTES_PER_MEBIBYTE;
export const MAX_PHOTOS_PER_SHARE = 100;

export const PHOTO_URL_PREFIX = '/media/';

/** Relative to the API's address, so a payload cannot name another host. */
export const photoUrlSchema: z.ZodType<string, string> = z.templateLiteral([
  PHOTO_URL_PREFIX,
  z.uuid(),
]);

/**
 * `id` and `photoFileName` are those of the sender's device. The recipient only
 * compares them, and never stores them.
 */
const sharedExerciseSchema = exerciseSchema
  .omit({ slug: true, createdAt: true, deletedAt: true })
  .extend({ photoUrl: photoUrlSchema.nullable() });
export type SharedExercise = z.infer<typeof sharedExerciseSchema>;

const payloadFieldsSchema = z.object({
  version: z.literal(PAYLOAD_VERSION),
  name: nameSchema,
  color: z.enum(COLOR_TAGS),
  blocks: z.array(blockTemplateSchema).min(1).max(MAX_BLOCK_COUNT),
  exercises: z
    .array(sharedExerciseSchema)
    .max(MAX_BLOCK_COUNT * MAX_CIRCUIT_SIZE),
});
export type SharePayload = z.infer<typeof payloadFieldsSchema>;

export function listPhotoUrls({ exercises }: SharePayload): string[] {
  return exercises.flatMap(exercise => exercise.photoUrl ?? []);
}

function hasMatchingExercises({ blocks, exercises }: SharePayload): boolean {
  const usedIds = listExerciseIds(blocks);
  const embeddedIds = new Set(exercises.map(exercise => exercise.id));
  return (
    exercises.length === usedIds.length &&
    usedIds.every(exerciseId => embeddedIds.has(exerciseId))
  );
}

export const sharePayloadSchema = payloadFieldsSchema
  .refine(
    hasMatchingExercises,
    'exercises must have exactly one entry for each exerciseId in blocks',
  )
  .refine(
    payload => listPhotoUrls(payload).length <= MAX_PHOTOS_PER_SHARE,
    `At most ${MAX_PHOTOS_PER_SHARE} exercises can have a photoUrl`,
  );
