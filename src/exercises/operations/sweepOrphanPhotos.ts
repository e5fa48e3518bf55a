import type { Queryable } from '../../database/database';
import type { PhotoStore } from '../../services/photoStore';
import { listPhotoFileNames } from '../repositories/exerciseRepository';

const sweptStores = new WeakSet<PhotoStore>();

/**
 * Deletes the photo files that no exercise names. A save, an import and a
 * restore write files before their rows, so await this before the first screen.
 * It runs once per process: Android can remount the app during such a write.
 */
export async function sweepOrphanPhotos(
  database: Queryable,
  photoStore: PhotoStore,
): Promise<void> {
  if (sweptStores.has(photoStore)) {
    return;
  }
  sweptStores.add(photoStore);
  const usedFileNames = new Set(await listPhotoFileNames(database));
  for (const fileName of await photoStore.listFileNames()) {
    if (!usedFileNames.has(fileName)) {
      await photoStore.deletePhoto(fileName);
    }
  }
}
