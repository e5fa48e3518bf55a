import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Exercise } from '../../exercises/models/exercise';

export const exercises = sqliteTable('exercises', {
  id: text().primaryKey(),
  slug: text().unique(),
  name: text().notNull(),
  aliases: text({ mode: 'json' }).$type<string[]>().notNull(),
  type: text().$type<Exercise['type']>().notNull(),
  bodyParts: text({ mode: 'json' }).$type<Exercise['bodyParts']>().notNull(),
  secondaryBodyParts: text({ mode: 'json' })
    .$type<Exercise['secondaryBodyParts']>()
    .notNull(),
  equipment: text({ mode: 'json' }).$type<Exercise['equipment']>().notNull(),
  discipline: text().$type<Exercise['discipline']>(),
  difficultyLevel: text().$type<Exercise['difficultyLevel']>().notNull(),
  movementPattern: text().$type<Exercise['movementPattern']>(),
  bodyPosition: text().$type<Exercise['bodyPosition']>().notNull(),
  generatorStyles: text({ mode: 'json' })
    .$type<Exercise['generatorStyles']>()
    .notNull(),
  targetMetrics: text({ mode: 'json' })
    .$type<Exercise['targetMetrics']>()
    .notNull(),
  defaultTarget: text({ mode: 'json' })
    .$type<Exercise['defaultTarget']>()
    .notNull(),
  isCompound: integer({ mode: 'boolean' }).notNull(),
  isPerSide: integer({ mode: 'boolean' }).notNull(),
  isHighImpact: integer({ mode: 'boolean' }).notNull(),
  isAssisted: integer({ mode: 'boolean' }).notNull(),
  isBuiltIn: integer({ mode: 'boolean' }).notNull(),
  instructions: text({ mode: 'json' }).$type<string[]>().notNull(),
  notes: text(),
  illustrationSlug: text(),
  photoFileName: text(),
  createdAt: integer().notNull(),
  deletedAt: integer(),
});

export const exercisePreferences = sqliteTable('exercise_preferences', {
  exerciseId: text()
    .primaryKey()
    .references(() => exercises.id, { onDelete: 'cascade' }),
  isFavorite: integer({ mode: 'boolean' }).notNull().default(false),
  isExcluded: integer({ mode: 'boolean' }).notNull().default(false),
});

/** Has one row: the checksum of the catalog that was seeded last. */
export const seededCatalog = sqliteTable('seeded_catalog', {
  checksum: text().primaryKey(),
});
