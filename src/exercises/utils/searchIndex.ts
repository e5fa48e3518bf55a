import SearchableMap from 'minisearch/SearchableMap';
import type { Exercise } from '../models/exercise';
import { listCategoryTexts } from './searchCategories';
import { replaceSynonyms } from './searchSynonyms';
import { getWordRole, type WordRole } from './searchWordRoles';
import { compactText, tokenizeText, type Word } from './searchWords';

/** All indexed words with one stem. */
export interface Term extends Word {
  role: WordRole;
  titleEntries: Set<SearchEntry>;
  categoryEntries: Set<SearchEntry>;
  /** The terms that directly follow this one in some title. */
  nextTerms: Set<Term>;
}

export interface SearchEntry {
  exercise: Exercise;
  /** The name, then the aliases. */
  titles: Term[][];
}

/** The inverted index. A term is keyed by its stem and by each spelling. */
export interface SearchIndex {
  /** In the order of the indexed exercises. */
  entries: SearchEntry[];
  /** For exact lookups. */
  terms: Map<string, Term>;
  /** For prefix and fuzzy lookups. */
  termTree: SearchableMap<Term>;
  /** Each name and alias, keyed by its `compactText`. */
  titleByCompactText: Map<string, string>;
  /** The cache of `parseTerms`. */
  termsByText: Map<string, Term[]>;
}

function registerTerm({ terms, termTree }: SearchIndex, word: Word): Term {
  const { spelling, stem } = word;
  const term = terms.get(spelling) ??
    terms.get(stem) ?? {
      spelling,
      stem,
      role: getWordRole(word),
      titleEntries: new Set(),
      categoryEntries: new Set(),
      nextTerms: new Set(),
    };
  if (!terms.has(spelling)) {
    terms.set(term.stem, term).set(spelling, term);
    termTree.set(term.stem, term).set(spelling, term);
  }
  return term;
}

function indexTitle(entry: SearchEntry, title: Term[]): void {
  title.forEach((term, index) => {
    term.titleEntries.add(entry);
    if (index > 0) {
      title[index - 1].nextTerms.add(term);
    }
  });
}

/** Tokenizes each distinct space-separated part only once. */
function parseTerms(searchIndex: SearchIndex, text: string): Term[] {
  let textTerms = searchIndex.termsByText.get(text);
  if (!textTerms) {
    textTerms = text.includes(' ')
      ? text.split(' ').flatMap(part => parseTerms(searchIndex, part))
      : tokenizeText(text).map(word => registerTerm(searchIndex, word));
    searchIndex.termsByText.set(text, textTerms);
  }
  return textTerms;
}

/** A custom "DB snatch" also gets the title "dumbbell snatch". */
function parseTitles(searchIndex: SearchIndex, titleTexts: string[]): Term[][] {
  const titles = titleTexts.map(text => parseTerms(searchIndex, text));
  const rewrittenName = replaceSynonyms(titles[0]);
  return rewrittenName.some((word, index) => word !== titles[0][index])
    ? [...titles, rewrittenName.map(word => registerTerm(searchIndex, word))]
    : titles;
}

export function createEmptyIndex(): SearchIndex {
  return {
    entries: [],
    terms: new Map(),
    termTree: new SearchableMap(),
    titleByCompactText: new Map(),
    termsByText: new Map(),
  };
}

export function indexExercise(
  searchIndex: SearchIndex,
  exercise: Exercise,
): void {
  const titleTexts = [exercise.name, ...exercise.aliases];
  const entry = { exercise, titles: parseTitles(searchIndex, titleTexts) };
  searchIndex.entries.push(entry);
  entry.titles.forEach(title => indexTitle(entry, title));
  for (const text of titleTexts) {
    searchIndex.titleByCompactText.set(compactText(text), text);
  }
  for (const text of listCategoryTexts(exercise)) {
    parseTerms(searchIndex, text).forEach(term =>
      term.categoryEntries.add(entry),
    );
  }
}

export function findExactTerm(
  { terms }: SearchIndex,
  { spelling, stem }: Word,
): Term | undefined {
  return terms.get(spelling) ?? terms.get(stem);
}
