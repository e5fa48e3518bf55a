import { createHash, randomBytes } from 'node:crypto';
import type { ApiContext } from '../apiContext';
import { DAY_MS } from '../durations';
import type { Token } from '../store/store';

const TOKEN_BYTE_COUNT = 32;
const TOKEN_LIFETIME_MS = 90 * DAY_MS;

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

export async function issueToken(
  { store, getCurrentTime }: ApiContext,
  accountId: string,
): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await store.insertToken({
    tokenHash: hashToken(token),
    accountId,
    expiresAt: new Date(getCurrentTime() + TOKEN_LIFETIME_MS),
  });
  return token;
}

export async function findValidToken(
  { store, getCurrentTime }: ApiContext,
  token: string,
): Promise<Token | null> {
  const stored = await store.findToken(hashToken(token));
  return stored && stored.expiresAt.getTime() > getCurrentTime()
    ? stored
    : null;
}
