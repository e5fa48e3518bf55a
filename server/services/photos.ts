import { randomUUID } from 'node:crypto';
import {
  BYTES_PER_MEBIBYTE,
  PHOTO_URL_PREFIX,
} from '../../src/sharing/models/sharePayload';
import type { ApiContext } from '../apiContext';
import { ApiError } from '../ApiError';
import { HOUR_MS } from '../durations';
import type { Queries } from '../store/store';
import { reencodePhoto } from './photoEncoding';

/** How long an upload can be attached to a new share. */
export const UPLOAD_LIFETIME_MS = HOUR_MS;

/** Returns the photo's URL. */
export async function uploadPhoto(
  { store, settings, getCurrentTime }: ApiContext,
  ownerId: string,
  imageBytes: Buffer,
): Promise<string> {
  const id = randomUUID();
  const jpegBytes = await reencodePhoto(imageBytes);
  const quotaMegabytes = settings.PHOTO_MEGABYTES_PER_ACCOUNT;
  await store.runExclusive(ownerId, async queries => {
    const usedBytes = await queries.sumPhotoBytes(ownerId);
    if (usedBytes + jpegBytes.length > quotaMegabytes * BYTES_PER_MEBIBYTE) {
      throw new ApiError(
        'photoQuotaExceeded',
        `An account can store ${quotaMegabytes} MB of photos`,
      );
    }
    const createdAt = new Date(getCurrentTime());
    await queries.insertPhoto({ id, ownerId, jpegBytes, createdAt });
  });
  return PHOTO_URL_PREFIX + id;
}

/** Throws unless every URL is an unexpired upload of `ownerId`. */
export async function resolvePhotoIds(
  queries: Queries,
  ownerId: string,
  photoUrls: string[],
  currentTime: number,
): Promise<string[]> {
  const photoIds = photoUrls.map(url => url.slice(PHOTO_URL_PREFIX.length));
  const uploadedIds = await queries.listPhotoIds(
    ownerId,
    new Date(currentTime - UPLOAD_LIFETIME_MS),
  );
  if (!photoIds.every(photoId => uploadedIds.includes(photoId))) {
    throw new ApiError(
      'unknownPhoto',
      'Each photoUrl must be an upload of this account from the last hour',
    );
  }
  return photoIds;
}
