import { z } from 'zod';
import type {
  Exercise,
  ExerciseSummary,
} from '../../exercises/models/exercise';
import {
  METRICS,
  type Metric,
  type SetValues,
} from '../../exercises/models/metrics';
import type { LocalDate } from '../../utils/localDate';

/** The fields of an exercise that decide which of its results is the best. */
export type RecordRules = Pick<Exercise, 'id' | 'targetMetrics' | 'isAssisted'>;

export type LoggedExercise = ExerciseSummary & RecordRules;

/** A set log with the start of its session. */
export interface DatedSet extends SetValues {
  id: string;
  sessionId: string;
  startedAt: number;
  localDate: LocalDate;
}

export interface PersonalRecord {
  exerciseId: string;
  metric: Metric;
  /** In reps, kg, s or km. */
  value: number;
  /** The best that `value` beat. Null for a baseline, which is not flagged. */
  previousValue: number | null;
  sessionId: string;
  setLogId: string;
  /** The start of the session. */
  achievedAt: number;
}

export interface DatedRecord extends PersonalRecord {
  localDate: LocalDate;
}

/** A record that beat an earlier best. */
export interface FlaggedRecord extends PersonalRecord {
  previousValue: number;
  exercise: ExerciseSummary;
}

export const trackedExerciseSchema = z.object({
  exerciseId: z.uuid(),
  metric: z.enum(METRICS),
});
export type TrackedExercise = z.infer<typeof trackedExerciseSchema>;

/** What a row of the PR tab shows. */
export interface TrackedExerciseSummary {
  exercise: LoggedExercise;
  metric: Metric;
  /** Null until the metric has a result. */
  best: DatedRecord | null;
  /** The best of each recent session, oldest first. */
  trend: number[];
}
