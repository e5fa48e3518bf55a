import {
  index,
  integer,
  real,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';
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
    notes: text(),
  },
  table => [
    index('sessions_by_date').on(table.state, table.localDate, table.startedAt),
    index('sessions_by_workout').on(table.workoutId),
  ],
);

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
    index('set_logs_by_session').on(table.sessionId, table.sequenceIndex),
    index('set_logs_by_exercise').on(table.exerciseId, table.completedAt),
  ],
);
