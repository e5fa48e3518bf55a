import { z } from 'zod';
import { shareCodeSchema } from './shareCode';
import { photoUrlSchema, sharePayloadSchema } from './sharePayload';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

/** The longest address that SMTP can deliver to (RFC 5321). */
const MAX_EMAIL_LENGTH = 254;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .pipe(z.email());

export const requestCodeBodySchema = z.object({ email: emailSchema });

export const verifyCodeBodySchema = z.object({
  email: emailSchema,
  code: z.string().regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`)),
});
export const verifyCodeResponseSchema = z.object({ token: z.string() });

export const publishBodySchema = z.object({ payload: sharePayloadSchema });
export const publishResponseSchema = z.object({ code: shareCodeSchema });

const publishedShareSchema = z.object({
  code: shareCodeSchema,
  workoutName: z.string(),
  /** Epoch milliseconds. */
  createdAt: z.int(),
});
export type PublishedShare = z.infer<typeof publishedShareSchema>;

export const listSharesResponseSchema = z.object({
  shares: z.array(publishedShareSchema),
});

export const uploadPhotoResponseSchema = z.object({ url: photoUrlSchema });

export const healthResponseSchema = z.object({ status: z.literal('ok') });

export const STATUS_BY_ERROR_CODE = {
  invalidRequest: 400,
  wrongSignInCode: 400,
  expiredSignInCode: 400,
  invalidImage: 400,
  unknownPhoto: 400,
  unauthorized: 401,
  notOwner: 403,
  shareQuotaExceeded: 403,
  photoQuotaExceeded: 403,
  notFound: 404,
  tooLarge: 413,
  unsupportedMediaType: 415,
  rateLimited: 429,
  tooManySignInCodes: 429,
  internalError: 500,
  mailFailed: 502,
  databaseUnavailable: 503,
} as const;
export type ApiErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const errorResponseSchema = z.object({
  error: z.enum(Object.keys(STATUS_BY_ERROR_CODE) as ApiErrorCode[]),
  message: z.string(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
