import { MAX_NAME_LENGTH } from '../../src/constants/limits';
import type { Exercise } from '../../src/exercises/models/exercise';
import { loadBuiltInExercises } from '../../src/exercises/utils/builtInExercises';
import { createSampleRandom } from './sampleRandom';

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

/** Custom variants of built-in exercises, with distinct names. Deterministic. */
export function createSampleExercises(count: number): Exercise[] {
  const { drawInteger, createId } = createSampleRandom(SEED);
  const pickItem = <Item>(items: readonly Item[]): Item =>
    items[drawInteger(0, items.length - 1)];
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
    id: createId(),
    name,
    aliases: [],
    slug: null,
    isBuiltIn: false,
    // Half are duplicates of their source, which keep its picture.
    illustrationSlug: index % 2 === 0 ? source.illustrationSlug : null,
    createdAt: CREATED_AT + index,
  }));
}

/** The built-in exercises, filled up to `exerciseCount` with custom ones. */
export function createSampleLibrary(exerciseCount: number): Exercise[] {
  const builtInExercises = loadBuiltInExercises();
  const customCount = exerciseCount - builtInExercises.length;
  return [...builtInExercises, ...createSampleExercises(customCount)];
}
