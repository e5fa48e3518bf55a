import { removeDuplicates } from '../../utils/collections';
import type { WordMatch } from './searchWordMatches';
import type { SearchEntry, Term } from './searchIndex';

function isKeyword({ role }: Term | WordMatch): boolean {
  return role === 'keyword';
}

function isCategory({ costByTerm }: WordMatch): boolean {
  return [...costByTerm].some(
    ([term, cost]) => cost === 0 && term.categoryEntries.size > 0,
  );
}

function selectRequiredWords(matches: WordMatch[]): WordMatch[] {
  const keywords = matches.filter(isKeyword);
  if (keywords.length === 0) {
    return matches;
  }
  // In "dumbbell legs" the equipment is a filter, not a variant of a movement.
  return keywords.every(isCategory)
    ? [...keywords, ...matches.filter(({ role }) => role === 'equipment')]
    : keywords;
}

/** The entries that have every required word of the query. */
export function findFullMatches(matches: WordMatch[]): SearchEntry[] {
  const [firstMatch, ...otherMatches] = selectRequiredWords(matches);
  return otherMatches.reduce(
    (candidates, { fieldByEntry }) =>
      candidates.filter(entry => fieldByEntry.has(entry)),
    [...firstMatch.fieldByEntry.keys()],
  );
}

function isTitleInQuery(title: Term[], matches: WordMatch[]): boolean {
  return title.every(
    term =>
      !isKeyword(term) ||
      matches.some(({ costByTerm }) => costByTerm.get(term) === 0),
  );
}

/**
 * The entries with a title whose keywords are all in the query: "Squat" for
 * "zercher squat".
 */
export function findPartialMatches(matches: WordMatch[]): SearchEntry[] {
  return removeDuplicates(
    matches.filter(isKeyword).flatMap(match => [...match.fieldByEntry.keys()]),
  ).filter(({ titles }) =>
    titles.some(title => isTitleInQuery(title, matches)),
  );
}
