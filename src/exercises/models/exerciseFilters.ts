import {
  BODY_PART_LABELS,
  DISCIPLINE_LABELS,
  EQUIPMENT_LABELS,
  EXERCISE_TYPE_LABELS,
} from './categoryLabels';
import type { Exercise } from './exercise';

export const FACET_NAMES = [
  'bodyPart',
  'equipment',
  'type',
  'discipline',
] as const;
export type FacetName = (typeof FACET_NAMES)[number];

/** A category that the library can be filtered by. */
interface Facet {
  title: string;
  /** In display order. At most 32 options, since each is one bit of a mask. */
  labelByOption: Record<string, string>;
  /** The options that `exercise` has, the main one first. */
  listOptions: (exercise: Exercise) => readonly string[];
}

export const FACETS: Record<FacetName, Facet> = {
  bodyPart: {
    title: 'Body part',
    labelByOption: BODY_PART_LABELS,
    listOptions: ({ bodyParts }) => bodyParts,
  },
  equipment: {
    title: 'Equipment',
    labelByOption: EQUIPMENT_LABELS,
    listOptions: ({ equipment }) => equipment,
  },
  type: {
    title: 'Type',
    labelByOption: EXERCISE_TYPE_LABELS,
    listOptions: ({ type }) => [type],
  },
  discipline: {
    title: 'Discipline',
    labelByOption: DISCIPLINE_LABELS,
    listOptions: ({ discipline }) => (discipline ? [discipline] : []),
  },
};

/** The selected options of each facet. An empty list means any. */
export type FacetSelection = Record<FacetName, readonly string[]>;

export type ExerciseCollection = 'favorites' | 'recent' | 'custom';

export interface ExerciseFilters extends FacetSelection {
  /** An exercise must be in all of them. */
  collections: readonly ExerciseCollection[];
}

export const NO_FILTERS: ExerciseFilters = {
  bodyPart: [],
  equipment: [],
  type: [],
  discipline: [],
  collections: [],
};

export const SORT_ORDERS = ['name', 'bodyPart', 'equipment', 'type'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];
