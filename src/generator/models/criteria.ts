import { z } from 'zod';
import {
  BODY_PARTS,
  DIFFICULTY_LEVELS,
  DISCIPLINES,
  EQUIPMENT,
  EXERCISE_TYPES,
  GENERATOR_STYLES,
  type DifficultyLevel,
} from '../../exercises/models/categories';

export const MIN_DURATION_MINUTES = 5;
export const MAX_DURATION_MINUTES = 120;
export const MIN_MATCH_COUNT = 3;
export const DEFAULT_MAX_LEVEL: DifficultyLevel = 'intermediate';

/** An empty list means any. */
const criteriaSchema = z.object({
  style: z.enum(GENERATOR_STYLES),
  durationMinutes: z.int().min(MIN_DURATION_MINUTES).max(MAX_DURATION_MINUTES),
  bodyParts: z.array(z.enum(BODY_PARTS)),
  /** What the user has. An exercise must require nothing else. */
  equipment: z.array(z.enum(EQUIPMENT)),
  exerciseTypes: z.array(z.enum(EXERCISE_TYPES)),
  maxLevel: z.enum(DIFFICULTY_LEVELS).optional(),
  discipline: z.enum(DISCIPLINES).optional(),
  excludesJumping: z.boolean().optional(),
  includesWarmUp: z.boolean().optional(),
  includesCoolDown: z.boolean().optional(),
});
export type Criteria = z.infer<typeof criteriaSchema>;

export const DEFAULT_CRITERIA: Criteria = {
  style: 'hiit',
  durationMinutes: 20,
  bodyParts: [],
  equipment: [],
  exerciseTypes: [],
};

export const STORED_CRITERIA = {
  key: 'generatorCriteria',
  schema: criteriaSchema,
};

/** The `generatorParams` of a generated workout. */
export const generatorParamsSchema = criteriaSchema.extend({
  /** Present if no draft was within the duration tolerance. */
  durationMismatch: z
    .object({ matchCount: z.int(), estimatedSec: z.int() })
    .optional(),
});
export type GeneratorParams = z.infer<typeof generatorParamsSchema>;
