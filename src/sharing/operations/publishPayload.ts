import type { Services } from '../../services/services';
import { UserFacingError } from '../../utils/UserFacingError';
import type { SharedExercise, SharePayload } from '../models/sharePayload';

type PublishServices = Pick<Services, 'shareApi' | 'photoStore'>;

async function uploadExercisePhoto(
  { shareApi, photoStore }: PublishServices,
  token: string,
  { name, photoFileName }: SharedExercise,
): Promise<string | null> {
  if (!photoFileName) {
    return null;
  }
  const jpegBytes = await photoStore.readPhoto(photoFileName).catch(cause => {
    throw new UserFacingError(
      `The photo of “${name}” couldn’t be read. Replace or remove it, then try again.`,
      { cause },
    );
  });
  return shareApi.uploadPhoto(token, jpegBytes);
}

/** Uploads the photos, publishes `payload` with their URLs and returns its code. */
export async function publishPayload(
  services: PublishServices,
  token: string,
  payload: SharePayload,
): Promise<string> {
  const exercises: SharedExercise[] = [];
  // Parallel uploads would share the bandwidth, and each has its own timeout.
  for (const exercise of payload.exercises) {
    const photoUrl = await uploadExercisePhoto(services, token, exercise);
    exercises.push({ ...exercise, photoUrl });
  }
  return services.shareApi.publishShare(token, { ...payload, exercises });
}
