import { MAX_NAME_LENGTH } from '../constants/limits';

const COPY_SUFFIX = ' copy';

/** "Leg day" → "Leg day copy", shortened to fit the name limit. */
export function createCopyName(name: string): string {
  // By code point: SQLite does not preserve half of a surrogate pair.
  const codePoints = [...name].slice(0, MAX_NAME_LENGTH - COPY_SUFFIX.length);
  return codePoints.join('').trimEnd() + COPY_SUFFIX;
}
