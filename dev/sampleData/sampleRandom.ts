import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export interface SampleRandom {
  /** Both bounds are inclusive. */
  drawInteger: (min: number, max: number) => number;
  /** Returns valid UUIDs that consist of the seed and a counter. */
  createId: () => string;
}

export function createSampleRandom(seed: number): SampleRandom {
  const generator = xoroshiro128plus(seed);
  const idPrefix = `${(seed >>> 0).toString(16).padStart(8, '0')}-1065-4000-8000`;
  let idCount = 0;
  return {
    drawInteger: (min, max) => uniformInt(generator, min, max),
    createId: () => `${idPrefix}-${String(idCount++).padStart(12, '0')}`,
  };
}
