import { groupItems } from '../../utils/collections';
import { normalizeText } from '../../utils/normalizeText';
import type { Exercise } from '../models/exercise';
import { createSearchIndex } from './exerciseSearch';
import { createFacetMasks, type FacetMasks } from './facetMasks';
import { indexExercise, type SearchIndex } from './searchIndex';

export interface LibraryEntry {
  exercise: Exercise;
  masks: FacetMasks;
  /** The name's first letter in upper case, or `OTHER_INITIAL`. */
  initial: string;
  /** The entry's position in name order. */
  nameRank: number;
}

/** Everything about a list of exercises that does not depend on the query. */
export interface LibraryIndex {
  /** In name order. */
  entries: LibraryEntry[];
  /** Skips unknown ids. */
  listEntries: (exerciseIds: readonly string[]) => LibraryEntry[];
  /** Ignores case, accents, punctuation and spacing. */
  listExercisesNamed: (name: string) => Exercise[];
  /** Indexes up to `batchSize` more exercises for search. Returns how many remain. */
  extendSearchIndex: (batchSize: number) => number;
  /** Indexes the remaining exercises first. */
  getSearchIndex: () => SearchIndex;
}

/** For digits, symbols and scripts without case. These names come last. */
const OTHER_INITIAL = '#';

/** A name of only punctuation is compared as it is. */
function toSortKey(name: string): string {
  return normalizeText(name) || name.trim();
}

function removeSpaces(text: string): string {
  return text.replaceAll(' ', '');
}

function getInitial(sortKey: string): string {
  const initial = sortKey.charAt(0).toUpperCase();
  return initial === sortKey.charAt(0) ? OTHER_INITIAL : initial;
}

function sortByName(
  exercises: readonly Exercise[],
): { exercise: Exercise; sortKey: string; initial: string }[] {
  const sorted = exercises
    .map(exercise => {
      const sortKey = toSortKey(exercise.name);
      return { exercise, sortKey, initial: getInitial(sortKey) };
    })
    .sort(
      (a, b) => Number(a.sortKey > b.sortKey) - Number(a.sortKey < b.sortKey),
    );
  return [
    ...sorted.filter(({ initial }) => initial !== OTHER_INITIAL),
    ...sorted.filter(({ initial }) => initial === OTHER_INITIAL),
  ];
}

export function createLibraryIndex(
  exercises: readonly Exercise[],
): LibraryIndex {
  const sorted = sortByName(exercises);
  const entries = sorted.map(({ exercise, initial }, nameRank) => ({
    exercise,
    masks: createFacetMasks(exercise),
    initial,
    nameRank,
  }));
  const entriesById = new Map(entries.map(entry => [entry.exercise.id, entry]));
  const itemsByName = groupItems(sorted, item => removeSpaces(item.sortKey));
  const searchIndex = createSearchIndex([]);

  function extendSearchIndex(batchSize: number): number {
    const start = searchIndex.entries.length;
    for (const exercise of exercises.slice(start, start + batchSize)) {
      indexExercise(searchIndex, exercise);
    }
    return exercises.length - searchIndex.entries.length;
  }

  return {
    entries,
    listEntries: exerciseIds =>
      exerciseIds
        .map(exerciseId => entriesById.get(exerciseId))
        .filter(entry => entry !== undefined),
    listExercisesNamed: name =>
      (itemsByName.get(removeSpaces(toSortKey(name))) ?? []).map(
        item => item.exercise,
      ),
    extendSearchIndex,
    getSearchIndex() {
      extendSearchIndex(exercises.length);
      return searchIndex;
    },
  };
}

const indexCache = new WeakMap<readonly Exercise[], LibraryIndex>();

/** Every screen shares one index for as long as `exercises` is the same array. */
export function getLibraryIndex(exercises: readonly Exercise[]): LibraryIndex {
  const index = indexCache.get(exercises) ?? createLibraryIndex(exercises);
  indexCache.set(exercises, index);
  return index;
}
