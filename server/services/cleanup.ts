import type { ApiContext } from '../apiContext';
import { MINUTE_MS } from '../durations';
import { UPLOAD_LIFETIME_MS } from './photos';

/** Keeps an upload that a request in progress is about to attach. */
const UPLOAD_GRACE_PERIOD_MS = 5 * MINUTE_MS;

export async function deleteExpiredRecords({
  store,
  getCurrentTime,
}: ApiContext): Promise<void> {
  const currentTime = getCurrentTime();
  await store.deleteExpiredSignIns(new Date(currentTime));
  await store.deleteExpiredTokens(new Date(currentTime));
  await store.deleteUnattachedPhotos({
    createdBefore: new Date(
      currentTime - UPLOAD_LIFETIME_MS - UPLOAD_GRACE_PERIOD_MS,
    ),
  });
}
