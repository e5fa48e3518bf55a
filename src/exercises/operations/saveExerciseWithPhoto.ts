import { z } from 'zod';
import type { Services } from '../../services/services';
import { throwSaveError } from '../../utils/UserFacingError';
import type { Exercise } from '../models/exercise';
import { createPhotoFileName } from '../utils/photoFileName';

interface PhotoSave {
  exercise: Exercise;
  newPhotoBase64: string | null;
  /** The photo of the stored row; null for a new exercise. */
  storedFileName: string | null;
  writeExercise: (exercise: Exercise) => Promise<void>;
}

/**
 * Writes the new file, then the row, then deletes the old file, so that a row
 * never names a missing file. The launch sweep removes what a kill or a failed
 * deletion leaves behind.
 */
export async function saveExerciseWithPhoto(
  { photoStore, random }: Pick<Services, 'photoStore' | 'random'>,
  { exercise, newPhotoBase64, storedFileName, writeExercise }: PhotoSave,
): Promise<void> {
  const newFileName = createPhotoFileName(random.createId);
  let { photoFileName } = exercise;
  try {
    if (newPhotoBase64 !== null) {
      const jpegBytes = z.util.base64ToUint8Array(newPhotoBase64);
      await photoStore.writePhoto(newFileName, jpegBytes);
      photoFileName = newFileName;
    } else if (photoFileName !== null && photoFileName !== storedFileName) {
      // A duplicate still names the file of its source.
      const jpegBytes = await photoStore.readPhoto(photoFileName);
      await photoStore.writePhoto(newFileName, jpegBytes);
      photoFileName = newFileName;
    }
    await writeExercise({ ...exercise, photoFileName });
  } catch (error) {
    await Promise.allSettled([photoStore.deletePhoto(newFileName)]);
    throwSaveError(error);
  }
  if (storedFileName !== null && storedFileName !== photoFileName) {
    await Promise.allSettled([photoStore.deletePhoto(storedFileName)]);
  }
}
