import { z, type ZodType } from 'zod';
import {
  backupSessionSchema,
  backupSetSchema,
  type BackupSession,
  type BackupSet,
} from '../models/backup';

function createCachedValidator(schema: ZodType): (value: unknown) => boolean {
  const validValues = new Set<unknown>();
  return value => {
    if (validValues.has(value)) {
      return true;
    }
    const isValid = z.validate(schema, value);
    if (isValid) {
      validValues.add(value);
    }
    return isValid;
  };
}

/**
 * Accepts what `backupSessionSchema` accepts, without copying the sets. Their
 * values repeat throughout a history, so each distinct one is validated once.
 */
export function createSessionValidator(): (
  session: unknown,
) => session is BackupSession {
  const validators = backupSetSchema.def.items.map(createCachedValidator);
  const isValidSet = (set: unknown): boolean =>
    Array.isArray(set) &&
    set.length === validators.length &&
    validators.every((isValidValue, index) => isValidValue(set[index]));
  const schema = backupSessionSchema.extend({
    sets: z.custom<BackupSet[]>(
      sets => Array.isArray(sets) && sets.every(isValidSet),
    ),
  });
  return session => z.validate(schema, session);
}
