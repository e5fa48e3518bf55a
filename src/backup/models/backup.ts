import { z } from 'zod';
import { scheduleSchema } from '../../calendar/models/schedule';
import {
  exercisePreferenceSchema,
  exerciseSchema,
} from '../../exercises/models/exercise';
import { STORED_CRITERIA } from '../../generator/models/criteria';
import { trackedExerciseSchema } from '../../logs/models/personalRecord';
import {
  sessionSchema,
  setLogSchema,
  type CompletedSet,
} from '../../logs/models/session';
import { settingsSchema } from '../../settings/models/settings';
import { workoutSchema } from '../../workouts/models/workout';

export const BACKUP_FORMAT = 'repertoire-backup';
export const BACKUP_VERSION = 1;

/** Epoch milliseconds that a Date can hold. */
const timestampSchema = z.int().min(-8.64e15).max(8.64e15);

/** Has no path separator and no leading dot, so it stays in its directory. */
const photoFileNameSchema = z.string().regex(/^[^./\\][^/\\]*$/);

/** A tuple, since field names would nearly double the size of a long history. */
export const backupSetSchema = z.tuple([
  setLogSchema.shape.exerciseId,
  setLogSchema.shape.completedAt,
  setLogSchema.shape.reps.unwrap(),
  setLogSchema.shape.weight.unwrap(),
  setLogSchema.shape.timeSec.unwrap(),
  setLogSchema.shape.distance.unwrap(),
]);
export type BackupSet = z.infer<typeof backupSetSchema>;

export function toCompletedSet(set: BackupSet): CompletedSet {
  const [exerciseId, completedAt, reps, weight, timeSec, distance] = set;
  return { exerciseId, completedAt, reps, weight, timeSec, distance };
}

export const backupSessionSchema = sessionSchema.extend({
  state: z.literal('completed'),
  startedAt: timestampSchema,
  endedAt: timestampSchema,
  /** In the order of completion. */
  sets: z.array(backupSetSchema),
});
export type BackupSession = z.infer<typeof backupSessionSchema>;

/** The fields that every version of backup.json has. */
export const backupHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().min(1),
});

export const backupSchema = backupHeaderSchema.extend({
  exportedAt: timestampSchema,
  settings: settingsSchema,
  generatorCriteria: STORED_CRITERIA.schema.nullable(),
  /** Every custom exercise, and the built-in ones that other fields refer to. */
  exercises: z.array(
    exerciseSchema.extend({ photoFileName: photoFileNameSchema.nullable() }),
  ),
  exercisePreferences: z.array(exercisePreferenceSchema),
  trackedExercises: z.array(trackedExerciseSchema),
  workouts: z.array(workoutSchema),
  schedules: z.array(scheduleSchema),
  sessions: z.array(backupSessionSchema),
});
export type Backup = z.infer<typeof backupSchema>;

/** The part of a backup that the device keeps in key-value storage. */
export type Preferences = Pick<Backup, 'settings' | 'generatorCriteria'>;

/** The part of a backup that the device keeps in SQLite. */
export type UserData = Omit<
  Backup,
  'format' | 'version' | 'exportedAt' | keyof Preferences
>;
