import { UserFacingError } from '../../utils/UserFacingError';
import type { ApiErrorCode } from './apiContract';

/** `offline` includes a timeout. `unconfigured`: the build has no API address. */
export type FailureReason = ApiErrorCode | 'offline' | 'unconfigured';

const SERVER_FAILURE_MESSAGE =
  'Sharing isn’t working right now. Try again in a moment.';
const REJECTED_REQUEST_MESSAGE =
  'That couldn’t be sent. Update Repertoire, then try again.';

const USER_MESSAGES: Record<FailureReason, string> = {
  offline: 'Couldn’t connect. Check your connection and try again.',
  unconfigured: 'Sharing isn’t available in this version of Repertoire.',
  notFound: 'Code not found',
  unauthorized: 'You’ve been signed out. Please sign in again.',
  wrongSignInCode:
    'That code isn’t right. Check the latest email and try again.',
  expiredSignInCode: 'That code no longer works. Ask for a new one.',
  tooManySignInCodes:
    'Too many codes were sent to this address. Try again in an hour.',
  mailFailed: 'Couldn’t send the email. Check the address and try again.',
  notOwner: 'Only the account that published this code can revoke it.',
  shareQuotaExceeded:
    'You’ve reached the limit of published codes. Revoke one in Settings first.',
  photoQuotaExceeded:
    'Your space for shared photos is full. Revoke a code in Settings first.',
  invalidImage: 'A photo couldn’t be read. Replace it, then try again.',
  unknownPhoto: 'The photos didn’t finish uploading. Please try again.',
  tooLarge:
    'This is too large to share. A workout can have up to 1 MB, and a photo up to 5 MB and 25 megapixels.',
  rateLimited: 'Too many attempts. Wait a minute, then try again.',
  invalidRequest: REJECTED_REQUEST_MESSAGE,
  unsupportedMediaType: REJECTED_REQUEST_MESSAGE,
  internalError: SERVER_FAILURE_MESSAGE,
  databaseUnavailable: SERVER_FAILURE_MESSAGE,
};

export class ShareApiError extends UserFacingError {
  readonly reason: FailureReason;

  constructor(reason: FailureReason, options?: ErrorOptions) {
    super(USER_MESSAGES[reason], options);
    this.reason = reason;
  }
}

export function hasFailureReason(
  error: unknown,
  reason: FailureReason,
): boolean {
  return error instanceof ShareApiError && error.reason === reason;
}
