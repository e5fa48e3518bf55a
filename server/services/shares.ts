import { randomInt } from 'node:crypto';
import {
  SHARE_CODE_ALPHABET,
  SHARE_CODE_LENGTH,
} from '../../src/sharing/models/shareCode';
import {
  listPhotoUrls,
  MAX_PAYLOAD_BYTES,
  type SharePayload,
} from '../../src/sharing/models/sharePayload';
import type { ApiContext } from '../apiContext';
import { ApiError } from '../ApiError';
import type { Queries, Share } from '../store/store';
import { resolvePhotoIds } from './photos';

const MAX_CODE_ATTEMPTS = 10;

export function createUnknownCodeError(): ApiError {
  return new ApiError('notFound', 'code is unknown or revoked');
}

export function createShareCode(): string {
  return Array.from(
    { length: SHARE_CODE_LENGTH },
    () => SHARE_CODE_ALPHABET[randomInt(SHARE_CODE_ALPHABET.length)],
  ).join('');
}

async function insertShareWithUniqueCode(
  queries: Queries,
  share: Omit<Share, 'code'>,
): Promise<string> {
  for (let attempt = 0; attempt < MAX_CODE_ATTEMPTS; attempt++) {
    const code = createShareCode();
    if (await queries.insertShare({ ...share, code })) {
      return code;
    }
  }
  throw new Error(`No unused share code in ${MAX_CODE_ATTEMPTS} attempts`);
}

/** Returns the share code. */
export async function publishShare(
  { store, settings, getCurrentTime }: ApiContext,
  ownerId: string,
  payload: SharePayload,
): Promise<string> {
  // Validation adds default values, so this can be larger than the request.
  const payloadJson = JSON.stringify(payload);
  if (Buffer.byteLength(payloadJson) > MAX_PAYLOAD_BYTES) {
    throw new ApiError(
      'tooLarge',
      `payload exceeds ${MAX_PAYLOAD_BYTES} bytes`,
    );
  }
  return store.runExclusive(ownerId, async queries => {
    const shareCount = await queries.countActiveShares(ownerId);
    if (shareCount >= settings.SHARES_PER_ACCOUNT) {
      throw new ApiError(
        'shareQuotaExceeded',
        `An account can have ${settings.SHARES_PER_ACCOUNT} active shares`,
      );
    }
    const photoIds = await resolvePhotoIds(
      queries,
      ownerId,
      listPhotoUrls(payload),
      getCurrentTime(),
    );
    return insertShareWithUniqueCode(queries, {
      ownerId,
      workoutName: payload.name,
      payload: payloadJson,
      photoIds,
      createdAt: new Date(getCurrentTime()),
      revoked: false,
    });
  });
}

/** Erases the content. The record stays, so its code is not issued again. */
export function revokeShare(
  { store }: ApiContext,
  accountId: string,
  code: string,
): Promise<void> {
  return store.runExclusive(accountId, async queries => {
    const share = await queries.findActiveShare(code);
    if (!share) {
      throw createUnknownCodeError();
    }
    if (share.ownerId !== accountId) {
      throw new ApiError('notOwner', 'code belongs to another account');
    }
    await queries.updateShare(code, {
      revoked: true,
      workoutName: '',
      payload: '',
      photoIds: [],
    });
    await queries.deleteUnattachedPhotos({ photoIds: share.photoIds });
  });
}
