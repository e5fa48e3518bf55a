import { groupItems, splitIntoChunks } from '../../utils/collections';
import { normalizeText } from '../../utils/normalizeText';
import type { Exercise } from '../models/exercise';
import { FACETS, type SortOrder } from '../models/exerciseFilters';
import type { LibraryEntry } from './libraryIndex';
import { listSimilarExercises } from './similarExercises';

export const GRID_COLUMN_COUNT = 2;

/** In a shorter list, letter headers would leave most rows half empty. */
const MIN_COUNT_FOR_LETTER_HEADERS = 40;

export type GridRow = { key: string } & (
  | { kind: 'header'; title: string }
  | { kind: 'tiles'; exercises: Exercise[] }
  | { kind: 'deleted'; exercise: Exercise }
);

interface GridSection {
  /** Null for a section without a header. */
  title: string | null;
  exercises: Exercise[];
}

function toExercises(entries: readonly LibraryEntry[]): Exercise[] {
  return entries.map(entry => entry.exercise);
}

function groupByInitial(entries: readonly LibraryEntry[]): GridSection[] {
  if (entries.length < MIN_COUNT_FOR_LETTER_HEADERS) {
    return [{ title: null, exercises: toExercises(entries) }];
  }
  return [...groupItems(entries, entry => entry.initial)].map(
    ([title, group]) => ({ title, exercises: toExercises(group) }),
  );
}

function groupByMainOption(
  exercises: readonly Exercise[],
  facetName: Exclude<SortOrder, 'name'>,
): GridSection[] {
  const { labelByOption, listOptions } = FACETS[facetName];
  const groups = groupItems(exercises, exercise => listOptions(exercise).at(0));
  return [
    ...Object.entries(labelByOption).map(([option, title]) => ({
      title,
      exercises: groups.get(option) ?? [],
    })),
    { title: 'Not set', exercises: groups.get(undefined) ?? [] },
  ];
}

function groupIntoSections(
  entries: readonly LibraryEntry[],
  sortOrder: SortOrder | null,
): GridSection[] {
  if (sortOrder === null) {
    return [{ title: null, exercises: toExercises(entries) }];
  }
  const sorted = [...entries].sort((a, b) => a.nameRank - b.nameRank);
  return sortOrder === 'name'
    ? groupByInitial(sorted)
    : groupByMainOption(toExercises(sorted), sortOrder);
}

function prependHeader(
  rows: GridRow[],
  { title, exercises }: GridSection,
): GridRow[] {
  if (title === null || exercises.length === 0) {
    return rows;
  }
  return [{ kind: 'header', key: title, title }, ...rows];
}

function toRows(section: GridSection): GridRow[] {
  const rows = splitIntoChunks(section.exercises, GRID_COLUMN_COUNT).map(
    (exercises): GridRow => ({
      kind: 'tiles',
      key: exercises[0].id,
      exercises,
    }),
  );
  return prependHeader(rows, section);
}

/**
 * A `sortOrder` of null keeps the order of `entries`. The exercises most similar
 * to `reference` move into a section at the top.
 */
export function buildGridRows(
  entries: readonly LibraryEntry[],
  sortOrder: SortOrder | null,
  reference?: Exercise,
): GridRow[] {
  const similar = reference
    ? listSimilarExercises(reference, toExercises(entries))
    : [];
  if (similar.length === 0) {
    return groupIntoSections(entries, sortOrder).flatMap(toRows);
  }
  const others = entries.filter(entry => !similar.includes(entry.exercise));
  return [
    { title: 'Similar exercises', exercises: similar },
    ...groupIntoSections(others, sortOrder).map(({ title, exercises }) => ({
      title: title ?? 'Other exercises',
      exercises,
    })),
  ].flatMap(toRows);
}

export function buildDeletedRows(
  deletedExercises: readonly Exercise[],
  searchText: string,
): GridRow[] {
  const words = normalizeText(searchText).split(' ');
  const exercises = deletedExercises.filter(({ name }) =>
    words.every(word => normalizeText(name).includes(word)),
  );
  const rows = exercises.map((exercise): GridRow => ({
    kind: 'deleted',
    key: exercise.id,
    exercise,
  }));
  return prependHeader(rows, { title: 'Deleted', exercises });
}
