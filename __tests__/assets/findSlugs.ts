import type { Exercise } from '../../src/exercises/models/exercise';
import { BUILT_IN_EXERCISES } from '../support/builders';

export function findSlugs(predicate: (exercise: Exercise) => boolean) {
  return BUILT_IN_EXERCISES.filter(predicate).map(({ slug }) => slug);
}
