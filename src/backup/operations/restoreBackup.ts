import type { Database } from '../../database/database';
import type { Exercise } from '../../exercises/models/exercise';
import { listPhotoFileNames } from '../../exercises/repositories/exerciseRepository';
import { createPhotoFileName } from '../../exercises/utils/photoFileName';
import type { PhotoStore } from '../../services/photoStore';
import type { Services } from '../../services/services';
import { throwSaveError } from '../../utils/UserFacingError';
import { PHOTO_DIRECTORY_PATH, type ByteReader } from '../models/archive';
import { replaceUserData } from '../repositories/restoreRepository';
import {
  processEach,
  scaleProgress,
  type ProgressReporter,
} from '../utils/progress';
import type { OpenedBackup } from './openBackup';
import { replacePreferences } from './storedPreferences';

type RestoreServices = Pick<
  Services,
  'keyValueStorage' | 'photoStore' | 'random'
>;

/** New names cannot overwrite a photo that the current data still needs. */
function renamePhotos(
  { backup, entries }: OpenedBackup,
  createId: () => string,
): { exercises: Exercise[]; readersByFileName: Map<string, ByteReader> } {
  const readersByFileName = new Map<string, ByteReader>();
  const exercises = backup.exercises.map(exercise => {
    const readBytes =
      exercise.photoFileName !== null &&
      entries.get(PHOTO_DIRECTORY_PATH + exercise.photoFileName);
    if (!readBytes) {
      return exercise;
    }
    const photoFileName = createPhotoFileName(createId);
    readersByFileName.set(photoFileName, readBytes);
    return { ...exercise, photoFileName };
  });
  return { exercises, readersByFileName };
}

/** Never rejects: the sweep at the next launch removes what is left. */
async function discardPhotos(
  photoStore: PhotoStore,
  fileNames: readonly string[],
): Promise<void> {
  await Promise.allSettled(fileNames.map(name => photoStore.deletePhoto(name)));
}

/**
 * Writes the photos, commits one transaction, writes the settings, and then
 * deletes the old photos. If it rejects, the device's data is unchanged.
 */
export async function restoreBackup(
  database: Database,
  { keyValueStorage, photoStore, random }: RestoreServices,
  opened: OpenedBackup,
  reportProgress: ProgressReporter,
): Promise<{ areSettingsRestored: boolean }> {
  const oldFileNames = await listPhotoFileNames(database);
  const { exercises, readersByFileName } = renamePhotos(
    opened,
    random.createId,
  );
  try {
    await processEach(
      [...readersByFileName],
      scaleProgress(reportProgress, 0, 0.05),
      async ([fileName, readBytes]) =>
        photoStore.writePhoto(fileName, await readBytes()),
    );
    await database.runTransaction(transaction =>
      replaceUserData(
        transaction,
        { ...opened.backup, exercises },
        random.createId,
        scaleProgress(reportProgress, 0.05, 1),
      ),
    );
  } catch (error) {
    await discardPhotos(photoStore, [...readersByFileName.keys()]);
    throwSaveError(error);
  }
  const [settingsWrite] = await Promise.allSettled([
    replacePreferences(keyValueStorage, opened.backup),
  ]);
  await discardPhotos(photoStore, oldFileNames);
  return { areSettingsRestored: settingsWrite.status === 'fulfilled' };
}
