import type { Database } from '../../database/database';
import type { Notifications } from '../../services/notifications';
import type { PhotoStore } from '../../services/photoStore';
import type { Services } from '../../services/services';
import { throwSaveError, UserFacingError } from '../../utils/UserFacingError';
import {
  compactDatabase,
  deleteUserData,
} from '../repositories/userDataRepository';
import type { ProgressReporter } from '../utils/progress';
import { replacePreferences } from './storedPreferences';

type DeletionServices = Pick<
  Services,
  'files' | 'keyValueStorage' | 'notifications' | 'photoStore'
>;

async function deleteAllPhotos(photoStore: PhotoStore): Promise<void> {
  for (const fileName of await photoStore.listFileNames()) {
    await photoStore.deletePhoto(fileName);
  }
}

async function cancelAllNotifications(
  notifications: Notifications,
): Promise<void> {
  for (const id of await notifications.listScheduledIds()) {
    await notifications.cancelNotification(id);
  }
}

/** Keeps the built-in exercises and the cached entitlement. Can be repeated. */
export async function deleteAllData(
  database: Database,
  { files, keyValueStorage, notifications, photoStore }: DeletionServices,
  signOut: () => Promise<void>,
  reportProgress: ProgressReporter,
): Promise<void> {
  await database.runTransaction(deleteUserData).catch(throwSaveError);
  await reportProgress(0.7);
  const results = await Promise.allSettled([
    compactDatabase(database),
    deleteAllPhotos(photoStore),
    files.deleteTemporaryFiles(),
    replacePreferences(keyValueStorage, null),
    cancelAllNotifications(notifications),
    signOut(),
  ]);
  const failure = results.find(result => result.status === 'rejected');
  if (failure) {
    throw new UserFacingError(
      'Your workouts and logs are deleted, but some photos or settings are left. Try again.',
      { cause: failure.reason },
    );
  }
  await reportProgress(1);
}
