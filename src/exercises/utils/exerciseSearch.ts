import type { Exercise } from '../models/exercise';
import { listQueryVariants } from './searchQueryVariants';
import { scoreEntry, type SearchResult } from './searchRanking';
import { matchWord, type WordMatch } from './searchTermLookup';
import {
  createVocabulary,
  type SearchEntry,
  type Vocabulary,
} from './searchVocabulary';
import { tokenizeText } from './searchWords';

export interface SearchIndex {
  exercises: readonly Exercise[];
  vocabulary: Vocabulary;
}

/** Bounds the work for pasted text. */
const MAX_QUERY_LENGTH = 120;

export function createSearchIndex(exercises: readonly Exercise[]): SearchIndex {
  return { exercises, vocabulary: createVocabulary(exercises) };
}

/** The entries that have every keyword, or every word if none is a keyword. */
function findFullMatches(matches: WordMatch[]): SearchResult[] {
  const keywords = matches.filter(({ role }) => role === 'keyword');
  const [first, ...others] = keywords.length > 0 ? keywords : matches;
  return [...first.entries]
    .filter(entry => others.every(({ entries }) => entries.has(entry)))
    .map(entry => scoreEntry(entry, matches));
}

/** The entries with a whole title in the query: "squat" in "zercher squat". */
function findPartialMatches(matches: WordMatch[]): SearchResult[] {
  const candidates = new Set<SearchEntry>(
    matches.flatMap(({ role, entries }) =>
      role === 'keyword' ? [...entries] : [],
    ),
  );
  return [...candidates]
    .filter(({ titles }) =>
      titles.some(title =>
        title.every(
          term =>
            term.role !== 'keyword' ||
            matches.some(({ costByTerm }) => costByTerm.get(term) === 0),
        ),
      ),
    )
    .map(entry => scoreEntry(entry, matches));
}

/** Best match first. A blank query returns all exercises in the given order. */
export function searchExercises(
  { exercises, vocabulary }: SearchIndex,
  query: string,
): Exercise[] {
  const text = query.trim().slice(0, MAX_QUERY_LENGTH);
  const words = tokenizeText(text);
  if (words.length === 0) {
    return exercises.filter(({ name }) => name.includes(text));
  }
  const variants = listQueryVariants(vocabulary, words).map(variant =>
    variant.map(word => matchWord(vocabulary, word)),
  );
  const fullMatches = variants.flatMap(findFullMatches);
  const results =
    fullMatches.length > 0 ? fullMatches : variants.flatMap(findPartialMatches);
  results.sort(
    (a, b) => a.cost - b.cost || a.entry.exerciseIndex - b.entry.exerciseIndex,
  );
  return [
    ...new Set(
      results
        .filter(({ missingCost }) => missingCost <= results[0].missingCost)
        .map(({ entry }) => entry.exercise),
    ),
  ];
}
