import type { SetValues } from '../../exercises/models/metrics';
import type { Block } from '../../workouts/models/block';
import type { RestStep, WorkStep } from '../../workouts/models/step';

export const TICK_INTERVAL_MS = 250;
export const LEAD_IN_SEC = 5;
export const REST_EXTENSION_SEC = 15;

export interface SetStep extends WorkStep {
  id: number;
  /** `target` with the user's corrections. */
  values: SetValues;
}

interface LeadInStep {
  kind: 'leadIn';
  durationSec: number;
}

/** Steps are never removed, so the next free `id` is the number of steps. */
export type PlayerStep = SetStep | ((RestStep | LeadInStep) & { id: number });

export interface SetResult {
  set: SetStep;
  durationSec: number;
  completedAt: number;
}

export interface Player {
  /** The workout as it was at the start. */
  blocks: readonly Block[];
  steps: readonly PlayerStep[];
  stepIndex: number;
  /** Moves forward by the length of each pause. */
  stepStartedAt: number;
  /** Added to the current rest. */
  extraRestSec: number;
  /** Also counts a restart of the same step. */
  transitionCount: number;
  /** At most one per set. A result can be replaced, but never moves. */
  results: readonly SetResult[];
  startedAt: number;
  pausedAt: number | null;
  /** Excludes the current pause. */
  pausedDurationMs: number;
  endedAt: number | null;
}

export type SetCorrection = Partial<Omit<SetValues, 'timeSec'>>;

export type PlayerAction =
  | { type: 'pause' | 'resume' | 'done' | 'skip' | 'back' | 'end' }
  | { type: 'extendRest' }
  | { type: 'addSet' | 'postponeBlock'; blockIndex: number }
  | { type: 'correctSet'; setId: number; correction: SetCorrection };

export interface PlayerEvent {
  action: PlayerAction;
  occurredAt: number;
}

/** A player at an instant. */
export interface PlayerSnapshot {
  player: Player;
  now: number;
}
