import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

/** Returns a function that draws reproducible numbers in [0, 1). */
export function createSeededRandom(seed: number): () => number {
  const generator = xoroshiro128plus(seed);
  // Without a jump, consecutive seeds start with nearly equal outputs.
  generator.jump();
  return () => uniformFloat32(generator);
}
