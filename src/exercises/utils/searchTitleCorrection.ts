import type { SearchIndex } from './searchIndex';
import { compactText } from './searchWords';

/** Shorter nonsense is often one edit from an abbreviation. */
const MIN_CORRECTED_LENGTH = 5;

/** An edit is an insertion, a deletion, a substitution or a transposition. */
function isWithinOneEdit(text: string, otherText: string): boolean {
  let start = 0;
  while (start < text.length && text[start] === otherText[start]) {
    start += 1;
  }
  const suffix = text.slice(start);
  const otherSuffix = otherText.slice(start);
  return (
    suffix === otherSuffix.slice(1) ||
    suffix.slice(1) === otherSuffix ||
    suffix.slice(1) === otherSuffix.slice(1) ||
    suffix.charAt(1) + suffix.charAt(0) + suffix.slice(2) === otherSuffix
  );
}

/**
 * The titles within one edit of the whole `query`, ignoring spaces. Unlike a
 * correction per word, this covers "benchnpress", "benchp ress" and "pull ip".
 */
export function findTitleCorrections(
  { titleByCompactText }: SearchIndex,
  query: string,
): string[] {
  const compactQuery = compactText(query);
  if (compactQuery.length < MIN_CORRECTED_LENGTH) {
    return [];
  }
  const titles: string[] = [];
  titleByCompactText.forEach((title, compactTitle) => {
    if (
      Math.abs(compactTitle.length - compactQuery.length) <= 1 &&
      isWithinOneEdit(compactQuery, compactTitle)
    ) {
      titles.push(title);
    }
  });
  return titles;
}
