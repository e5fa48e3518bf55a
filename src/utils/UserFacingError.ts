/** An error whose message is written for users and shown to them unchanged. */
export class UserFacingError extends Error {}

export function getUserMessage(error: unknown): string {
  return error instanceof UserFacingError
    ? error.message
    : 'Something went wrong. Please try again.';
}

export function logUnexpectedError(error: unknown): void {
  if (!(error instanceof UserFacingError)) {
    console.error(error);
  }
}

/** Rethrows a storage failure with a message for the user. */
export function throwSaveError(cause: unknown): never {
  if (cause instanceof UserFacingError) {
    throw cause;
  }
  throw new UserFacingError(
    'Couldn’t save. Check that your phone has free space, then try again.',
    { cause },
  );
}
