import { z } from 'zod';
import {
  MAX_DISTANCE_KM,
  MAX_REPS,
  MAX_REST_SEC,
  MAX_TIME_SEC,
  MAX_WEIGHT_KG,
} from '../../constants/limits';

/** In display order. */
export const METRICS = ['reps', 'distance', 'time', 'weight'] as const;
export type Metric = (typeof METRICS)[number];

/** The metric that shows an exercise's progress most clearly comes first. */
export const METRICS_BY_RELEVANCE: Metric[] = [
  'weight',
  'distance',
  'reps',
  'time',
];

export const METRIC_LABELS: Record<Metric, string> = {
  reps: 'Reps',
  distance: 'Distance',
  time: 'Time',
  weight: 'Weight',
};

/** The measured values of one set. `weight` is in kg and `distance` in km. */
export const setValuesSchema = z.object({
  reps: z.int().min(0).max(MAX_REPS).nullable().default(null),
  weight: z.number().min(0).max(MAX_WEIGHT_KG).nullable().default(null),
  timeSec: z.int().min(0).max(MAX_TIME_SEC).nullable().default(null),
  distance: z.number().min(0).max(MAX_DISTANCE_KM).nullable().default(null),
});
export type SetValues = z.infer<typeof setValuesSchema>;

export const setTargetSchema = setValuesSchema.extend({
  restSec: z.int().min(0).max(MAX_REST_SEC),
});
export type SetTarget = z.infer<typeof setTargetSchema>;

export const FIELD_BY_METRIC = {
  reps: 'reps',
  distance: 'distance',
  time: 'timeSec',
  weight: 'weight',
} as const satisfies Record<Metric, keyof SetValues>;
