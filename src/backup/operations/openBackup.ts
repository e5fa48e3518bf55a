import type { PickedFile } from '../../services/files';
import {
  BACKUP_JSON_PATH,
  PHOTO_DIRECTORY_PATH,
  type ArchiveEntries,
} from '../models/archive';
import type { Backup } from '../models/backup';
import { BackupError } from '../models/BackupError';
import { dropMissingPhotos } from '../utils/backupContents';
import { decodeBackupJson } from '../utils/backupJson';
import { scaleProgress, type ProgressReporter } from '../utils/progress';
import { validateBackup } from '../utils/validateBackup';
import { assertWithinSizeLimit, readArchive } from '../utils/zipArchive';
import { hasZipSignature, ZIP_SIGNATURE } from '../utils/zipHeaders';

export interface OpenedBackup {
  backup: Backup;
  /** Has an entry for each `photoFileName` of `backup`. */
  entries: ArchiveEntries;
  missingPhotoCount: number;
}

/** Validates the whole of `file`, and changes nothing on the device. */
export async function openBackup(
  file: PickedFile,
  reportProgress: ProgressReporter,
): Promise<OpenedBackup> {
  // A video that was picked by mistake may not fit in memory.
  if (!hasZipSignature(await file.readFirstBytes(ZIP_SIGNATURE.length))) {
    throw new BackupError('foreign');
  }
  assertWithinSizeLimit(file.byteCount);
  const zipBytes = await file.readBytes();
  await reportProgress(0.2);
  const entries = await readArchive(zipBytes);
  const readJsonBytes = entries.get(BACKUP_JSON_PATH);
  if (!readJsonBytes) {
    throw new BackupError('foreign');
  }
  await reportProgress(0.5);
  const backup = await validateBackup(
    await readJsonBytes().then(decodeBackupJson),
    scaleProgress(reportProgress, 0.6, 1),
  );
  const { exercises, missingPhotoCount } = dropMissingPhotos(
    backup.exercises,
    fileName => entries.has(PHOTO_DIRECTORY_PATH + fileName),
  );
  return { backup: { ...backup, exercises }, entries, missingPhotoCount };
}
