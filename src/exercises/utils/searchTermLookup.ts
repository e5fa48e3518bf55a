import { findExactTerm, type Term, type SearchIndex } from './searchIndex';
import { createWord, type Word } from './searchWords';

/** The cost of reading a query word as `term`; 0 for an exact match. */
export type TermCost = [term: Term, cost: number];

const PREFIX_COST = 2;
const MAX_COMPLETION_COST = 8;
const INFLECTION_COST = 6;
const SUBSTRING_COST = 8;
const TRANSPOSITION_COST = 2;
const EDIT_COST = 4;

const INFLECTED_STEM = /^(.{3,})(ing|ed)$/;
const MIN_TRANSPOSED_PREFIX_LENGTH = 5;
const MIN_TWO_EDITS_LENGTH = 7;

export function findEqualTerms(
  searchIndex: SearchIndex,
  word: Word,
  cost = 0,
): TermCost[] {
  const term = findExactTerm(searchIndex, word);
  return term ? [[term, cost]] : [];
}

export function findCompletions(
  { termTree }: SearchIndex,
  { spelling }: Word,
): TermCost[] {
  return Array.from(termTree.atPrefix(spelling).values(), term => {
    const untypedLength = Math.max(term.spelling.length - spelling.length, 0);
    return [term, PREFIX_COST + Math.min(untypedLength, MAX_COMPLETION_COST)];
  });
}

/** "squatting" → "squat", "inclined" → "incline". */
export function findBaseForms(
  { terms }: SearchIndex,
  { stem }: Word,
): TermCost[] {
  const root = INFLECTED_STEM.exec(stem)?.[1];
  const term = root && (terms.get(root) ?? terms.get(`${root}e`));
  return term ? [[term, INFLECTION_COST]] : [];
}

export function findSubstrings(
  { terms }: SearchIndex,
  { spelling }: Word,
): TermCost[] {
  return [...terms.values()]
    .filter(term => term.spelling.includes(spelling))
    .map(term => [term, SUBSTRING_COST]);
}

/** MiniSearch counts a transposition as two edits, so each is looked up directly. */
function findTranspositions(
  searchIndex: SearchIndex,
  { spelling }: Word,
): TermCost[] {
  const transposedWords = Array.from(spelling.slice(1), (letter, index) =>
    createWord(
      spelling.slice(0, index) +
        letter +
        spelling[index] +
        spelling.slice(index + 2),
    ),
  );
  return transposedWords.flatMap(word => [
    ...findEqualTerms(searchIndex, word, TRANSPOSITION_COST),
    ...(spelling.length >= MIN_TRANSPOSED_PREFIX_LENGTH
      ? findCompletions(searchIndex, word)
      : []),
  ]);
}

export function findCorrections(
  searchIndex: SearchIndex,
  word: Word,
): TermCost[] {
  const maxEdits = word.spelling.length >= MIN_TWO_EDITS_LENGTH ? 2 : 1;
  const editedTerms = Array.from(
    searchIndex.termTree.fuzzyGet(word.stem, maxEdits).values(),
    ([term, editCount]): TermCost => [term, editCount * EDIT_COST],
  );
  return [...editedTerms, ...findTranspositions(searchIndex, word)];
}
