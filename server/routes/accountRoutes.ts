import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import {
  requestCodeBodySchema,
  verifyCodeBodySchema,
  verifyCodeResponseSchema,
} from '../../src/sharing/models/apiContract';
import type { ApiContext } from '../apiContext';
import { redeemSignInCode, sendSignInCode } from '../services/signIn';
import { issueToken } from '../services/tokens';
import { limitCodeRequests, requireSignIn } from './routeOptions';

export const accountRoutes: FastifyPluginAsyncZod<ApiContext> = async (
  app,
  context,
) => {
  app.post(
    '/auth/request',
    { ...limitCodeRequests(context), schema: { body: requestCodeBodySchema } },
    async ({ body }, reply) => {
      await sendSignInCode(context, body.email);
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/verify',
    {
      ...limitCodeRequests(context),
      schema: {
        body: verifyCodeBodySchema,
        response: { 200: verifyCodeResponseSchema },
      },
    },
    async ({ body }) => {
      const accountId = await redeemSignInCode(context, body.email, body.code);
      return { token: await issueToken(context, accountId) };
    },
  );

  app.post('/auth/logout', requireSignIn(context), async ({ token }, reply) => {
    await context.store.deleteToken(token.tokenHash);
    return reply.code(204).send();
  });

  app.delete('/account', requireSignIn(context), async ({ token }, reply) => {
    await context.store.deleteAccount(token.accountId);
    return reply.code(204).send();
  });
};
