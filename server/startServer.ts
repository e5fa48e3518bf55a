import type { FastifyInstance } from 'fastify';
import type { ApiContext } from './apiContext';
import { MINUTE_MS } from './durations';
import { deleteExpiredRecords } from './services/cleanup';

const CLEANUP_INTERVAL_MS = 10 * MINUTE_MS;

/**
 * Listens and deletes expired records periodically. On SIGINT or SIGTERM it
 * finishes the requests in progress and closes the store. Returns the port.
 */
export async function startServer(
  app: FastifyInstance,
  context: ApiContext,
): Promise<number> {
  function runCleanup(): Promise<void> {
    return deleteExpiredRecords(context).catch(error =>
      app.log.error({ err: error }, 'Deleting expired records failed'),
    );
  }

  let lastCleanup = runCleanup();
  const cleanupTimer = setInterval(() => {
    lastCleanup = runCleanup();
  }, CLEANUP_INTERVAL_MS);

  // Otherwise a request in progress delays the exit by the keep-alive timeout.
  app.addHook('onSend', async (_request, reply) => {
    if (!app.server.listening) {
      reply.header('connection', 'close');
    }
  });
  app.addHook('onClose', async () => {
    clearInterval(cleanupTimer);
    await lastCleanup;
    await context.store.close();
  });
  // Under npm, Ctrl-C delivers SIGINT twice.
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => app.close());
  }
  const address = await app.listen({
    host: context.settings.HOST,
    port: context.settings.PORT,
  });
  return Number(new URL(address).port);
}
