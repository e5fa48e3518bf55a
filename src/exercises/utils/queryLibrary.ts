import type {
  ExerciseCollection,
  ExerciseFilters,
  FacetName,
} from '../models/exerciseFilters';
import { searchExercises } from './exerciseSearch';
import { countFacetOptions, filterByFacets } from './facetMasks';
import type { LibraryEntry, LibraryIndex } from './libraryIndex';

interface LibraryQuery {
  searchText: string;
  filters: ExerciseFilters;
  favoriteIds: ReadonlySet<string>;
  /** Most recent first. */
  recentIds: readonly string[];
}

export type Ranking = 'relevance' | 'recency';

export interface LibraryResult {
  /** Ordered by the query's ranking, or by name if it has none. */
  matches: LibraryEntry[];
  countOptions: (facetName: FacetName) => Record<string, number>;
}

export function getRanking({
  searchText,
  filters,
}: Pick<LibraryQuery, 'searchText' | 'filters'>): Ranking | null {
  if (searchText.trim() !== '') {
    return 'relevance';
  }
  return filters.collections.includes('recent') ? 'recency' : null;
}

function rankEntries(index: LibraryIndex, query: LibraryQuery): LibraryEntry[] {
  switch (getRanking(query)) {
    case 'relevance': {
      const results = searchExercises(index.getSearchIndex(), query.searchText);
      return index.listEntries(results.map(exercise => exercise.id));
    }
    case 'recency':
      return index.listEntries(query.recentIds);
    case null:
      return index.entries;
  }
}

function filterByCollections(
  entries: LibraryEntry[],
  { filters, favoriteIds, recentIds }: LibraryQuery,
): LibraryEntry[] {
  const predicates: Record<
    ExerciseCollection,
    (entry: LibraryEntry) => boolean
  > = {
    favorites: ({ exercise }) => favoriteIds.has(exercise.id),
    recent: ({ exercise }) => recentIds.includes(exercise.id),
    custom: ({ exercise }) => !exercise.isBuiltIn,
  };
  return filters.collections.reduce(
    (remaining, collection) => remaining.filter(predicates[collection]),
    entries,
  );
}

export function queryLibrary(
  index: LibraryIndex,
  query: LibraryQuery,
): LibraryResult {
  const candidates = filterByCollections(rankEntries(index, query), query);
  return {
    matches: filterByFacets(candidates, query.filters),
    countOptions: facetName =>
      countFacetOptions(candidates, query.filters, facetName),
  };
}
