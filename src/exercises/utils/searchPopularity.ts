import type { Exercise } from '../models/exercise';

/** The exercises that most people mean by an ambiguous query, most common first. */
export const POPULAR_SLUGS = [
  'barbell-bench-press',
  'barbell-back-squat',
  'deadlift',
  'pull-up',
  'push-up',
  'lat-pulldown',
  'barbell-overhead-press',
  'dumbbell-biceps-curl',
  'dumbbell-lateral-raise',
  'triceps-pushdown',
  'bent-over-barbell-row',
  'leg-press',
  'leg-extension',
  'romanian-deadlift',
  'dumbbell-bench-press',
  'incline-barbell-bench-press',
  'incline-dumbbell-bench-press',
  'seated-cable-row',
  'dumbbell-shoulder-press',
  'lying-leg-curl',
  'hammer-curl',
  'face-pull',
  'dip',
  'chin-up',
  'plank',
  'running',
  'barbell-hip-thrust',
  'single-arm-dumbbell-row',
  'dumbbell-chest-fly',
  'cable-crossover',
  'barbell-biceps-curl',
  'barbell-skull-crusher',
  'bulgarian-split-squat',
  'front-squat',
  'goblet-squat',
  'forward-lunge',
  'crunch',
  'sit-up',
  'glute-bridge',
  'standing-calf-raise',
  'kettlebell-swing',
  'burpee',
  'mountain-climber',
  'jumping-jack',
  'russian-twist',
  'downward-facing-dog',
];

const MIN_RARITY = 0.35;
const RARITY_STEP = 0.01;

const RARITY_BY_SLUG = new Map<Exercise['slug'], number>(
  POPULAR_SLUGS.map((slug, index) => [slug, MIN_RARITY + index * RARITY_STEP]),
);

/** A cost factor: lowest for the most popular exercise, 1 for an unlisted one. */
export function getRarity({ slug }: Exercise): number {
  return RARITY_BY_SLUG.get(slug) ?? 1;
}
