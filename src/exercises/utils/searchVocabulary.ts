import SearchableMap from 'minisearch/SearchableMap';
import type { Exercise } from '../models/exercise';
import { listCategoryTexts } from './searchCategories';
import { replaceSynonyms } from './searchSynonyms';
import { getWordRole, type WordRole } from './searchWordRoles';
import { tokenizeText, type Word } from './searchWords';

/** All indexed words with one stem. */
export interface Term extends Word {
  role: WordRole;
  /** The entries that have the term in a title or a category. */
  entries: SearchEntry[];
  /** The terms that directly follow this one in some title. */
  nextTerms: Set<Term>;
}

export interface SearchEntry {
  exercise: Exercise;
  /** The index of `exercise` in the indexed list. */
  exerciseIndex: number;
  /** The name, then the aliases. */
  titles: Term[][];
}

/** The inverted index. Both maps have each stem and each spelling as a key. */
export interface Vocabulary {
  /** For exact lookups. */
  terms: Map<string, Term>;
  /** For prefix and fuzzy lookups. */
  termTree: SearchableMap<Term>;
}

function registerTerm(terms: Map<string, Term>, word: Word): Term {
  const { spelling, stem } = word;
  let term = terms.get(spelling);
  if (!term) {
    term = terms.get(stem) ?? {
      spelling,
      stem,
      role: getWordRole(word),
      entries: [],
      nextTerms: new Set(),
    };
    terms.set(stem, term).set(spelling, term);
  }
  return term;
}

/** Returns the terms of `words`, after adding `entry` to each of them. */
function indexWords(
  terms: Map<string, Term>,
  entry: SearchEntry,
  words: Word[],
): Term[] {
  let previousTerm: Term | undefined;
  return words.map(word => {
    const term = registerTerm(terms, word);
    if (term.entries[term.entries.length - 1] !== entry) {
      term.entries.push(entry);
    }
    previousTerm?.nextTerms.add(term);
    previousTerm = term;
    return term;
  });
}

/** Tokenizes each distinct space-separated part of a text only once. */
function tokenizeWithCache(cache: Map<string, Word[]>, text: string): Word[] {
  let words = cache.get(text);
  if (!words) {
    words = text.includes(' ')
      ? text.split(' ').flatMap(part => tokenizeWithCache(cache, part))
      : tokenizeText(text);
    cache.set(text, words);
  }
  return words;
}

export function createVocabulary(exercises: readonly Exercise[]): Vocabulary {
  const terms = new Map<string, Term>();
  const cache = new Map<string, Word[]>();

  exercises.forEach((exercise, exerciseIndex) => {
    const entry: SearchEntry = { exercise, exerciseIndex, titles: [] };
    const titles = [exercise.name, ...exercise.aliases].map(text =>
      tokenizeWithCache(cache, text),
    );
    // A custom "DB snatch" is also indexed as "dumbbell snatch".
    const rewrittenName = replaceSynonyms(titles[0]);
    if (rewrittenName.some((word, index) => word !== titles[0][index])) {
      titles.push(rewrittenName);
    }
    entry.titles = titles.map(words => indexWords(terms, entry, words));
    for (const text of listCategoryTexts(exercise)) {
      indexWords(terms, entry, tokenizeWithCache(cache, text));
    }
  });

  return { terms, termTree: SearchableMap.from(terms) };
}
