import { UserFacingError } from '../../utils/UserFacingError';
import { MAX_ARCHIVE_MB } from './archive';

const MESSAGES = {
  foreign:
    'This file isn’t a Repertoire backup. Choose the ZIP file that Export data made. Its name starts with “repertoire”.',
  truncated:
    'This file is incomplete: its end is missing. Copy or download it again.',
  corrupted:
    'This file is damaged: its contents don’t match their checksums. Try another copy.',
  encrypted:
    'This ZIP file has a password. Unzip it, then zip it again without one.',
  ambiguous:
    'This ZIP file holds more than one backup. Zip only the one you want to restore.',
  newerVersion:
    'This backup was made by a newer version of Repertoire. Update the app, then try again.',
  tooLarge: `A backup can hold up to ${MAX_ARCHIVE_MB} MB unpacked, and this one is larger.`,
  invalid: 'The backup’s data is damaged:',
  workoutInProgress:
    'A workout is in progress. Finish or discard it, then try again.',
};

export class BackupError extends UserFacingError {
  constructor(
    reason: keyof typeof MESSAGES,
    { detail = '', cause }: { detail?: string; cause?: unknown } = {},
  ) {
    super(`${MESSAGES[reason]} ${detail}`.trim(), { cause });
  }
}
