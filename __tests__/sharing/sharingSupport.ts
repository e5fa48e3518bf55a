import { FAKE_SIGN_IN_CODE } from '../../dev/fakes/fakeShareApi';
import { publishPayload } from '../../src/sharing/operations/publishPayload';
import { buildPayload } from '../../src/sharing/utils/payloadFormat';
import { indexById } from '../../src/utils/collections';
import {
  BUILT_IN_EXERCISES,
  buildSingle,
  buildWorkout,
} from '../support/builders';

export const EMAIL = 'ada@example.com';
export const SENDER_PHOTO = new Uint8Array([1, 2, 3]);

export function toPayload(workout, customExercises = []) {
  const exercisesById = indexById([...BUILT_IN_EXERCISES, ...customExercises]);
  return buildPayload(workout, exerciseId => exercisesById.get(exerciseId));
}

/** A payload with one block for each of `exercises`. */
export function buildPayloadOf(...exercises) {
  const blocks = exercises.map(exercise => buildSingle(exercise));
  return toPayload(buildWorkout({ blocks }), exercises);
}

/** Publishes from another device, where every photo is SENDER_PHOTO. */
export async function publishFromSender(
  { shareApi },
  payload,
  email = 'sender@example.com',
) {
  const token = await shareApi.verifySignInCode(email, FAKE_SIGN_IN_CODE);
  const photoStore = { readPhoto: async () => SENDER_PHOTO };
  return publishPayload({ shareApi, photoStore }, token, payload);
}

/** Leaves the device signed in for its next launch. Returns the token. */
export async function storeAccount({
  shareApi,
  tokenStorage,
  keyValueStorage,
}) {
  const token = await shareApi.verifySignInCode(EMAIL, FAKE_SIGN_IN_CODE);
  await tokenStorage.writeToken(token);
  await keyValueStorage.setItem('accountEmail', EMAIL);
  return token;
}
