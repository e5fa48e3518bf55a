import type { ZodError, ZodType } from 'zod';
import { UserFacingError } from './UserFacingError';

/** A message for each invalid field of a form's draft. */
export type FieldErrors<Draft> = Partial<Record<keyof Draft, string>>;

/** Returns undefined if `value` satisfies `schema`. */
export function findErrorMessage(
  schema: ZodType,
  value: unknown,
): string | undefined {
  return schema.safeParse(value).error?.issues[0].message;
}

/** Keys each message of `error` by its top-level field. */
export function toFieldErrors(
  error: ZodError | undefined,
): Partial<Record<string, string>> {
  return Object.fromEntries(
    error?.issues.map(({ path, message }) => [path[0], message]) ?? [],
  );
}

/** Throws the first message of `errors`. */
export function assertNoFieldErrors(
  errors: Partial<Record<string, string>>,
): void {
  const [firstMessage] = Object.values(errors);
  if (firstMessage) {
    throw new UserFacingError(firstMessage);
  }
}
