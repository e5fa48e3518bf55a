import {
  boolean,
  customType,
  index,
  integer,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const signInRequests = pgTable(
  'sign_in_requests',
  {
    id: uuid().primaryKey(),
    email: text().notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [index('sign_in_requests_by_email').on(table.email)],
);

export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});

export const accounts = pgTable('accounts', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
});

export const tokens = pgTable(
  'tokens',
  {
    tokenHash: text().primaryKey(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [index('tokens_by_account').on(table.accountId)],
);

export const shares = pgTable(
  'shares',
  {
    code: text().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    workoutName: text().notNull(),
    payload: text().notNull(),
    photoIds: uuid().array().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
    revoked: boolean().notNull(),
  },
  table => [index('shares_by_owner').on(table.ownerId, table.revoked)],
);

export const photos = pgTable(
  'photos',
  {
    id: uuid().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    jpegBytes: bytea().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [index('photos_by_owner').on(table.ownerId)],
);
