import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import {
  listSharesResponseSchema,
  publishBodySchema,
  publishResponseSchema,
} from '../../src/sharing/models/apiContract';
import { shareCodeSchema } from '../../src/sharing/models/shareCode';
import { MAX_PAYLOAD_BYTES } from '../../src/sharing/models/sharePayload';
import type { ApiContext } from '../apiContext';
import { ApiError } from '../ApiError';
import {
  createUnknownCodeError,
  publishShare,
  revokeShare,
} from '../services/shares';
import { limitCodeRequests, requireSignIn } from './routeOptions';

const MAX_DIAGNOSED_BODY_LENGTH = 64 * 1024;

const codeParamsSchema = z.object({ code: shareCodeSchema });

/**
 * Parsing collects every issue, and 1 MB of JSON can have millions, which
 * exhausts the heap. `validate` stops at the first one, but does not name it.
 */
async function rejectLargeInvalidBody({
  body,
}: {
  body: unknown;
}): Promise<void> {
  if (
    JSON.stringify(body ?? null).length > MAX_DIAGNOSED_BODY_LENGTH &&
    !z.validate(publishBodySchema, body)
  ) {
    throw new ApiError('invalidRequest', 'body/payload: Invalid share payload');
  }
}

export const shareRoutes: FastifyPluginAsyncZod<ApiContext> = async (
  app,
  context,
) => {
  app.post(
    '/shares',
    {
      ...requireSignIn(context),
      bodyLimit: MAX_PAYLOAD_BYTES,
      preValidation: rejectLargeInvalidBody,
      schema: {
        body: publishBodySchema,
        response: { 201: publishResponseSchema },
      },
    },
    async ({ token, body }, reply) => {
      const code = await publishShare(context, token.accountId, body.payload);
      return reply.code(201).send({ code });
    },
  );

  app.get(
    '/shares',
    {
      ...requireSignIn(context),
      schema: { response: { 200: listSharesResponseSchema } },
    },
    async ({ token }) => {
      const shares = await context.store.listActiveShares(token.accountId);
      return {
        shares: shares.map(share => ({
          ...share,
          createdAt: share.createdAt.getTime(),
        })),
      };
    },
  );

  app.get(
    '/shares/:code',
    { ...limitCodeRequests(context), schema: { params: codeParamsSchema } },
    async ({ params }, reply) => {
      const payloadJson = await context.store.findActivePayload(params.code);
      if (payloadJson === undefined) {
        throw createUnknownCodeError();
      }
      return reply.type('application/json').send(payloadJson);
    },
  );

  app.delete(
    '/shares/:code',
    {
      ...requireSignIn(context),
      ...limitCodeRequests(context),
      schema: { params: codeParamsSchema },
    },
    async ({ token, params }, reply) => {
      await revokeShare(context, token.accountId, params.code);
      return reply.code(204).send();
    },
  );
};
