import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { MAX_NAME_LENGTH } from '../../src/constants/limits';
import type { Exercise } from '../../src/exercises/models/exercise';
import { loadBuiltInExercises } from '../../src/exercises/utils/builtInExercises';

const SEED = 2027;
const CREATED_AT = Date.UTC(2022, 0, 1);

// prettier-ignore
const PREFIXES = [
  'Paused', 'Tempo', 'Deficit', 'Banded', 'Weighted', 'Eccentric', 'Isometric',
  'Explosive', 'Partial', 'Offset', 'Staggered', 'Wide', 'Narrow', 'Elevated',
  'Supported', 'Slow', 'Pulsing', 'Sandbag', 'Landmine', 'Suspension',
  'Morning', 'Hotel', 'Coach Ana’s', 'Priya’s', 'Björn’s', 'José’s',
];

// prettier-ignore
const SUFFIXES = [
  '', ' hold', ' ladder', ' drop set', ' finisher', ' with chains',
  ' with a vest', ' on sliders', ' to failure', ' (home)', ' (rehab)',
  ' (warm-up)', ' 21s', ' 3-1-1',
];

function createSampleId(index: number): string {
  return `5a3b1e00-0000-4000-8000-${index.toString(16).padStart(12, '0')}`;
}

/** Custom variants of built-in exercises, with distinct names. Deterministic. */
export function createSampleExercises(count: number): Exercise[] {
  const generator = xoroshiro128plus(SEED);
  const pickItem = <Item>(items: readonly Item[]): Item =>
    items[uniformInt(generator, 0, items.length - 1)];
  const builtInExercises = loadBuiltInExercises();

  const sourcesByName = new Map<string, Exercise>();
  while (sourcesByName.size < count) {
    const source = pickItem(builtInExercises);
    const name = `${pickItem(PREFIXES)} ${source.name.toLowerCase()}${pickItem(SUFFIXES)}`;
    if (name.length <= MAX_NAME_LENGTH) {
      sourcesByName.set(name, source);
    }
  }

  return [...sourcesByName].map(([name, source], index) => ({
    ...source,
    id: createSampleId(index),
    name,
    aliases: [],
    slug: null,
    isBuiltIn: false,
    // Half are duplicates of their source, which keep its picture.
    illustrationSlug: index % 2 === 0 ? source.illustrationSlug : null,
    createdAt: CREATED_AT + index,
  }));
}
