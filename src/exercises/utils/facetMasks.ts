import {
  FACETS,
  type FacetName,
  type FacetSelection,
} from '../models/exerciseFilters';
import type { Exercise } from '../models/exercise';

/** Per facet, bit n is set if the facet's option n applies. */
export type FacetMasks = Record<FacetName, number>;

function mapFacets<Value>(
  getValue: (facetName: FacetName) => Value,
): Record<FacetName, Value> {
  return {
    bodyPart: getValue('bodyPart'),
    equipment: getValue('equipment'),
    type: getValue('type'),
    discipline: getValue('discipline'),
  };
}

const OPTIONS = mapFacets(name => Object.keys(FACETS[name].labelByOption));

function toMask(facetName: FacetName, options: readonly string[]): number {
  return options.reduce(
    (mask, option) => mask | (1 << OPTIONS[facetName].indexOf(option)),
    0,
  );
}

export function createFacetMasks(exercise: Exercise): FacetMasks {
  return mapFacets(name => toMask(name, FACETS[name].listOptions(exercise)));
}

/** Keeps the entries that have any selected option of every facet. */
export function filterByFacets<Entry extends { masks: FacetMasks }>(
  entries: readonly Entry[],
  selection: FacetSelection,
): Entry[] {
  const { bodyPart, equipment, type, discipline } = mapFacets(name =>
    toMask(name, selection[name]),
  );
  return entries.filter(
    ({ masks }) =>
      (bodyPart === 0 || masks.bodyPart & bodyPart) &&
      (equipment === 0 || masks.equipment & equipment) &&
      (type === 0 || masks.type & type) &&
      (discipline === 0 || masks.discipline & discipline),
  );
}

/** Per option, the number of entries that have it and pass the other facets. */
export function countFacetOptions(
  entries: readonly { masks: FacetMasks }[],
  selection: FacetSelection,
  facetName: FacetName,
): Record<string, number> {
  const otherFacets = { ...selection, [facetName]: [] };
  // Thousands of entries share a few dozen masks.
  const countByMask = new Map<number, number>();
  filterByFacets(entries, otherFacets).forEach(({ masks }) => {
    const mask = masks[facetName];
    countByMask.set(mask, (countByMask.get(mask) ?? 0) + 1);
  });

  const countByOption: Record<string, number> = {};
  OPTIONS[facetName].forEach((option, bitIndex) => {
    countByOption[option] = 0;
    countByMask.forEach((count, mask) => {
      if (mask & (1 << bitIndex)) {
        countByOption[option] += count;
      }
    });
  });
  return countByOption;
}
