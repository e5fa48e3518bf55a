import {
  findBaseForms,
  findCompletions,
  findCorrections,
  findEqualTerms,
  findSubstrings,
  type TermCost,
} from './searchTermLookup';
import type { SearchEntry, Term, SearchIndex } from './searchIndex';
import { getWordRole, type WordRole } from './searchWordRoles';
import type { Word } from './searchWords';

/** What one word of a query matches. */
export interface WordMatch {
  role: WordRole;
  costByTerm: Map<Term, number>;
  /** The entries that have any of the terms. A title takes precedence. */
  fieldByEntry: Map<SearchEntry, 'title' | 'category'>;
}

const NON_LATIN_CHARACTER = /[^a-z0-9]/;
const MIN_ABBREVIATION_LENGTH = 3;
const MIN_LATIN_SUBSTRING_LENGTH = 5;
const MIN_TYPO_LENGTH = 3;
/** Without other words as context, any three letters are one edit from a term. */
const MIN_ONLY_WORD_TYPO_LENGTH = 4;

/** The terms that `word` can mean if it is spelled correctly. */
function findLiteralTerms(
  searchIndex: SearchIndex,
  word: Word,
  isLastWord: boolean,
): TermCost[] {
  const { spelling } = word;
  const canBePrefix =
    isLastWord ||
    (spelling.length >= MIN_ABBREVIATION_LENGTH &&
      getWordRole(word) === 'keyword');
  return findEqualTerms(searchIndex, word).concat(
    findBaseForms(searchIndex, word),
    canBePrefix ? findCompletions(searchIndex, word) : [],
    // Many scripts join words without spaces.
    NON_LATIN_CHARACTER.test(spelling) ? findSubstrings(searchIndex, word) : [],
  );
}

function findApproximateTerms(
  searchIndex: SearchIndex,
  word: Word,
  isOnlyWord: boolean,
): TermCost[] {
  const { length } = word.spelling;
  const minTypoLength = isOnlyWord
    ? MIN_ONLY_WORD_TYPO_LENGTH
    : MIN_TYPO_LENGTH;
  return [
    ...(length >= minTypoLength ? findCorrections(searchIndex, word) : []),
    ...(length >= MIN_LATIN_SUBSTRING_LENGTH
      ? findSubstrings(searchIndex, word)
      : []),
  ];
}

function createWordMatch(
  word: Word,
  role: WordRole,
  termCosts: TermCost[],
): WordMatch {
  const costByTerm = new Map<Term, number>();
  for (const [term, cost] of termCosts) {
    costByTerm.set(term, Math.min(cost, costByTerm.get(term) ?? cost));
  }
  const fieldByEntry: WordMatch['fieldByEntry'] = new Map();
  for (const [term, cost] of costByTerm) {
    // "st" starts two types, and would otherwise list most of the library.
    if (cost === 0 || word.spelling.length >= MIN_ABBREVIATION_LENGTH) {
      term.categoryEntries.forEach(entry =>
        fieldByEntry.set(entry, 'category'),
      );
    }
  }
  for (const term of costByTerm.keys()) {
    term.titleEntries.forEach(entry => fieldByEntry.set(entry, 'title'));
  }
  return { role, costByTerm, fieldByEntry };
}

export function matchWords(
  searchIndex: SearchIndex,
  words: Word[],
  detailStems: Set<string>,
): WordMatch[] {
  return words.map((word, index) => {
    const role = getWordRole(word);
    const isLastWord = index === words.length - 1;
    const literalTerms = findLiteralTerms(searchIndex, word, isLastWord);
    if (role !== 'keyword') {
      return createWordMatch(word, role, literalTerms);
    }
    return createWordMatch(
      word,
      detailStems.has(word.stem) ? 'detail' : role,
      literalTerms.length > 0
        ? literalTerms
        : findApproximateTerms(searchIndex, word, words.length === 1),
    );
  });
}
