import sharp from 'sharp';
import payload from '../../fixtures/sharePayloadV1.json';

export function createImage(width = 40, height = 30) {
  return sharp({ create: { width, height, channels: 3, background: 'green' } });
}

export function createJpeg() {
  return createImage().jpeg().toBuffer();
}

export function buildPayloadWithPhoto(photoUrl) {
  const exercises = payload.exercises.map(exercise =>
    exercise.isBuiltIn ? exercise : { ...exercise, photoUrl },
  );
  return { ...payload, exercises };
}

export async function publishPhoto(client, token, imageBytes?) {
  const photoUrl = await client.uploadPhoto(
    token,
    imageBytes ?? (await createJpeg()),
  );
  const code = await client.publishShare(
    token,
    buildPayloadWithPhoto(photoUrl),
  );
  return { photoUrl, code };
}
