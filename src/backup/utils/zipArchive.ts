import JSZip from 'jszip';
import { sumBy } from '../../utils/collections';
import {
  BACKUP_JSON_PATH,
  BYTES_PER_MB,
  MAX_ARCHIVE_MB,
  type ArchiveEntries,
} from '../models/archive';
import { BackupError } from '../models/BackupError';
import type { ProgressReporter } from './progress';
import { readZipDirectory } from './zipHeaders';

export function assertWithinSizeLimit(byteCount: number): void {
  if (byteCount > MAX_ARCHIVE_MB * BYTES_PER_MB) {
    throw new BackupError('tooLarge');
  }
}

/**
 * JSZip pauses with setImmediate, which in React Native is a microtask and
 * blocks rendering. Each entry is a promise, so that JSZip awaits `reportProgress`.
 */
export async function writeArchive(
  entries: ArchiveEntries,
  reportProgress: ProgressReporter,
): Promise<Uint8Array> {
  const zip = new JSZip();
  let byteCount = 0;
  let previousEntry: Promise<unknown> = Promise.resolve();
  for (const [index, [path, readBytes]] of [...entries].entries()) {
    const content = previousEntry.then(async () => {
      await reportProgress(index / entries.size);
      const bytes = await readBytes();
      byteCount += bytes.length;
      assertWithinSizeLimit(byteCount);
      return bytes;
    });
    zip.file(path, content);
    previousEntry = content;
  }
  const zipBytes = await zip.generateAsync({
    type: 'uint8array',
    compression: 'STORE',
  });
  assertWithinSizeLimit(zipBytes.length);
  return zipBytes;
}

/** Some Windows tools separate directories with backslashes. */
function normalizePath(path: string): string {
  return path.replaceAll('\\', '/');
}

function isBackupJson(path: string): boolean {
  return normalizePath(path).split('/').at(-1) === BACKUP_JSON_PATH;
}

/** Refuses a ZIP by its directory alone, since loading a large one takes seconds. */
function assertRestorableDirectory(zipBytes: Uint8Array): void {
  const entries = readZipDirectory(zipBytes);
  const jsonCount = entries.filter(({ path }) => isBackupJson(path)).length;
  if (jsonCount !== 1) {
    throw new BackupError(jsonCount === 0 ? 'foreign' : 'ambiguous');
  }
  if (entries.some(entry => entry.isEncrypted)) {
    throw new BackupError('encrypted');
  }
  assertWithinSizeLimit(sumBy(entries, entry => entry.unpackedSize));
}

/** Verifies every checksum. Paths are relative to the directory of backup.json. */
export async function readArchive(
  zipBytes: Uint8Array,
): Promise<ArchiveEntries> {
  assertRestorableDirectory(zipBytes);
  const zip = await JSZip.loadAsync(zipBytes, { checkCRC32: true }).catch(
    cause => {
      throw new BackupError('corrupted', { cause });
    },
  );
  const files = Object.values(zip.files).map(file => ({
    file,
    path: normalizePath(file.name),
  }));
  // Zipping an unzipped export again can wrap it in directories.
  const jsonFile = files.find(({ path }) => isBackupJson(path));
  const rootPath = jsonFile?.path.slice(0, -BACKUP_JSON_PATH.length) ?? '';
  return new Map(
    files
      .filter(({ path }) => path.startsWith(rootPath))
      .map(({ file, path }) => [
        path.slice(rootPath.length),
        () => file.async('uint8array'),
      ]),
  );
}
