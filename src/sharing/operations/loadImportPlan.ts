import { Semaphore } from 'async-mutex';
import type { Queryable } from '../../database/database';
import type { Exercise } from '../../exercises/models/exercise';
import { listExercises } from '../../exercises/repositories/exerciseRepository';
import type { Services } from '../../services/services';
import type { ImportPlan } from '../models/importPlan';
import type { SharedExercise } from '../models/sharePayload';
import {
  listCandidatePairs,
  matchExercises,
  type PhotosByExerciseId,
} from '../utils/matchExercises';
import { parsePayload } from '../utils/payloadFormat';

const MAX_CONCURRENT_PHOTO_LOADS = 4;

/** Omits the photos that fail to load: they must not block the import. */
async function loadPhotos(
  sources: { exerciseId: string; location: string | null }[],
  loadPhoto: (location: string) => Promise<Uint8Array>,
): Promise<PhotosByExerciseId> {
  const semaphore = new Semaphore(MAX_CONCURRENT_PHOTO_LOADS);
  const photos = new Map<string, Uint8Array>();
  await Promise.allSettled(
    sources.map(async ({ exerciseId, location }) => {
      if (location) {
        const jpegBytes = await semaphore.runExclusive(() =>
          loadPhoto(location),
        );
        photos.set(exerciseId, jpegBytes);
      }
    }),
  );
  return photos;
}

/** The sender's release can have illustrations that this one lacks. */
function dropUnknownIllustrations(
  sharedExercises: SharedExercise[],
  libraryExercises: Exercise[],
): SharedExercise[] {
  const knownSlugs = new Set(libraryExercises.map(exercise => exercise.slug));
  return sharedExercises.map(exercise =>
    knownSlugs.has(exercise.illustrationSlug)
      ? exercise
      : { ...exercise, illustrationSlug: null },
  );
}

/** Downloads a share and compares it with the library. Stores nothing. */
export async function loadImportPlan(
  { shareApi, photoStore }: Pick<Services, 'shareApi' | 'photoStore'>,
  database: Queryable,
  code: string,
): Promise<ImportPlan> {
  const payload = parsePayload(await shareApi.fetchPayload(code));
  const libraryExercises = await listExercises(database);
  const sharedExercises = dropUnknownIllustrations(
    payload.exercises,
    libraryExercises,
  );
  const candidatePairs = listCandidatePairs(sharedExercises, libraryExercises);
  const sharedPhotos = await loadPhotos(
    sharedExercises.map(({ id, photoUrl }) => ({
      exerciseId: id,
      location: photoUrl,
    })),
    photoUrl => shareApi.downloadPhoto(photoUrl),
  );
  const localPhotos = await loadPhotos(
    candidatePairs.map(({ match }) => ({
      exerciseId: match.id,
      location: match.photoFileName,
    })),
    fileName => photoStore.readPhoto(fileName),
  );
  return {
    payload,
    exerciseImports: matchExercises(sharedExercises, candidatePairs, {
      sharedPhotos,
      localPhotos,
    }),
  };
}
