import type { Queryable } from '../../database/database';
import type { Exercise } from '../../exercises/models/exercise';
import { listExercises } from '../../exercises/repositories/exerciseRepository';
import type { Services } from '../../services/services';
import type { ImportPlan } from '../models/importPlan';
import { hasFailureReason } from '../models/ShareApiError';
import type { SharedExercise } from '../models/sharePayload';
import {
  listCandidatePairs,
  matchSharedExercises,
  type PhotosByExerciseId,
} from '../utils/matchSharedExercises';
import { parsePayload } from '../utils/payloadFormat';

type PlanServices = Pick<Services, 'shareApi' | 'photoStore'>;

/** Omits the photos that fail to download: they must not block the import. */
async function downloadPhotos(
  { shareApi }: PlanServices,
  sharedExercises: SharedExercise[],
  previousPlan: ImportPlan | undefined,
): Promise<PhotosByExerciseId> {
  const photos = new Map(
    previousPlan?.exerciseImports.flatMap(({ sharedExercise, photoBytes }) =>
      photoBytes ? [[sharedExercise.id, photoBytes]] : [],
    ),
  );
  // Parallel downloads would share the bandwidth, and each has its own timeout.
  for (const { id, photoUrl } of sharedExercises) {
    if (!photoUrl || photos.has(id)) {
      continue;
    }
    try {
      photos.set(id, await shareApi.downloadPhoto(photoUrl));
    } catch (error) {
      // Otherwise the preview would wait for one timeout per remaining photo.
      if (hasFailureReason(error, 'offline')) {
        break;
      }
    }
  }
  return photos;
}

/** Omits the files that cannot be read. */
async function readLocalPhotos(
  { photoStore }: PlanServices,
  exercises: Exercise[],
): Promise<PhotosByExerciseId> {
  const photos = new Map<string, Uint8Array>();
  await Promise.allSettled(
    exercises.map(async ({ id, photoFileName }) => {
      if (photoFileName) {
        photos.set(id, await photoStore.readPhoto(photoFileName));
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

/**
 * Downloads a share and compares it with the library. Stores nothing. A retry
 * passes the `previousPlan` of the same code, whose photos are reused.
 */
export async function loadImportPlan(
  services: PlanServices,
  database: Queryable,
  code: string,
  previousPlan?: ImportPlan,
): Promise<ImportPlan> {
  const payload = parsePayload(await services.shareApi.fetchPayload(code));
  const libraryExercises = await listExercises(database);
  const sharedExercises = dropUnknownIllustrations(
    payload.exercises,
    libraryExercises,
  );
  const candidatePairs = listCandidatePairs(sharedExercises, libraryExercises);
  const sharedPhotos = await downloadPhotos(
    services,
    sharedExercises,
    previousPlan,
  );
  const localPhotos = await readLocalPhotos(
    services,
    candidatePairs.map(pair => pair.match),
  );
  return {
    payload,
    exerciseImports: matchSharedExercises(sharedExercises, candidatePairs, {
      sharedPhotos,
      localPhotos,
    }),
  };
}
