import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { workouts } from './workouts';

export const workoutShares = sqliteTable('workout_shares', {
  workoutId: text()
    .primaryKey()
    .references(() => workouts.id, { onDelete: 'cascade' }),
  code: text().notNull(),
  ownerEmail: text().notNull(),
  snapshot: text().notNull(),
});
