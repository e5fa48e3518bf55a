import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { RepeatRule } from '../../calendar/models/schedule';
import { workouts } from './workouts';

export const schedules = sqliteTable(
  'schedules',
  {
    id: text().primaryKey(),
    workoutId: text()
      .notNull()
      .references(() => workouts.id, { onDelete: 'cascade' }),
    startDate: text().notNull(),
    repeat: text().$type<RepeatRule>().notNull(),
    weekdays: text({ mode: 'json' }).$type<number[]>().notNull(),
    timeOfDay: text().notNull(),
    remind: integer({ mode: 'boolean' }).notNull(),
  },
  table => [index('schedules_by_workout').on(table.workoutId)],
);
