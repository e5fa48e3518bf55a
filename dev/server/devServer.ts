import { randomUUID } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import type { ApiContext } from '../../server/apiContext';
import { buildApp } from '../../server/app';
import { readApiSettings } from '../../server/settings';
import { startServer } from '../../server/startServer';
import { openPostgresStore } from '../../server/store/postgres/postgresStore';
import { createMemoryStore } from './memoryStore';

/** The browser preview is on another port of the same host, so it needs CORS. */
function allowBrowserPreview(app: FastifyInstance): void {
  app.addHook('onRequest', async ({ headers: { origin }, hostname }, reply) => {
    if (origin && URL.parse(origin)?.hostname === hostname) {
      reply.headers({
        'access-control-allow-origin': origin,
        'access-control-allow-methods': 'GET, POST, DELETE',
        'access-control-allow-headers': 'authorization, content-type',
      });
    }
  });
  app.options('*', (_request, reply) => reply.code(204).send());
}

/**
 * Starts the API on a free port, which it returns, with a mailer that prints
 * sign-in codes.
 */
export async function startDevServer(): Promise<number> {
  const databaseUrl = process.env.DATABASE_URL;
  const sentCodes: string[] = [];
  const context: ApiContext = {
    store: databaseUrl
      ? await openPostgresStore(databaseUrl)
      : createMemoryStore(),
    mailer: {
      async sendSignInCode(email, code) {
        sentCodes.push(`${code} for ${email}`);
        console.log(`Sign-in code for ${email}: ${code}`);
      },
    },
    settings: readApiSettings({ PORT: '0', LOG_LEVEL: 'warn', ...process.env }),
    signInSecret: randomUUID(),
    getCurrentTime: Date.now,
  };
  const app = buildApp(context);
  allowBrowserPreview(app);
  app.get('/dev/sign-in-codes', async () => sentCodes);
  const port = await startServer(app, context);

  const storeName = databaseUrl ? 'PostgreSQL' : 'in-memory store';
  console.log(`Sharing API: http://localhost:${port} (${storeName})`);
  return port;
}
