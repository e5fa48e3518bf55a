import { UserFacingError } from '../../utils/UserFacingError';

/** Rethrows a billing failure with a message for the user. */
export function throwBillingError(cause: unknown): never {
  throw cause instanceof UserFacingError
    ? cause
    : new UserFacingError(
        'Couldn’t reach the store. Check your connection, then try again.',
        { cause },
      );
}
