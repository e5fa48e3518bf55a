import type {
  FastifyContextConfig,
  FastifyReply,
  FastifyRequest,
} from 'fastify';
import type { ApiContext } from '../apiContext';
import { ApiError } from '../ApiError';
import { findValidToken } from '../services/tokens';
import type { Token } from '../store/store';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes that use `requireSignIn`. */
    token: Token;
  }
}

const BEARER_PATTERN = /^Bearer (\S+)$/i;

/** `preParsing` runs after the rate limit and before the body is read. */
export function requireSignIn(context: ApiContext): {
  preParsing: (request: FastifyRequest, reply: FastifyReply) => Promise<void>;
} {
  return {
    async preParsing(request, reply) {
      const match = request.headers.authorization?.match(BEARER_PATTERN);
      const token = match && (await findValidToken(context, match[1]));
      if (!token) {
        reply.header('www-authenticate', 'Bearer');
        throw new ApiError('unauthorized', 'A valid bearer token is required');
      }
      request.token = token;
    },
  };
}

/** The lower rate limit of a route that sends or accepts a guessable code. */
export function limitCodeRequests({ settings }: ApiContext): {
  config: FastifyContextConfig;
} {
  return { config: { rateLimit: { max: settings.CODE_REQUESTS_PER_MINUTE } } };
}
