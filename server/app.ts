import rateLimit from '@fastify/rate-limit';
import fastify, { type FastifyInstance } from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import type { ApiContext } from './apiContext';
import { ApiError } from './ApiError';
import { MINUTE_MS } from './durations';
import { handleError } from './errorHandler';
import { createLoggerOptions, type LogStream } from './logging';
import { accountRoutes } from './routes/accountRoutes';
import { healthRoutes } from './routes/healthRoutes';
import { mediaRoutes } from './routes/mediaRoutes';
import { shareRoutes } from './routes/shareRoutes';

/** Publishing and uploading set their own limits. */
const DEFAULT_BODY_LIMIT_BYTES = 4096;
const REQUEST_TIMEOUT_MS = 30_000;

const RESPONSE_HEADERS = {
  // A cached payload or photo would outlive its revocation.
  'cache-control': 'no-store',
  'x-content-type-options': 'nosniff',
};

/** Builds the API without listening. Logs go to stdout by default. */
export function buildApp(
  context: ApiContext,
  logStream?: LogStream,
): FastifyInstance {
  const { settings } = context;
  const app = fastify({
    logger: createLoggerOptions(settings.LOG_LEVEL, logStream),
    trustProxy: settings.TRUSTED_PROXIES,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    exposeHeadRoutes: false,
    frameworkErrors: handleError,
  });

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new ApiError('notFound', 'No route matches the method and path');
  });
  app.addHook('onRequest', async (_request, reply) => {
    reply.headers(RESPONSE_HEADERS);
  });

  app.register(rateLimit, {
    max: settings.REQUESTS_PER_MINUTE,
    timeWindow: MINUTE_MS,
    errorResponseBuilder: (_request, { max }) =>
      new ApiError('rateLimited', `The limit is ${max} requests per minute`),
  });
  app.register(accountRoutes, context);
  app.register(shareRoutes, context);
  app.register(mediaRoutes, context);
  app.register(healthRoutes, context);
  return app;
}
