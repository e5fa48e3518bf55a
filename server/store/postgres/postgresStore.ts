import path from 'node:path';
import { sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client, Pool } from 'pg';
import type { Queries, Store } from '../store';
import { createAccountQueries } from './accountQueries';
import { createPhotoQueries } from './photoQueries';
import { createShareQueries } from './shareQueries';
import { createSignInQueries } from './signInQueries';

const MIGRATIONS_DIRECTORY = path.join(__dirname, 'migrations');
const MIGRATION_LOCK_ID = 1;
const CONNECTION_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 30_000;
const DRIZZLE_CONFIG = { casing: 'snake_case' } as const;

/** Drizzle's migrator takes no lock, and instances can start together. */
async function applyMigrations(databaseUrl: string): Promise<void> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch(cause => {
    throw new Error('Cannot connect to PostgreSQL at DATABASE_URL', { cause });
  });
  try {
    await client.query('SELECT pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    // Closing the connection releases the lock.
    await client.end();
  }
}

/**
 * A dropped connection emits `error`, which ends the process unless it has a
 * listener. Its query rejects separately, and the pool replaces the connection.
 */
function ignoreConnectionError(): void {}

function createPool(databaseUrl: string): Pool {
  return new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: QUERY_TIMEOUT_MS,
    idle_in_transaction_session_timeout: QUERY_TIMEOUT_MS,
    keepAlive: true,
  })
    .on('error', ignoreConnectionError)
    .on('connect', client => client.on('error', ignoreConnectionError));
}

function createQueries(database: NodePgDatabase): Queries {
  return {
    ...createSignInQueries(database),
    ...createAccountQueries(database),
    ...createShareQueries(database),
    ...createPhotoQueries(database),
  };
}

/** Connects to the database at `databaseUrl` and migrates it. */
export async function openPostgresStore(databaseUrl: string): Promise<Store> {
  await applyMigrations(databaseUrl);
  const pool = createPool(databaseUrl);
  return {
    ...createQueries(drizzle(pool, DRIZZLE_CONFIG)),
    async runExclusive(lockKey, operation) {
      // Given the pool, Drizzle never releases a client whose BEGIN fails.
      const client = await pool.connect();
      try {
        return await drizzle(client, DRIZZLE_CONFIG).transaction(
          async transaction => {
            await transaction.execute(
              sql`SELECT pg_advisory_xact_lock(hashtextextended(${lockKey}, 0))`,
            );
            return operation(createQueries(transaction));
          },
        );
      } finally {
        client.release();
      }
    },
    async checkConnection() {
      await pool.query('SELECT 1');
    },
    close: () => pool.end(),
  };
}
