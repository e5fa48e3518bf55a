import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { uploadPhotoResponseSchema } from '../../src/sharing/models/apiContract';
import { MAX_PHOTO_BYTES } from '../../src/sharing/models/sharePayload';
import type { ApiContext } from '../apiContext';
import { ApiError } from '../ApiError';
import { PHOTO_CONTENT_TYPES } from '../services/photoEncoding';
import { uploadPhoto } from '../services/photos';
import { requireSignIn } from './routeOptions';

const imageBodySchema = z
  .instanceof(Buffer)
  .refine(imageBytes => imageBytes.length > 0, 'Must not be empty');

export const mediaRoutes: FastifyPluginAsyncZod<ApiContext> = async (
  app,
  context,
) => {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(
    PHOTO_CONTENT_TYPES,
    { parseAs: 'buffer' },
    (_request, imageBytes, done) => done(null, imageBytes),
  );

  app.post(
    '/media',
    {
      ...requireSignIn(context),
      bodyLimit: MAX_PHOTO_BYTES,
      schema: {
        body: imageBodySchema,
        response: { 201: uploadPhotoResponseSchema },
      },
    },
    async ({ token, body }, reply) => {
      const url = await uploadPhoto(context, token.accountId, body);
      return reply.code(201).send({ url });
    },
  );

  app.get(
    '/media/:id',
    { schema: { params: z.object({ id: z.uuid() }) } },
    async ({ params }, reply) => {
      const jpegBytes = await context.store.findAttachedPhoto(params.id);
      if (!jpegBytes) {
        throw new ApiError('notFound', 'No active share references this id');
      }
      return reply.type('image/jpeg').send(jpegBytes);
    },
  );
};
