import SearchableMap from 'minisearch/SearchableMap';
import type { Exercise } from '../models/exercise';
import { listCategoryTexts } from './searchCategories';
import { replaceSynonyms } from './searchSynonyms';
import { getWordRole, type WordRole } from './searchWordRoles';
import { tokenizeText, type Word } from './searchWords';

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

/** The inverted index. Both maps have each stem and each spelling as a key. */
export interface Vocabulary {
  /** In the order of the indexed exercises. */
  entries: SearchEntry[];
  /** For exact lookups. */
  terms: Map<string, Term>;
  /** For prefix and fuzzy lookups. */
  termTree: SearchableMap<Term>;
}

function registerTerm(terms: Map<string, Term>, word: Word): Term {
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
  terms.set(term.stem, term).set(spelling, term);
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

export function createVocabulary(exercises: readonly Exercise[]): Vocabulary {
  const terms = new Map<string, Term>();
  const termsByText = new Map<string, Term[]>();

  /** Tokenizes each distinct space-separated part only once. */
  function parseTerms(text: string): Term[] {
    let textTerms = termsByText.get(text);
    if (!textTerms) {
      textTerms = text.includes(' ')
        ? text.split(' ').flatMap(parseTerms)
        : tokenizeText(text).map(word => registerTerm(terms, word));
      termsByText.set(text, textTerms);
    }
    return textTerms;
  }

  /** A custom "DB snatch" also gets the title "dumbbell snatch". */
  function listTitles({ name, aliases }: Exercise): Term[][] {
    const titles = [name, ...aliases].map(parseTerms);
    const rewrittenName = replaceSynonyms(titles[0]);
    return rewrittenName.some((word, index) => word !== titles[0][index])
      ? [...titles, rewrittenName.map(word => registerTerm(terms, word))]
      : titles;
  }

  const entries = exercises.map(exercise => {
    const entry = { exercise, titles: listTitles(exercise) };
    entry.titles.forEach(title => indexTitle(entry, title));
    for (const text of listCategoryTexts(exercise)) {
      parseTerms(text).forEach(term => term.categoryEntries.add(entry));
    }
    return entry;
  });
  return { entries, terms, termTree: SearchableMap.from(terms) };
}

export function findExactTerm(
  { terms }: Vocabulary,
  { spelling, stem }: Word,
): Term | undefined {
  return terms.get(spelling) ?? terms.get(stem);
}
