import {
  index,
  integer,
  primaryKey,
  real,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';
import type { Metric } from '../../exercises/models/metrics';
import type { Session } from '../../logs/models/session';
import { exercises } from './exercises';
import { workouts } from './workouts';

export const sessions = sqliteTable(
  'sessions',
  {
    id: text().primaryKey(),
    workoutId: text().references(() => workouts.id, { onDelete: 'set null' }),
    workoutName: text().notNull(),
    state: text().$type<Session['state']>().notNull(),
    startedAt: integer().notNull(),
    endedAt: integer().notNull(),
    localDate: text().notNull(),
    activeDurationSec: integer().notNull(),
    plannedSetCount: integer(),
    notes: text(),
  },
  table => [
    index('sessions_by_date').on(table.state, table.localDate, table.startedAt),
    index('sessions_by_workout').on(table.workoutId),
  ],
);

/** Holds the sets of completed sessions only, so no query filters by state. */
export const setLogs = sqliteTable(
  'set_logs',
  {
    id: text().primaryKey(),
    sessionId: text()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    exerciseId: text()
      .notNull()
      .references(() => exercises.id),
    setIndex: integer().notNull(),
    sequenceIndex: integer().notNull(),
    reps: integer(),
    weight: real(),
    timeSec: integer(),
    distance: real(),
    completedAt: integer().notNull(),
  },
  table => [
    index('set_logs_by_session').on(table.sessionId, table.exerciseId),
    index('set_logs_by_exercise').on(table.exerciseId, table.completedAt),
  ],
);

/** Derived from `setLogs`: `recomputeRecords` rebuilds any of its rows. */
export const personalRecords = sqliteTable(
  'personal_records',
  {
    sessionId: text()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    exerciseId: text()
      .notNull()
      .references(() => exercises.id),
    metric: text().$type<Metric>().notNull(),
    value: real().notNull(),
    previousValue: real(),
    setLogId: text()
      .notNull()
      .references(() => setLogs.id, { onDelete: 'cascade' }),
    achievedAt: integer().notNull(),
  },
  table => [
    primaryKey({ columns: [table.sessionId, table.exerciseId, table.metric] }),
    index('personal_records_by_exercise').on(
      table.exerciseId,
      table.metric,
      table.achievedAt,
      table.sessionId,
    ),
    index('personal_records_by_set_log').on(table.setLogId),
  ],
);

export const trackedExercises = sqliteTable(
  'tracked_exercises',
  {
    exerciseId: text()
      .notNull()
      .references(() => exercises.id, { onDelete: 'cascade' }),
    metric: text().$type<Metric>().notNull(),
  },
  table => [primaryKey({ columns: [table.exerciseId, table.metric] })],
);
