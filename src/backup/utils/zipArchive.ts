import JSZip from 'jszip';
import {
  BACKUP_JSON_PATH,
  BYTES_PER_MB,
  MAX_ARCHIVE_MB,
  type ArchiveEntries,
} from '../models/archive';
import { BackupError } from '../models/BackupError';
import type { ProgressReporter } from './progress';
import { readUnpackedSize } from './unpackedSize';

export function assertWithinSizeLimit(byteCount: number): void {
  if (byteCount > MAX_ARCHIVE_MB * BYTES_PER_MB) {
    throw new BackupError('tooLarge');
  }
}

/**
 * JSZip pauses with setImmediate, which in React Native is a microtask and lets
 * no frame through. It gets each entry as a promise, so that it waits there.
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

/** Zipping an unzipped export again can wrap it in directories. */
function findRootPath(paths: readonly string[]): string {
  const jsonPaths = paths.filter(
    path => path.split('/').at(-1) === BACKUP_JSON_PATH,
  );
  if (jsonPaths.length > 1) {
    throw new BackupError('ambiguous');
  }
  return jsonPaths.at(0)?.slice(0, -BACKUP_JSON_PATH.length) ?? '';
}

/** Verifies every checksum. Paths are relative to the directory of backup.json. */
export async function readArchive(
  zipBytes: Uint8Array,
): Promise<ArchiveEntries> {
  assertWithinSizeLimit(readUnpackedSize(zipBytes));
  const zip = await JSZip.loadAsync(zipBytes, { checkCRC32: true }).catch(
    cause => {
      throw new BackupError('corrupted', { cause });
    },
  );
  // Some Windows tools separate directories with backslashes.
  const files = Object.values(zip.files).map(file => ({
    file,
    path: file.name.replaceAll('\\', '/'),
  }));
  const rootPath = findRootPath(files.map(({ path }) => path));
  return new Map(
    files
      .filter(({ path }) => path.startsWith(rootPath))
      .map(({ file, path }) => [
        path.slice(rootPath.length),
        () => file.async('uint8array'),
      ]),
  );
}
