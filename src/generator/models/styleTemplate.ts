import type { Exercise } from '../../exercises/models/exercise';
import type { SetValues } from '../../exercises/models/metrics';
import type { MovementGroup } from '../../exercises/models/movementPattern';
import type { Criteria } from './criteria';

export interface Timing {
  /** The time of a timed set. */
  workSec: number;
  restSec: number;
}

/** The rules of one style. Each list is in order of preference. */
export interface StyleTemplate {
  /** Exercises per block. */
  blockSize: { min: number; max: number };
  /** Rounds of a circuit, or sets of a single exercise. */
  roundCounts: readonly number[];
  /** The limit when there are too few matches to fill the duration. */
  maxRoundCount: number;
  timings: readonly Timing[];
  restsBetweenBlocksSec: readonly number[];
  /**
   * The relative number of exercises per movement group, 1 if absent. Null if
   * the style balances body parts only.
   */
  groupRatios: Partial<Record<MovementGroup, number>> | null;
  /** If absent, every set lasts `workSec`. */
  createValues?: (
    exercise: Exercise,
    workSec: number,
    selectionIndex: number,
  ) => Partial<SetValues>;
  /** How poorly `exercise` suits the style, on the scale of `PENALTIES`. */
  getStylePenalty: (exercise: Exercise, criteria: Criteria) => number;
  /** How poorly `exercise` suits `selectionIndex`, on the same scale. */
  getIndexPenalty?: (exercise: Exercise, selectionIndex: number) => number;
  /** Orders the whole workout, ascending. Tiers never interleave. */
  getTier?: (exercise: Exercise) => number;
  /** Orders a tier, ascending, unless neighbors would share a body part. */
  getRank?: (exercise: Exercise) => number;
}
