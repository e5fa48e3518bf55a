import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { SetTarget } from '../../exercises/models/metrics';
import type { BlockKind, BlockPhase } from '../../workouts/models/block';
import type { ColorTag, Workout } from '../../workouts/models/workout';
import { exercises } from './exercises';

export const workouts = sqliteTable(
  'workouts',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    /** For search: SQLite's LIKE folds the case of ASCII letters only. */
    normalizedName: text().notNull(),
    color: text().$type<ColorTag>().notNull(),
    isGenerated: integer({ mode: 'boolean' }).notNull(),
    generatorParams: text({ mode: 'json' }).$type<Workout['generatorParams']>(),
    createdAt: integer().notNull(),
    updatedAt: integer().notNull(),
  },
  table => [index('workouts_by_creation').on(table.createdAt, table.id)],
);

export const blocks = sqliteTable(
  'blocks',
  {
    id: text().primaryKey(),
    workoutId: text()
      .notNull()
      .references(() => workouts.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    kind: text().$type<BlockKind>().notNull(),
    phase: text().$type<BlockPhase>().notNull(),
    rounds: integer().notNull(),
    restAfterBlockSec: integer().notNull(),
  },
  table => [index('blocks_by_workout').on(table.workoutId, table.position)],
);

export const blockItems = sqliteTable(
  'block_items',
  {
    id: text().primaryKey(),
    blockId: text()
      .notNull()
      .references(() => blocks.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    exerciseId: text()
      .notNull()
      .references(() => exercises.id),
    sets: text({ mode: 'json' }).$type<SetTarget[]>().notNull(),
  },
  table => [
    index('block_items_by_block').on(table.blockId, table.position),
    index('block_items_by_exercise').on(table.exerciseId),
  ],
);

/** Unsaved edits, kept so that they survive the app being killed. */
export const workoutDrafts = sqliteTable('workout_drafts', {
  /** Has no foreign key: the workout may never have been saved. */
  workoutId: text().primaryKey(),
  workout: text({ mode: 'json' }).$type<Workout>().notNull(),
});
