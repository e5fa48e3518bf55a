import { z } from 'zod';
import type { ExerciseSummary } from '../../exercises/models/exercise';
import { setValuesSchema } from '../../exercises/models/metrics';
import { localDateSchema } from '../../utils/localDate';
import { nameSchema, notesSchema } from '../../utils/textSchemas';
import type { FlaggedRecord, LoggedExercise } from './personalRecord';

export const sessionSchema = z.object({
  id: z.uuid(),
  /** Null once the workout is deleted. */
  workoutId: z.uuid().nullable(),
  workoutName: nameSchema,
  /** An abandoned session is deleted, so that state is never stored. */
  state: z.enum(['running', 'paused', 'completed']),
  startedAt: z.int(),
  /** While the session is unfinished, the time of its last saved progress. */
  endedAt: z.int(),
  /** The calendar day on which the session started. */
  localDate: localDateSchema,
  /** Excludes pauses. */
  activeDurationSec: z.int().min(0),
  /** The number of sets that the timer had planned; null if logged by hand. */
  plannedSetCount: z.int().min(0).nullable(),
  notes: notesSchema.nullable(),
});
export type Session = z.infer<typeof sessionSchema>;

export const setLogSchema = setValuesSchema.extend({
  id: z.uuid(),
  sessionId: z.uuid(),
  exerciseId: z.uuid(),
  /** Position among the session's sets of this exercise. */
  setIndex: z.int().min(0),
  /** Position among all sets of the session. */
  sequenceIndex: z.int().min(0),
  completedAt: z.int(),
});
export type SetLog = z.infer<typeof setLogSchema>;

/** A finished set that has no id or position yet. */
export type CompletedSet = Omit<
  SetLog,
  'id' | 'sessionId' | 'setIndex' | 'sequenceIndex'
>;

/** What a list row shows of a completed session. */
export interface SessionSummary extends Pick<
  Session,
  | 'id'
  | 'workoutId'
  | 'workoutName'
  | 'startedAt'
  | 'localDate'
  | 'activeDurationSec'
> {
  setCount: number;
  recordCount: number;
  /** Null if the session has no sets. */
  firstExercise: ExerciseSummary | null;
}

export interface ExerciseLog {
  exercise: LoggedExercise;
  sets: SetLog[];
}

export interface SessionDetail extends Session {
  /** In the order of each exercise's first set. */
  exerciseLogs: ExerciseLog[];
  setCount: number;
  volumeKg: number;
  records: FlaggedRecord[];
}
