import { z } from 'zod';
import { MAX_BLOCK_COUNT } from '../../constants/limits';
import type { ExerciseSummary } from '../../exercises/models/exercise';
import { nameSchema } from '../../utils/textSchemas';
import { blockSchema } from './block';

/** Keys of the theme's palette. */
export const COLOR_TAGS = [
  'lime',
  'pink',
  'blue',
  'purple',
  'yellow',
  'teal',
  'orange',
] as const;
export type ColorTag = (typeof COLOR_TAGS)[number];

export const NO_BLOCKS_MESSAGE = 'Add at least one exercise';
export const BLOCK_LIMIT_MESSAGE = `A workout can have up to ${MAX_BLOCK_COUNT} blocks`;

export const workoutSchema = z.object({
  id: z.uuid(),
  name: nameSchema,
  color: z.enum(COLOR_TAGS),
  isGenerated: z.boolean(),
  /** The criteria of a generated workout. The generator validates them. */
  generatorParams: z.record(z.string(), z.unknown()).nullable(),
  createdAt: z.int(),
  updatedAt: z.int(),
  blocks: z
    .array(blockSchema)
    .min(1, NO_BLOCKS_MESSAGE)
    .max(MAX_BLOCK_COUNT, BLOCK_LIMIT_MESSAGE),
});
export type Workout = z.infer<typeof workoutSchema>;

/** What a card or a list row shows of a workout. */
export interface WorkoutSummary extends Pick<Workout, 'id' | 'name' | 'color'> {
  estimatedDurationSec: number;
  exerciseCount: number;
  previewExercises: ExerciseSummary[];
}
