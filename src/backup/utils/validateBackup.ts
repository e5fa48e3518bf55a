import { z, type ZodType } from 'zod';
import {
  BACKUP_VERSION,
  backupHeaderSchema,
  backupSchema,
  backupSessionSchema,
  type Backup,
  type BackupSession,
} from '../models/backup';
import { BackupError } from '../models/BackupError';
import { processInChunks, type ProgressReporter } from './progress';
import { assertIntegrity } from './references';
import { createSessionValidator } from './sessionValidator';

/** Leaves the sessions to be validated in chunks. */
const outlineSchema = backupSchema.extend({ sessions: z.array(z.unknown()) });

function parseValue<Value>(
  schema: ZodType<Value>,
  value: unknown,
  path: PropertyKey[] = [],
): Value {
  const result = schema.safeParse(value);
  if (!result.success) {
    const field = z.core.toDotPath([...path, ...result.error.issues[0].path]);
    const detail = `${field} is missing or not valid.`;
    throw new BackupError('invalid', { detail, cause: result.error });
  }
  return result.data;
}

export async function validateBackup(
  json: unknown,
  reportProgress: ProgressReporter,
): Promise<Backup> {
  const header = backupHeaderSchema.safeParse(json);
  if (!header.success) {
    throw new BackupError('foreign');
  }
  if (header.data.version > BACKUP_VERSION) {
    throw new BackupError('newerVersion');
  }

  const outline = parseValue(outlineSchema, json);
  const isValidSession = createSessionValidator();
  const sessions: BackupSession[] = [];
  await processInChunks(outline.sessions, reportProgress, chunk => {
    for (const session of chunk) {
      // Parsing names the invalid field.
      const path = ['sessions', sessions.length];
      sessions.push(
        isValidSession(session)
          ? session
          : parseValue(backupSessionSchema, session, path),
      );
    }
  });
  const backup = { ...outline, sessions };
  assertIntegrity(backup);
  return backup;
}
