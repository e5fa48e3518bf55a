import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { Client, type QueryResultRow } from 'pg';

export interface TemporaryDatabase {
  url: string;
  runQuery(sql: string, parameters?: unknown[]): Promise<QueryResultRow[]>;
  drop(): Promise<void>;
}

const SETUP_HINT =
  'Set DATABASE_URL, in the environment or in .env (see .env.example), to a running PostgreSQL server whose role can create databases.';

function readServerUrl(): string {
  if (!process.env.DATABASE_URL && existsSync('.env')) {
    process.loadEnvFile();
  }
  if (!process.env.DATABASE_URL) {
    throw new Error(`DATABASE_URL is not set. ${SETUP_HINT}`);
  }
  return process.env.DATABASE_URL;
}

async function runQuery(
  connectionString: string,
  sql: string,
  parameters?: unknown[],
): Promise<QueryResultRow[]> {
  const client = new Client({
    connectionString,
    connectionTimeoutMillis: 5000,
  });
  await client.connect().catch(error => {
    throw new Error(
      `Cannot connect to PostgreSQL (${error.message || error.code}). ${SETUP_HINT}`,
    );
  });
  try {
    return (await client.query(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database on the server at DATABASE_URL. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const serverUrl = readServerUrl();
  const name = `repertoire_test_${randomBytes(8).toString('hex')}`;
  await runQuery(serverUrl, `CREATE DATABASE ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return {
    url: url.href,
    runQuery: (sql, parameters) => runQuery(url.href, sql, parameters),
    async drop() {
      await runQuery(serverUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
    },
  };
}
