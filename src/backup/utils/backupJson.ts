import { BACKUP_JSON_PATH } from '../models/archive';
import type { Backup } from '../models/backup';
import { BackupError } from '../models/BackupError';
import { encodeText } from './encodeText';
import type { ProgressReporter } from './progress';

/** One non-ASCII character would double the memory of the decoded file. */
function stringifyAsAscii(value: unknown): string {
  return JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** Sessions are most of a backup, so they are serialized in chunks. */
export function encodeBackupJson(
  { sessions, ...fields }: Backup,
  reportProgress: ProgressReporter,
): Promise<Uint8Array> {
  const footer = ']}';
  const emptyJson = stringifyAsAscii({ ...fields, sessions: [] });
  return encodeText(
    {
      header: emptyJson.slice(0, -footer.length),
      items: sessions,
      formatChunk: (chunk, chunkIndex) =>
        (chunkIndex > 0 ? ',\n' : '\n') +
        chunk.map(stringifyAsAscii).join(',\n'),
      footer,
    },
    reportProgress,
  );
}

/** TextDecoder drops a byte-order mark. */
export function decodeBackupJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (cause) {
    const expectedFormat = cause instanceof SyntaxError ? 'JSON' : 'UTF-8 text';
    const detail = `${BACKUP_JSON_PATH} isn’t valid ${expectedFormat}.`;
    throw new BackupError('invalid', { detail, cause });
  }
}
