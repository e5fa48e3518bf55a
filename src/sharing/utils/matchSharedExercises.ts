import type { Exercise } from '../../exercises/models/exercise';
import { groupItems } from '../../utils/collections';
import { normalizeText } from '../../utils/normalizeText';
import type { ExerciseImport, UpdatableField } from '../models/importPlan';
import type { SharedExercise } from '../models/sharePayload';

/** JPEG bytes by exercise id. A photo that failed to load has no entry. */
export type PhotosByExerciseId = ReadonlyMap<string, Uint8Array>;

interface Photos {
  sharedPhotos: PhotosByExerciseId;
  localPhotos: PhotosByExerciseId;
}

interface CandidatePair {
  sharedExercise: SharedExercise;
  match: Exercise;
}

function getMatchKey(exercise: Exercise | SharedExercise): string {
  return JSON.stringify([
    // A name of only punctuation normalizes to an empty string.
    normalizeText(exercise.name) || exercise.name,
    exercise.type,
    [...exercise.bodyParts].sort(),
    [...exercise.equipment].sort(),
  ]);
}

/** Pairs each shared exercise with every library exercise that can replace it. */
export function listCandidatePairs(
  sharedExercises: SharedExercise[],
  libraryExercises: Exercise[],
): CandidatePair[] {
  const exercisesByKey = groupItems(
    libraryExercises.filter(exercise => exercise.deletedAt === null),
    getMatchKey,
  );
  return sharedExercises.flatMap(sharedExercise =>
    (exercisesByKey.get(getMatchKey(sharedExercise)) ?? [])
      .filter(match => sharedExercise.isBuiltIn || !match.isBuiltIn)
      .map(match => ({ sharedExercise, match })),
  );
}

function hasDifferentPhoto(
  { sharedExercise, match }: CandidatePair,
  { sharedPhotos, localPhotos }: Photos,
): boolean {
  if (!sharedExercise.photoUrl) {
    return match.photoFileName !== null;
  }
  const sharedBytes = sharedPhotos.get(sharedExercise.id);
  const localBytes = localPhotos.get(match.id);
  // On the sender's own device, the local file is the original of the upload.
  if (!sharedBytes || sharedExercise.photoFileName === match.photoFileName) {
    return false;
  }
  return (
    localBytes?.length !== sharedBytes.length ||
    localBytes.some((byte, index) => byte !== sharedBytes[index])
  );
}

function listChangedFields(
  pair: CandidatePair,
  photos: Photos,
): UpdatableField[] {
  const { sharedExercise, match } = pair;
  if (match.isBuiltIn) {
    return [];
  }
  const changedFields: UpdatableField[] = [];
  if (
    sharedExercise.instructions.join('\n') !== match.instructions.join('\n')
  ) {
    changedFields.push('instructions');
  }
  if ((sharedExercise.notes ?? '') !== (match.notes ?? '')) {
    changedFields.push('notes');
  }
  if (hasDifferentPhoto(pair, photos)) {
    changedFields.push('photo');
  }
  return changedFields;
}

/**
 * Matches one to one, so that two shared exercises of the same name stay
 * distinct. A built-in match wins, then the one with the fewest differences.
 */
export function matchSharedExercises(
  sharedExercises: SharedExercise[],
  candidatePairs: CandidatePair[],
  photos: Photos,
): ExerciseImport[] {
  const rankedPairs = candidatePairs
    .map(pair => ({ ...pair, changedFields: listChangedFields(pair, photos) }))
    .sort(
      (first, second) =>
        Number(second.match.isBuiltIn) - Number(first.match.isBuiltIn) ||
        first.changedFields.length - second.changedFields.length,
    );
  const selectedPairs = new Map<SharedExercise, (typeof rankedPairs)[number]>();
  const usedMatches = new Set<Exercise>();
  for (const pair of rankedPairs) {
    if (
      !selectedPairs.has(pair.sharedExercise) &&
      !usedMatches.has(pair.match)
    ) {
      selectedPairs.set(pair.sharedExercise, pair);
      usedMatches.add(pair.match);
    }
  }
  return sharedExercises.map(sharedExercise => ({
    sharedExercise,
    photoBytes: photos.sharedPhotos.get(sharedExercise.id) ?? null,
    match: null,
    changedFields: [],
    ...selectedPairs.get(sharedExercise),
  }));
}
