import { z } from 'zod';
import { exerciseSchema } from './exercise';
import { METRICS } from './metrics';

/** A custom exercise as the form holds it, before validation. */
const exerciseDraftSchema = exerciseSchema.extend({
  name: z.string(),
  /** Separated by commas. */
  aliases: z.string(),
  /** One step per line. */
  instructions: z.string(),
  notes: z.string(),
  targetMetrics: z.array(z.enum(METRICS)),
  /** Replaces `photoFileName`. It becomes a file only when the draft is saved. */
  newPhotoBase64: z.string().nullable(),
});
export type ExerciseDraft = z.infer<typeof exerciseDraftSchema>;

/**
 * The draft of a form that opened another app. Android can end this app behind
 * the camera, and iOS does when its camera permission changes.
 */
export const STORED_EXERCISE_DRAFT = {
  key: 'exerciseDraft',
  schema: exerciseDraftSchema,
};
