import { normalizeText } from '../../utils/normalizeText';
import type { Exercise } from '../models/exercise';
import { findFullMatches, findPartialMatches } from './searchCandidates';
import { getRarity } from './searchPopularity';
import { listQueryVariants } from './searchQueryVariants';
import { rankResults, scoreEntries, type SearchResult } from './searchRanking';
import { findTitleCorrections } from './searchTitleCorrection';
import {
  createEmptyIndex,
  indexExercise,
  type SearchIndex,
} from './searchIndex';
import { matchWords, type WordMatch } from './searchWordMatches';
import { findDetailStems } from './searchWordRoles';
import { tokenizeText, type Word } from './searchWords';

/** Bounds the work for pasted text. */
const MAX_QUERY_LENGTH = 120;
const SINGLE_LETTER = /^[a-z]$/;
/** Below the cost of every other match. */
const EXACT_NAME_COST = -1;

export function createSearchIndex(exercises: readonly Exercise[]): SearchIndex {
  const searchIndex = createEmptyIndex();
  exercises.forEach(exercise => indexExercise(searchIndex, exercise));
  return searchIndex;
}

/** Reads names only: with aliases and categories, a letter matches almost everything. */
function searchByInitial(
  { entries }: SearchIndex,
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

/** The word matches of each variant of `query`. */
function matchVariants(searchIndex: SearchIndex, query: string): WordMatch[][] {
  const detailStems = findDetailStems(query);
  return listQueryVariants(searchIndex, query).map(words =>
    matchWords(searchIndex, words, detailStems),
  );
}

function scoreFullMatches(matches: WordMatch[]): SearchResult[] {
  return scoreEntries(findFullMatches(matches), matches);
}

function searchByWords(
  searchIndex: SearchIndex,
  query: string,
): SearchResult[] {
  const variants = matchVariants(searchIndex, query);
  const results = variants.flatMap(scoreFullMatches);
  if (results.length > 0) {
    return results;
  }
  const corrections = findTitleCorrections(searchIndex, query);
  if (corrections.length > 0) {
    return corrections
      .flatMap(title => matchVariants(searchIndex, title))
      .flatMap(scoreFullMatches);
  }
  return variants.flatMap(matches =>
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
  searchIndex: SearchIndex,
  query: string,
): Exercise[] {
  const text = query.trim().slice(0, MAX_QUERY_LENGTH);
  const words = tokenizeText(text);
  if (words.length === 0) {
    // `text` is blank, or only punctuation, which the index omits.
    return searchIndex.entries
      .map(entry => entry.exercise)
      .filter(({ name }) => name.includes(text));
  }
  if (words.length === 1 && SINGLE_LETTER.test(words[0].spelling)) {
    return rankResults(searchByInitial(searchIndex, words[0].spelling));
  }
  return rankResults(
    searchByWords(searchIndex, text).map(result =>
      promoteExactName(result, text),
    ),
  );
}
