import type { FastifyPluginAsync } from 'fastify';
import type { ApiContext } from '../apiContext';
import { ApiError } from '../ApiError';

export const healthRoutes: FastifyPluginAsync<ApiContext> = async (
  app,
  { store },
) => {
  app.get('/health', { logLevel: 'warn' }, async () => {
    await store.checkConnection().catch(cause => {
      throw new ApiError('databaseUnavailable', 'The database is unreachable', {
        cause,
      });
    });
    return { status: 'ok' };
  });
};
