import { lightFormat } from 'date-fns/lightFormat';
import type { Database } from '../../database/database';
import type { Services } from '../../services/services';
import {
  BACKUP_JSON_PATH,
  LOGS_CSV_PATH,
  PHOTO_DIRECTORY_PATH,
  type ArchiveEntries,
} from '../models/archive';
import { BACKUP_FORMAT, BACKUP_VERSION, type Backup } from '../models/backup';
import type { DataCounts } from '../models/dataCounts';
import { readUserData } from '../repositories/exportRepository';
import { countContents, dropMissingPhotos } from '../utils/backupContents';
import { encodeBackupJson } from '../utils/backupJson';
import { encodeLogsCsv } from '../utils/logsCsv';
import { scaleProgress, type ProgressReporter } from '../utils/progress';
import { validateBackup } from '../utils/validateBackup';
import { writeArchive } from '../utils/zipArchive';
import { readPreferences } from './storedPreferences';

type ExportServices = Pick<
  Services,
  'clock' | 'keyValueStorage' | 'locale' | 'photoStore'
>;

interface ExportSummary {
  fileName: string;
  counts: DataCounts;
  missingPhotoCount: number;
}

export interface ExportedBackup extends ExportSummary {
  zipBytes: Uint8Array;
}

async function createBackup(
  database: Database,
  services: ExportServices,
  reportProgress: ProgressReporter,
): Promise<{ backup: Backup; missingPhotoCount: number }> {
  // One transaction, so that no write falls between two reads.
  const data = await database.runTransaction(transaction =>
    readUserData(transaction, scaleProgress(reportProgress, 0, 0.5)),
  );
  const fileNames = new Set(await services.photoStore.listFileNames());
  const { exercises, missingPhotoCount } = dropMissingPhotos(
    data.exercises,
    fileName => fileNames.has(fileName),
  );
  // Restore's own validation: the user must not rely on a file that it refuses.
  const backup = await validateBackup(
    {
      format: BACKUP_FORMAT,
      version: BACKUP_VERSION,
      exportedAt: services.clock.now(),
      ...(await readPreferences(services)),
      ...data,
      exercises,
    },
    scaleProgress(reportProgress, 0.5, 1),
  );
  return { backup, missingPhotoCount };
}

/** Returns no rows, so that they can be freed before the ZIP is allocated. */
async function createEntries(
  database: Database,
  services: ExportServices,
  reportProgress: ProgressReporter,
): Promise<ExportSummary & { entries: ArchiveEntries }> {
  const { backup, missingPhotoCount } = await createBackup(
    database,
    services,
    scaleProgress(reportProgress, 0, 0.6),
  );
  const jsonBytes = await encodeBackupJson(
    backup,
    scaleProgress(reportProgress, 0.6, 0.7),
  );
  const csvBytes = await encodeLogsCsv(
    backup,
    scaleProgress(reportProgress, 0.7, 1),
  );
  const entries: ArchiveEntries = new Map([
    [BACKUP_JSON_PATH, async () => jsonBytes],
    [LOGS_CSV_PATH, async () => csvBytes],
  ]);
  for (const { photoFileName } of backup.exercises) {
    if (photoFileName !== null) {
      entries.set(PHOTO_DIRECTORY_PATH + photoFileName, () =>
        services.photoStore.readPhoto(photoFileName),
      );
    }
  }
  return {
    entries,
    fileName: `repertoire-${lightFormat(backup.exportedAt, 'yyyy-MM-dd-HHmm')}.zip`,
    counts: countContents(backup),
    missingPhotoCount,
  };
}

export async function exportBackup(
  database: Database,
  services: ExportServices,
  reportProgress: ProgressReporter,
): Promise<ExportedBackup> {
  const { entries, ...summary } = await createEntries(
    database,
    services,
    scaleProgress(reportProgress, 0, 0.7),
  );
  const zipBytes = await writeArchive(
    entries,
    scaleProgress(reportProgress, 0.7, 1),
  );
  return { ...summary, zipBytes };
}
