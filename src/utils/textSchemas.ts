import { z } from 'zod';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../constants/limits';
import { formatNumber } from './formatNumber';

/** U+0000 and unpaired surrogates, which SQLite and PostgreSQL do not preserve. */
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;

export const nameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name')
  .max(MAX_NAME_LENGTH, `A name can have up to ${MAX_NAME_LENGTH} characters`)
  .refine(
    name => !UNSTORABLE_CHARACTER.test(name),
    'This name has an unreadable character. Type it again',
  );

export const notesSchema = z
  .string()
  .max(
    MAX_NOTES_LENGTH,
    `Notes can have up to ${formatNumber(MAX_NOTES_LENGTH)} characters`,
  );
