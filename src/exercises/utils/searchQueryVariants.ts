import { replaceSynonyms } from './searchSynonyms';
import type { Term, Vocabulary } from './searchVocabulary';
import { createWord, type Word } from './searchWords';

/**
 * Splits `text` into words that are adjacent in indexed titles: "pullups" →
 * "pull", "ups". The last word may be incomplete.
 */
function splitCompound(
  terms: Vocabulary['terms'],
  text: string,
  previousTerm?: Term,
): Word[] | undefined {
  for (let end = 1; end < text.length; end += 1) {
    const head = terms.get(text.slice(0, end));
    if (!head || (previousTerm && !previousTerm.nextTerms.has(head))) {
      continue;
    }
    const tail = createWord(text.slice(end));
    const tailWords = canFollow(head, tail)
      ? [tail]
      : splitCompound(terms, tail.spelling, head);
    if (tailWords) {
      return [head, ...tailWords];
    }
  }
  return undefined;
}

function canFollow({ nextTerms }: Term, word: Word): boolean {
  return [...nextTerms].some(({ stem }) => stem.startsWith(word.stem));
}

/** An indexed word is split only into whole words: "curls" is not "curl s". */
function splitWord({ terms }: Vocabulary, word: Word): Word[] {
  const parts = splitCompound(terms, word.spelling);
  const isValid =
    parts &&
    (!terms.has(word.stem) || parts.every(({ stem }) => terms.has(stem)));
  return isValid ? parts : [word];
}

/** Joins adjacent words that start an indexed word: "dead li" → "deadli". */
function joinWords({ termTree }: Vocabulary, words: Word[]): Word[] {
  const result = words.slice(0, 1);
  for (const word of words.slice(1)) {
    const lastIndex = result.length - 1;
    const joined = createWord(result[lastIndex].spelling + word.spelling);
    if (termTree.atPrefix(joined.stem).size > 0) {
      result[lastIndex] = joined;
    } else {
      result.push(word);
    }
  }
  return result;
}

/** The query as typed, and each distinct form with other spacing or synonyms. */
export function listQueryVariants(
  vocabulary: Vocabulary,
  words: Word[],
): Word[][] {
  const variants = [
    words,
    replaceSynonyms(words.flatMap(word => splitWord(vocabulary, word))),
    replaceSynonyms(joinWords(vocabulary, words)),
  ];
  const keys = variants.map(variant => variant.map(({ stem }) => stem).join());
  return variants.filter((_, index) => keys.indexOf(keys[index]) === index);
}
