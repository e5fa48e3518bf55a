import {
  createHmac,
  randomInt,
  randomUUID,
  timingSafeEqual,
} from 'node:crypto';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '../../src/sharing/models/apiContract';
import type { ApiContext } from '../apiContext';
import { ApiError } from '../ApiError';
import { HOUR_MS, MINUTE_MS } from '../durations';

const CODE_LIFETIME_MS = SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS;
const MAX_ATTEMPTS_PER_CODE = 5;
const MAX_CODES_PER_HOUR = 5;

function createSignInCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );
}

/** Keyed, because an unkeyed hash of six digits is reversed by enumeration. */
function hashSignInCode(secret: string, email: string, code: string): string {
  return createHmac('sha256', secret).update(`${email}:${code}`).digest('hex');
}

/** Counts a request towards the throttle of `email`, and returns its id. */
function recordSignInRequest(
  { store, getCurrentTime }: ApiContext,
  email: string,
): Promise<string> {
  return store.runExclusive(email, async queries => {
    const currentTime = getCurrentTime();
    const requestCount = await queries.countSignInRequests(
      email,
      new Date(currentTime),
    );
    if (requestCount >= MAX_CODES_PER_HOUR) {
      throw new ApiError(
        'tooManySignInCodes',
        `An email address can request ${MAX_CODES_PER_HOUR} codes per hour`,
      );
    }
    const id = randomUUID();
    const expiresAt = new Date(currentTime + HOUR_MS);
    await queries.insertSignInRequest({ id, email, expiresAt });
    return id;
  });
}

/** If sending fails, the previous code and the throttle stay as they were. */
export async function sendSignInCode(
  context: ApiContext,
  email: string,
): Promise<void> {
  const { store, mailer, signInSecret, getCurrentTime } = context;
  const requestId = await recordSignInRequest(context, email);
  const code = createSignInCode();
  try {
    await mailer.sendSignInCode(email, code);
  } catch (cause) {
    await store.deleteSignInRequest(requestId);
    throw new ApiError('mailFailed', 'The sign-in email could not be sent', {
      cause,
    });
  }
  await store.runExclusive(email, queries =>
    queries.saveSignInCode({
      email,
      codeHash: hashSignInCode(signInSecret, email, code),
      attemptCount: 0,
      expiresAt: new Date(getCurrentTime() + CODE_LIFETIME_MS),
    }),
  );
}

/** Returns the id of the account, which the first sign-in creates. */
export async function redeemSignInCode(
  { store, signInSecret, getCurrentTime }: ApiContext,
  email: string,
  code: string,
): Promise<string> {
  const codeHash = hashSignInCode(signInSecret, email, code);
  const accountId = await store.runExclusive(email, async queries => {
    const expected = await queries.findSignInCode(email);
    if (
      !expected ||
      expected.expiresAt.getTime() <= getCurrentTime() ||
      expected.attemptCount >= MAX_ATTEMPTS_PER_CODE
    ) {
      throw new ApiError('expiredSignInCode', 'email has no valid code');
    }
    if (
      timingSafeEqual(Buffer.from(codeHash), Buffer.from(expected.codeHash))
    ) {
      await queries.deleteSignInCode(email);
      return queries.findOrCreateAccount(email);
    }
    const attemptCount = expected.attemptCount + 1;
    await queries.saveSignInCode({ ...expected, attemptCount });
    // Throwing here would roll attemptCount back.
    return null;
  });
  if (accountId === null) {
    throw new ApiError('wrongSignInCode', 'code does not match');
  }
  return accountId;
}
