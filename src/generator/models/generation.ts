import type { BodyPart } from '../../exercises/models/categories';
import type { Exercise } from '../../exercises/models/exercise';
import type { SetTarget } from '../../exercises/models/metrics';
import type { BlockPhase, BlockTemplate } from '../../workouts/models/block';
import type { Criteria } from './criteria';

/** Everything that decides whether an exercise may appear in a draft. */
export interface MatchRequest {
  exercises: readonly Exercise[];
  criteria: Criteria;
  excludedIds?: ReadonlySet<string>;
}

/** An exercise that the next draft keeps, with its phase and its sets. */
export interface ExerciseLock {
  phase: BlockPhase;
  sets: SetTarget[];
  /** A circuit item joins a new circuit. Any other item becomes a single. */
  isCircuitItem: boolean;
}

export interface GenerationRequest extends MatchRequest {
  seed: number;
  favoriteIds?: ReadonlySet<string>;
  /** The body parts trained in the last 48 hours. */
  recentBodyParts?: readonly BodyPart[];
  /** The exercises of the draft that this one replaces. */
  previousIds?: ReadonlySet<string>;
  locksByExerciseId?: ReadonlyMap<string, ExerciseLock>;
}

export interface GeneratedBlocks {
  status: 'ok' | 'outsideTolerance';
  blocks: BlockTemplate[];
  matchCount: number;
}

export type GenerationResult =
  GeneratedBlocks | { status: 'notEnoughExercises' };
