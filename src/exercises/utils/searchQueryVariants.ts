import { replaceSynonyms } from './searchSynonyms';
import type { Term, SearchIndex } from './searchIndex';
import { createWord, tokenizeText, type Word } from './searchWords';

const MIN_UNFINISHED_COMPOUND_LENGTH = 5;
/** Bounds the backtracking in splitCompound. */
const MAX_COMPOUND_PARTS = 6;

/**
 * Splits `text` into words that are adjacent in indexed titles: "pullups" →
 * "pull", "ups". The last word may be incomplete.
 */
function splitCompound(
  terms: SearchIndex['terms'],
  text: string,
  leadingTerms: Term[] = [],
): Word[] | undefined {
  const previousTerm = leadingTerms.at(-1);
  if (previousTerm && canFollow(previousTerm, createWord(text))) {
    return [...leadingTerms, createWord(text)];
  }
  if (leadingTerms.length + 1 === MAX_COMPOUND_PARTS) {
    return undefined;
  }
  for (let end = 1; end < text.length; end += 1) {
    const term = terms.get(text.slice(0, end));
    if (term && (!previousTerm || previousTerm.nextTerms.has(term))) {
      const parts = splitCompound(terms, text.slice(end), [
        ...leadingTerms,
        term,
      ]);
      if (parts) {
        return parts;
      }
    }
  }
  return undefined;
}

function canFollow({ nextTerms }: Term, word: Word): boolean {
  return [...nextTerms].some(({ stem }) => stem.startsWith(word.stem));
}

function splitWord({ terms }: SearchIndex, word: Word): Word[] {
  const parts = splitCompound(terms, word.spelling) ?? [word];
  // "pullu" is an unfinished "pull up", but "curls" is not "curl s".
  const canBeUnfinished =
    word.spelling.length >= MIN_UNFINISHED_COMPOUND_LENGTH &&
    !terms.has(word.stem);
  return canBeUnfinished || parts.every(({ stem }) => terms.has(stem))
    ? parts
    : [word];
}

/** Joins adjacent words that start an indexed word: "dead li" → "deadli". */
function joinWords({ termTree }: SearchIndex, words: Word[]): Word[] {
  const result = words.slice(0, 1);
  for (const word of words.slice(1)) {
    const lastIndex = result.length - 1;
    const joined = createWord(result[lastIndex].spelling + word.spelling);
    const isPluralEnding = joined.stem === result[lastIndex].stem;
    if (!isPluralEnding && termTree.atPrefix(joined.stem).size > 0) {
      result[lastIndex] = joined;
    } else {
      result.push(word);
    }
  }
  return result;
}

function countUnknownWords(
  { terms, termTree }: SearchIndex,
  words: Word[],
): number {
  return words.filter(
    ({ spelling, stem }) =>
      !terms.has(stem) && termTree.atPrefix(spelling).size === 0,
  ).length;
}

/**
 * The query as typed, and its distinct forms with other spacing or synonyms.
 * Only those with the fewest unknown words remain, so "pullups" is not also
 * read as a typo.
 */
export function listQueryVariants(
  searchIndex: SearchIndex,
  query: string,
): Word[][] {
  const words = tokenizeText(query);
  const variants = [
    words,
    replaceSynonyms(words.flatMap(word => splitWord(searchIndex, word))),
    replaceSynonyms(joinWords(searchIndex, words)),
  ];
  const keys = variants.map(variant => variant.map(({ stem }) => stem).join());
  const unknownCounts = variants.map(variant =>
    countUnknownWords(searchIndex, variant),
  );
  const minUnknownCount = Math.min(...unknownCounts);
  return variants.filter(
    (_, index) =>
      unknownCounts[index] === minUnknownCount &&
      keys.indexOf(keys[index]) === index,
  );
}
