import type { SearchEntry, Term, Vocabulary } from './searchVocabulary';
import { getWordRole, type WordRole } from './searchWordRoles';
import type { Word } from './searchWords';

/** What one word of a query matches. */
export interface WordMatch {
  role: WordRole;
  /** The cost of reading the word as each term; 0 for an exact match. */
  costByTerm: Map<Term, number>;
  entries: Set<SearchEntry>;
}

const PREFIX_COST = 2;
const MAX_COMPLETION_COST = 8;
const INFLECTION_COST = 6;
const SUBSTRING_COST = 8;
const EDIT_COST = 4;

const INFLECTED_STEM = /^(.{3,})(ing|ed)$/;
const NON_LATIN_CHARACTER = /[^a-z0-9]/;
const MIN_LATIN_SUBSTRING_LENGTH = 5;
const MIN_ONE_EDIT_LENGTH = 4;
const MIN_TWO_EDITS_LENGTH = 8;

type TermCost = [term: Term, cost: number];

function findCompletions({ termTree }: Vocabulary, prefix: string): TermCost[] {
  return Array.from(termTree.atPrefix(prefix).values(), term => {
    const untypedLength = Math.abs(term.spelling.length - prefix.length);
    return [term, PREFIX_COST + Math.min(untypedLength, MAX_COMPLETION_COST)];
  });
}

/** "squatting" → "squat", "inclined" → "incline". */
function findBaseForms({ terms }: Vocabulary, { stem }: Word): TermCost[] {
  const root = INFLECTED_STEM.exec(stem)?.[1];
  const term = root && (terms.get(root) ?? terms.get(`${root}e`));
  return term ? [[term, INFLECTION_COST]] : [];
}

function findSubstrings({ terms }: Vocabulary, { spelling }: Word): TermCost[] {
  return [...terms.values()]
    .filter(term => term.spelling.includes(spelling))
    .map(term => [term, SUBSTRING_COST]);
}

/** MiniSearch counts a transposition as two edits, so each is tried directly. */
function findTranspositions(
  vocabulary: Vocabulary,
  { spelling }: Word,
): TermCost[] {
  return Array.from({ length: spelling.length - 1 }).flatMap((_, index) =>
    findCompletions(
      vocabulary,
      spelling.slice(0, index) +
        spelling[index + 1] +
        spelling[index] +
        spelling.slice(index + 2),
    ),
  );
}

function findEdits({ termTree }: Vocabulary, word: Word): TermCost[] {
  const maxEdits = word.spelling.length >= MIN_TWO_EDITS_LENGTH ? 2 : 1;
  return Array.from(
    termTree.fuzzyGet(word.stem, maxEdits).values(),
    ([term, editCount]) => [term, editCount * EDIT_COST],
  );
}

/** Matches that assume the word is spelled correctly. */
function findLiteralTerms(vocabulary: Vocabulary, word: Word): TermCost[] {
  const termCosts = [
    ...findCompletions(vocabulary, word.spelling),
    ...findBaseForms(vocabulary, word),
  ];
  const exactTerm = vocabulary.terms.get(word.stem);
  if (exactTerm) {
    termCosts.push([exactTerm, 0]);
  }
  // Many scripts join words without spaces.
  return NON_LATIN_CHARACTER.test(word.spelling)
    ? termCosts.concat(findSubstrings(vocabulary, word))
    : termCosts;
}

function findApproximateTerms(vocabulary: Vocabulary, word: Word): TermCost[] {
  const { length } = word.spelling;
  return [
    ...(length > 2 ? findTranspositions(vocabulary, word) : []),
    ...(length >= MIN_ONE_EDIT_LENGTH ? findEdits(vocabulary, word) : []),
    ...(length >= MIN_LATIN_SUBSTRING_LENGTH
      ? findSubstrings(vocabulary, word)
      : []),
  ];
}

export function matchWord(vocabulary: Vocabulary, word: Word): WordMatch {
  const role = getWordRole(word);
  const literalTerms = findLiteralTerms(vocabulary, word);
  const termCosts =
    literalTerms.length === 0 && role === 'keyword'
      ? findApproximateTerms(vocabulary, word)
      : literalTerms;

  const costByTerm = new Map<Term, number>();
  for (const [term, cost] of termCosts) {
    costByTerm.set(term, Math.min(cost, costByTerm.get(term) ?? cost));
  }
  const entries = new Set([...costByTerm.keys()].flatMap(term => term.entries));
  return { role, costByTerm, entries };
}
