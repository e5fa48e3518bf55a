import { deleteExpiredRecords } from '../../server/services/cleanup';
import {
  countOutcomes,
  expectFailure,
  repeatCall,
  setUpStores,
  startTestApi,
} from './support/testApi';
import {
  buildPayloadWithPhoto,
  createJpeg,
  publishPhoto,
} from './support/testPhotos';

/** About 940 bytes, which hold three test photos. */
const QUOTA_MEGABYTES = '0.0009';

describe.each(setUpStores())('photos with %s', (_name, openStore) => {
  let store;
  let api;
  let client;
  let token;
  const uploadPhoto = async () => client.uploadPhoto(token, await createJpeg());
  const countPossibleUploads = async () =>
    (await countOutcomes(repeatCall(5, uploadPhoto))).ok;

  beforeEach(async () => {
    store = await openStore();
    api = await startTestApi({
      store,
      environment: { PHOTO_MEGABYTES_PER_ACCOUNT: QUOTA_MEGABYTES },
    });
    client = api.client;
    token = await api.signIn();
  });

  test('serves the photo of an active share as an uncached JPEG', async () => {
    const { photoUrl } = await publishPhoto(client, token);

    expect(await api.sendRequest('GET', photoUrl)).toMatchObject({
      status: 200,
      headers: { 'content-type': 'image/jpeg', 'cache-control': 'no-store' },
    });
  });

  test('does not serve an unattached upload', async () => {
    await publishPhoto(client, token);

    await expectFailure(client.downloadPhoto(await uploadPhoto()), 'notFound');
  });

  test('does not serve the photo of a revoked share', async () => {
    const { photoUrl, code } = await publishPhoto(client, token);

    await client.revokeShare(token, code);

    await expectFailure(client.downloadPhoto(photoUrl), 'notFound');
  });

  test('refuses a photo that a concurrent revocation deletes', async () => {
    const { photoUrl, code } = await publishPhoto(client, token);
    jest
      .spyOn(store, 'runExclusive')
      .mockImplementationOnce(async (lockKey, operation) => {
        await client.revokeShare(token, code);
        return store.runExclusive(lockKey, operation);
      });

    await expectFailure(
      client.publishShare(token, buildPayloadWithPhoto(photoUrl)),
      'unknownPhoto',
    );
  });

  test('serves a photo while a second share references it', async () => {
    const { photoUrl, code } = await publishPhoto(client, token);
    await client.publishShare(token, buildPayloadWithPhoto(photoUrl));

    await client.revokeShare(token, code);

    expect((await api.sendRequest('GET', photoUrl)).status).toBe(200);
  });

  test('does not serve the photo of a deleted account', async () => {
    const { photoUrl } = await publishPhoto(client, token);

    await client.deleteAccount(token);

    await expectFailure(client.downloadPhoto(photoUrl), 'notFound');
  });

  test('refuses to attach another account’s photo', async () => {
    const { photoUrl } = await publishPhoto(
      client,
      await api.signIn('grace@example.com'),
    );

    await expectFailure(
      client.publishShare(token, buildPayloadWithPhoto(photoUrl)),
      'unknownPhoto',
    );
  });

  test('refuses to attach an upload after an hour', async () => {
    const payload = buildPayloadWithPhoto(await uploadPhoto());

    api.clock.advanceSeconds(3600);

    await expectFailure(client.publishShare(token, payload), 'unknownPhoto');
  });

  test('holds the photo quota under concurrent uploads', async () => {
    expect(await countOutcomes(repeatCall(10, uploadPhoto))).toEqual({
      ok: 3,
      photoQuotaExceeded: 7,
    });
  });

  test('gives each account its own quota', async () => {
    await publishPhoto(client, await api.signIn('grace@example.com'));

    expect(await countPossibleUploads()).toBe(3);
  });

  test('frees the quota of a revoked share’s photo', async () => {
    const { code } = await publishPhoto(client, token);

    await client.revokeShare(token, code);

    expect(await countPossibleUploads()).toBe(3);
  });

  test.each([
    ['keeps', 59, 2],
    ['deletes', 70, 3],
  ])(
    'a cleanup %s an unattached upload after %d minutes',
    async (_outcome, ageMinutes, expectedUploadCount) => {
      await uploadPhoto();
      api.clock.advanceSeconds(ageMinutes * 60);

      await deleteExpiredRecords(api.context);

      expect(await countPossibleUploads()).toBe(expectedUploadCount);
    },
  );

  test('a cleanup keeps an attached photo', async () => {
    const { photoUrl } = await publishPhoto(client, token);
    api.clock.advanceSeconds(70 * 60);

    await deleteExpiredRecords(api.context);

    expect((await api.sendRequest('GET', photoUrl)).status).toBe(200);
  });
});
