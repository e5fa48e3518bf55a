import type { BodyPart } from '../models/categories';
import type { Exercise } from '../models/exercise';
import type { MovementPattern } from '../models/movementPattern';

/** The regions are slugs of react-native-body-highlighter. */
const DEFAULT_REGIONS = {
  chest: ['chest'],
  back: ['upper-back', 'lower-back', 'trapezius'],
  shoulders: ['deltoids'],
  biceps: ['biceps'],
  triceps: ['triceps'],
  forearms: ['forearm'],
  core: ['abs', 'obliques'],
  glutes: ['gluteal'],
  hips: ['adductors'],
  quads: ['quadriceps'],
  hamstrings: ['hamstring'],
  calves: ['calves'],
  neck: ['neck'],
} as const;

type MuscleRegion =
  (typeof DEFAULT_REGIONS)[keyof typeof DEFAULT_REGIONS][number] | 'tibialis';

/** Replaces the default for a body part that spans muscles with different actions. */
type RegionOverrides = Partial<Record<BodyPart, MuscleRegion[]>>;

const OVERRIDES_BY_PATTERN = new Map<MovementPattern | null, RegionOverrides>([
  ['backExtension', { back: ['lower-back'] }],
  ['hipAbduction', { hips: ['gluteal'] }],
  ['horizontalPull', { back: ['upper-back', 'trapezius'] }],
  ['pullover', { back: ['upper-back'] }],
  ['reverseFly', { back: ['upper-back', 'trapezius'] }],
  ['shoulderRaise', { back: ['trapezius'] }],
  ['shrug', { back: ['trapezius'] }],
  ['verticalPull', { back: ['upper-back'] }],
]);

/** Keyed by `illustrationSlug`, which a duplicate keeps. */
const OVERRIDES_BY_SLUG = new Map<string | null, RegionOverrides>([
  ['figure-four-stretch', { hips: ['gluteal'] }],
  ['pigeon-pose', { hips: ['gluteal'] }],
  ['standing-it-band-stretch', { hips: ['gluteal'] }],
  ['knee-to-chest-stretch', { back: ['lower-back'] }],
  ['pelvic-tilt', { back: ['lower-back'] }],
  ['shoulder-blade-squeeze', { back: ['upper-back', 'trapezius'] }],
  ['upper-back-foam-roll', { back: ['upper-back', 'trapezius'] }],
  ['upper-back-stretch', { back: ['upper-back', 'trapezius'] }],
  ['tibialis-raise', { calves: ['tibialis'] }],
]);

/** The regions of the muscle map that `bodyPart` means in `exercise`. */
export function listMuscleRegions(
  exercise: Exercise,
  bodyPart: BodyPart,
): readonly MuscleRegion[] {
  if (bodyPart === 'full-body') {
    return Object.values(DEFAULT_REGIONS).flat();
  }
  return (
    OVERRIDES_BY_SLUG.get(exercise.illustrationSlug)?.[bodyPart] ??
    OVERRIDES_BY_PATTERN.get(exercise.movementPattern)?.[bodyPart] ??
    DEFAULT_REGIONS[bodyPart]
  );
}
