import { z } from 'zod';
import { MAX_NOTES_LENGTH } from '../../constants/limits';
import { formatNumber } from '../../utils/formatNumber';
import { nameSchema, notesSchema } from '../../utils/textSchemas';
import {
  BODY_PARTS,
  BODY_POSITIONS,
  DIFFICULTY_LEVELS,
  DISCIPLINES,
  EQUIPMENT,
  EXERCISE_TYPES,
  GENERATOR_STYLES,
} from './categories';
import { METRICS, setTargetSchema } from './metrics';
import { MOVEMENT_PATTERNS } from './movementPattern';

const instructionsSchema = z
  .array(z.string().min(1))
  .refine(
    steps => steps.join('\n').length <= MAX_NOTES_LENGTH,
    `Instructions can have up to ${formatNumber(MAX_NOTES_LENGTH)} characters`,
  );

/** The fields that describe a movement, independent of any device. */
export const exerciseDefinitionSchema = z.object({
  name: nameSchema,
  aliases: z.array(nameSchema),
  type: z.enum(EXERCISE_TYPES),
  bodyParts: z.array(z.enum(BODY_PARTS)),
  secondaryBodyParts: z.array(z.enum(BODY_PARTS)),
  /** Everything that the exercise requires. */
  equipment: z.array(z.enum(EQUIPMENT)),
  discipline: z.enum(DISCIPLINES).nullable(),
  difficultyLevel: z.enum(DIFFICULTY_LEVELS),
  movementPattern: z.enum(MOVEMENT_PATTERNS).nullable(),
  bodyPosition: z.enum(BODY_POSITIONS),
  generatorStyles: z.array(z.enum(GENERATOR_STYLES)),
  /** The target fields that the editor shows by default. */
  targetMetrics: z.array(z.enum(METRICS)).min(1),
  defaultTarget: setTargetSchema,
  isCompound: z.boolean(),
  /** `reps` is per side; `timeSec` covers both sides. */
  isPerSide: z.boolean(),
  isHighImpact: z.boolean(),
  /** `weight` is assistance, so a lower value is better. */
  isAssisted: z.boolean(),
  instructions: instructionsSchema,
  notes: notesSchema.nullable(),
});

export const exerciseSchema = exerciseDefinitionSchema.extend({
  id: z.uuid(),
  /** Permanent key of a built-in exercise; null for a custom one. */
  slug: z.string().nullable(),
  isBuiltIn: z.boolean(),
  /** Selects bundled pictures. A duplicate keeps the value of its source. */
  illustrationSlug: z.string().nullable(),
  /** Relative to the photo directory. Takes precedence over the illustration. */
  photoFileName: z.string().nullable(),
  /** Epoch milliseconds, like every timestamp in the app. */
  createdAt: z.int(),
  deletedAt: z.int().nullable(),
});
export type Exercise = z.infer<typeof exerciseSchema>;

/** The fields that a list row needs to show an exercise's name and picture. */
export type ExerciseSummary = Pick<
  Exercise,
  'id' | 'name' | 'type' | 'illustrationSlug' | 'photoFileName'
>;

export const exercisePreferenceSchema = z.object({
  exerciseId: z.uuid(),
  isFavorite: z.boolean(),
  /** Excluded from generated workouts. */
  isExcluded: z.boolean(),
});
export type ExercisePreference = z.infer<typeof exercisePreferenceSchema>;
