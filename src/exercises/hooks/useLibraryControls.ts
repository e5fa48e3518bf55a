import { useState } from 'react';
import { toggleItem } from '../../utils/collections';
import {
  NO_FILTERS,
  type ExerciseCollection,
  type ExerciseFilters,
  type FacetName,
  type SortOrder,
} from '../models/exerciseFilters';
import { getRanking, type Ranking } from '../utils/queryLibrary';

export interface LibraryControls {
  searchText: string;
  filters: ExerciseFilters;
  hasFilters: boolean;
  /** The ranking that the search or the filters offer, if any. */
  ranking: Ranking | null;
  /** Null while `ranking` orders the results. */
  sortOrder: SortOrder | null;
  changeSearchText: (searchText: string) => void;
  toggleOption: (facetName: FacetName, option: string) => void;
  toggleCollection: (collection: ExerciseCollection) => void;
  clearFacet: (facetName: FacetName) => void;
  clearFilters: () => void;
  selectSortOrder: (sortOrder: SortOrder | null) => void;
}

/** The search text, filters and sort order of one exercise grid. */
export function useLibraryControls(): LibraryControls {
  const [searchText, setSearchText] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [sortOrder, setSortOrder] = useState<SortOrder>('name');
  const [isRankingPreferred, setIsRankingPreferred] = useState(true);
  const ranking = getRanking({ searchText, filters });

  return {
    searchText,
    filters,
    hasFilters: Object.values(filters).some(values => values.length > 0),
    ranking,
    sortOrder: ranking && isRankingPreferred ? null : sortOrder,
    changeSearchText(text) {
      setSearchText(text);
      setIsRankingPreferred(true);
    },
    toggleOption: (facetName, option) =>
      setFilters(current => ({
        ...current,
        [facetName]: toggleItem(current[facetName], option),
      })),
    toggleCollection(collection) {
      setFilters(current => ({
        ...current,
        collections: toggleItem(current.collections, collection),
      }));
      if (collection === 'recent') {
        setIsRankingPreferred(true);
      }
    },
    clearFacet: facetName =>
      setFilters(current => ({ ...current, [facetName]: [] })),
    clearFilters: () => setFilters(NO_FILTERS),
    selectSortOrder(selectedOrder) {
      setIsRankingPreferred(selectedOrder === null);
      setSortOrder(selectedOrder ?? sortOrder);
    },
  };
}
