import MiniSearch from 'minisearch';
import { normalizeText } from '../../utils/normalizeText';
import type { Exercise } from '../models/exercise';

export interface SearchIndex {
  exercises: readonly Exercise[];
  miniSearch: MiniSearch;
}

export function createSearchIndex(exercises: readonly Exercise[]): SearchIndex {
  const miniSearch = new MiniSearch({
    fields: ['name', 'aliases', 'bodyParts', 'equipment', 'type', 'discipline'],
    tokenize: text => normalizeText(text).split(' '),
    searchOptions: {
      boost: { name: 3 },
      combineWith: 'AND',
      fuzzy: 0.2,
      prefix: true,
    },
  });
  miniSearch.addAll(exercises.map((exercise, id) => ({ ...exercise, id })));
  return { exercises, miniSearch };
}

/** Best match first. A blank query returns all exercises in the given order. */
export function searchExercises(
  { exercises, miniSearch }: SearchIndex,
  query: string,
): Exercise[] {
  if (query.trim() === '') {
    return [...exercises];
  }
  return miniSearch.search(query).flatMap(({ id }) => exercises[id] ?? []);
}
