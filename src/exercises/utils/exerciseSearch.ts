import { normalizeText } from '../../utils/normalizeText';
import type { Exercise } from '../models/exercise';
import { findFullMatches, findPartialMatches } from './searchCandidates';
import { getRarity } from './searchPopularity';
import { listQueryVariants } from './searchQueryVariants';
import { rankResults, scoreEntries, type SearchResult } from './searchRanking';
import { createVocabulary, type Vocabulary } from './searchVocabulary';
import { matchWords } from './searchWordMatches';
import { findDetailStems } from './searchWordRoles';
import { tokenizeText, type Word } from './searchWords';

export interface SearchIndex {
  exercises: readonly Exercise[];
  vocabulary: Vocabulary;
}

/** Bounds the work for pasted text. */
const MAX_QUERY_LENGTH = 120;
const SINGLE_LETTER = /^[a-z]$/;
/** Below the cost of every other match. */
const EXACT_NAME_COST = -1;

export function createSearchIndex(exercises: readonly Exercise[]): SearchIndex {
  return { exercises, vocabulary: createVocabulary(exercises) };
}

/** Reads names only: with aliases and categories, a letter matches almost everything. */
function searchByInitial(
  { entries }: Vocabulary,
  letter: string,
): SearchResult[] {
  const hasInitial = ({ spelling }: Word): boolean => spelling[0] === letter;
  const results: SearchResult[] = [];
  for (const { exercise, titles } of entries) {
    const wordIndex = titles[0].findIndex(hasInitial);
    if (wordIndex !== -1) {
      const isExactName =
        titles[0].length === 1 && titles[0][0].spelling === letter;
      const cost = isExactName
        ? EXACT_NAME_COST
        : wordIndex + getRarity(exercise);
      results.push({ exercise, cost, missingCost: 0 });
    }
  }
  return results;
}

function searchByWords(vocabulary: Vocabulary, query: string): SearchResult[] {
  const detailStems = findDetailStems(query);
  const variants = listQueryVariants(vocabulary, query).map(words =>
    matchWords(vocabulary, words, detailStems),
  );
  const results = variants.flatMap(matches =>
    scoreEntries(findFullMatches(matches), matches),
  );
  return results.length > 0
    ? results
    : variants.flatMap(matches =>
        scoreEntries(findPartialMatches(matches), matches),
      );
}

/** Breaks the tie with names that differ only in plurals, spacing or synonyms. */
function promoteExactName(result: SearchResult, query: string): SearchResult {
  const isExactName =
    result.cost === 0 &&
    normalizeText(result.exercise.name) === normalizeText(query);
  return isExactName ? { ...result, cost: EXACT_NAME_COST } : result;
}

/** Best match first. A blank query returns all exercises in the given order. */
export function searchExercises(
  { exercises, vocabulary }: SearchIndex,
  query: string,
): Exercise[] {
  const text = query.trim().slice(0, MAX_QUERY_LENGTH);
  const words = tokenizeText(text);
  if (words.length === 0) {
    // `text` is blank, or only punctuation, which the index omits.
    return exercises.filter(({ name }) => name.includes(text));
  }
  if (words.length === 1 && SINGLE_LETTER.test(words[0].spelling)) {
    return rankResults(searchByInitial(vocabulary, words[0].spelling));
  }
  return rankResults(
    searchByWords(vocabulary, text).map(result =>
      promoteExactName(result, text),
    ),
  );
}
