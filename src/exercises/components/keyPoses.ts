import { ILLUSTRATIONS } from '../../assets/exercises/illustrations';
import type { ExerciseSummary } from '../models/exercise';

/** The asset ids of the exercise's key poses. A photo replaces them. */
export function listKeyPoses({
  photoFileName,
  illustrationSlug,
}: ExerciseSummary): number[] {
  if (photoFileName !== null || illustrationSlug === null) {
    return [];
  }
  return ILLUSTRATIONS[illustrationSlug]?.poses ?? [];
}
