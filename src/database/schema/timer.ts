import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { PlayerAction } from '../../timer/models/player';
import type { Block } from '../../workouts/models/block';
import { sessions } from './logs';

/** The workout of the unfinished session, as it was at the start. */
export const playerWorkouts = sqliteTable('player_workouts', {
  sessionId: text()
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  blocks: text({ mode: 'json' }).$type<Block[]>().notNull(),
});

/** The user's actions. Replaying them in `id` order restores the player. */
export const playerEvents = sqliteTable('player_events', {
  id: integer().primaryKey(),
  sessionId: text()
    .notNull()
    .references(() => playerWorkouts.sessionId, { onDelete: 'cascade' }),
  action: text({ mode: 'json' }).$type<PlayerAction>().notNull(),
  occurredAt: integer().notNull(),
});
