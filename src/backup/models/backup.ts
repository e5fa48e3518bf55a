import { z } from 'zod';
import { scheduleSchema } from '../../calendar/models/schedule';
import {
  exercisePreferenceSchema,
  exerciseSchema,
} from '../../exercises/models/exercise';
import { STORED_CRITERIA } from '../../generator/models/criteria';
import { trackedExerciseSchema } from '../../logs/models/personalRecord';
import { sessionSchema, setLogSchema } from '../../logs/models/session';
import { settingsSchema } from '../../settings/models/settings';
import { workoutSchema } from '../../workouts/models/workout';

export const BACKUP_FORMAT = 'repertoire-backup';
export const BACKUP_VERSION = 1;

/** Epoch milliseconds that a Date can hold. */
const timestampSchema = z.int().min(-8.64e15).max(8.64e15);

/** Has no path separator and no leading dot, so it stays in its directory. */
const photoFileNameSchema = z.string().regex(/^[^./\\][^/\\]*$/);

/** A set's positions follow from its place in `sets`, and nothing needs its id. */
export const backupSessionSchema = sessionSchema.extend({
  state: z.literal('completed'),
  startedAt: timestampSchema,
  endedAt: timestampSchema,
  sets: z.array(
    setLogSchema.omit({
      id: true,
      sessionId: true,
      setIndex: true,
      sequenceIndex: true,
    }),
  ),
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
