import { ShareApiError } from '../../src/sharing/models/ShareApiError';
import { selectMissingPhotos } from '../../src/sharing/utils/selectMissingPhotos';
import { buildCustomExercise } from '../support/builders';
import { createTestServices } from '../support/testServices';
import {
  buildPayloadOf,
  publishFromSender,
  SENDER_PHOTO,
} from './sharingSupport';
import { createRecipient } from './testRecipient';

let recipient;
let code;
let downloadPhoto;

beforeEach(async () => {
  recipient = await createRecipient(createTestServices().shareApi);
  const exercises = ['Heel slide', 'Quad set', 'Wall squat'].map(name =>
    buildCustomExercise({ name, photoFileName: `${name}.jpg` }),
  );
  code = await publishFromSender(recipient, buildPayloadOf(...exercises));
  downloadPhoto = jest.spyOn(recipient.shareApi, 'downloadPhoto');
});

function failSecondDownload(reason) {
  downloadPhoto
    .mockResolvedValueOnce(SENDER_PHOTO)
    .mockRejectedValueOnce(new ShareApiError(reason));
}

function listNamesWithPhoto({ exerciseImports }) {
  return exerciseImports
    .filter(({ photoBytes }) => photoBytes)
    .map(({ sharedExercise }) => sharedExercise.name);
}

test('continues after a photo that the server refuses', async () => {
  failSecondDownload('notFound');

  const plan = await recipient.previewCode(code);

  expect(listNamesWithPhoto(plan)).toEqual(['Heel slide', 'Wall squat']);
});

test('stops at the first timeout', async () => {
  failSecondDownload('offline');

  const plan = await recipient.previewCode(code);

  expect(listNamesWithPhoto(plan)).toEqual(['Heel slide']);
});

test('resumes after the photos of the previous plan', async () => {
  failSecondDownload('offline');
  const previousPlan = await recipient.previewCode(code);
  failSecondDownload('offline');

  const plan = await recipient.previewCode(code, previousPlan);

  expect(listNamesWithPhoto(plan)).toEqual(['Heel slide', 'Quad set']);
});

test('preselects no photo that would replace another', async () => {
  await recipient.importCode(code);
  downloadPhoto.mockResolvedValue(new Uint8Array([9]));

  const plan = await recipient.previewCode(code);

  expect(selectMissingPhotos(plan)).toEqual({});
});
