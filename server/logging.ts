import type { FastifyRequest, FastifyServerOptions } from 'fastify';

export interface LogStream {
  write(line: string): void;
}

type ErrorLog = {
  type: string;
  /** The error's code, such as an SQLSTATE or ECONNREFUSED. */
  message: string;
  stack: string;
  cause?: ErrorLog;
};

/**
 * Drops `error.message`: Drizzle puts the bound parameters there, and an SMTP
 * server the recipient.
 */
function serializeError(error: Error & { code?: string }): ErrorLog {
  const stackFrames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter(line => line.startsWith('    at '));
  return {
    type: error.constructor.name,
    message: error.code ?? '',
    stack: stackFrames.join('\n'),
    cause:
      error.cause instanceof Error ? serializeError(error.cause) : undefined,
  };
}

/** Logs the route pattern, because the URL can contain a share code. */
function serializeRequest(request: FastifyRequest): Record<string, unknown> {
  return { method: request.method, route: request.routeOptions.url };
}

export function createLoggerOptions(
  level: string,
  stream?: LogStream,
): FastifyServerOptions['logger'] {
  return {
    level,
    stream,
    serializers: { req: serializeRequest, err: serializeError },
  };
}
