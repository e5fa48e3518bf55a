import type { SetValues } from '../../exercises/models/metrics';
import type { BlockKind, BlockPhase } from './block';

export interface WorkStep {
  kind: 'work';
  exerciseId: string;
  /** Counts down if `target.timeSec` is set, else waits for Done. */
  target: SetValues;
  blockIndex: number;
  blockKind: BlockKind;
  phase: BlockPhase;
  itemIndex: number;
  /** The set of a single or a superset, or the round of a circuit. */
  roundIndex: number;
  roundCount: number;
}

export interface RestStep {
  kind: 'rest';
  blockIndex: number;
  durationSec: number;
}

export type Step = WorkStep | RestStep;
