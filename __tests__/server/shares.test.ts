import payload from '../fixtures/sharePayloadV1.json';
import {
  countOutcomes,
  expectFailure,
  repeatCall,
  setUpStores,
  startTestApi,
} from './support/testApi';

/** Makes the next share codes 222222, 333333… for the indexes 0, 1… */
function stubShareCodes(...alphabetIndexes) {
  const randomInt = jest.spyOn(jest.requireActual('node:crypto'), 'randomInt');
  for (const index of alphabetIndexes) {
    repeatCall(6, () => randomInt.mockReturnValueOnce(index));
  }
}

describe.each(setUpStores())('shares with %s', (_name, openStore) => {
  let api;
  let token;
  const publishShare = (changes = {}) =>
    api.client.publishShare(token, { ...payload, ...changes });

  beforeEach(async () => {
    api = await startTestApi({
      store: await openStore(),
      environment: { SHARES_PER_ACCOUNT: '20' },
    });
    token = await api.signIn();
  });

  test('serves a published payload without sign-in', async () => {
    const code = await publishShare();

    expect(await api.client.fetchPayload(code)).toEqual(payload);
  });

  test('finds a code in lower case', async () => {
    const code = await publishShare();

    expect(await api.client.fetchPayload(code.toLowerCase())).toEqual(payload);
  });

  test('issues codes of 6 characters without 0, O, 1, I or L', async () => {
    const codes = await Promise.all(repeatCall(20, () => publishShare()));

    expect(codes.join('')).toMatch(/^[2-9A-HJKMNP-Z]{120}$/);
  });

  test('retries a code that is taken', async () => {
    stubShareCodes(0, 0, 1);

    expect([await publishShare(), await publishShare()]).toEqual([
      '222222',
      '333333',
    ]);
  });

  test('does not issue a revoked code again', async () => {
    stubShareCodes(0, 0, 1);

    await api.client.revokeShare(token, await publishShare());

    expect(await publishShare()).toBe('333333');
  });

  test.each(["'); DROP TABLE shares; --", '脚の日 💪', '{"a": \\}', '123'])(
    'keeps the name %s',
    async name => {
      await publishShare({ name });

      expect(await api.client.listShares(token)).toMatchObject([
        { workoutName: name },
      ]);
    },
  );

  test('keeps notes that PostgreSQL’s jsonb would refuse', async () => {
    const exercises = payload.exercises.map(exercise => ({
      ...exercise,
      notes: 'a\0b\ud83d',
    }));

    const code = await publishShare({ exercises });

    expect(await api.client.fetchPayload(code)).toMatchObject({ exercises });
  });

  test('drops the fields that the payload format lacks', async () => {
    const code = await publishShare({ sessions: [{ notes: 'private' }] });

    expect(await api.client.fetchPayload(code)).toEqual(payload);
  });

  test('lists the owner’s active shares, newest first', async () => {
    const firstCode = await publishShare({ name: 'First' });
    await api.client.revokeShare(token, await publishShare());
    await api.client.publishShare(
      await api.signIn('grace@example.com'),
      payload,
    );
    api.clock.advanceSeconds(1);
    const lastCode = await publishShare({ name: 'Last' });

    const response = await api.sendRequest('GET', '/shares', { token });

    expect(response.body.shares).toEqual([
      { code: lastCode, workoutName: 'Last', createdAt: 1799431201000 },
      { code: firstCode, workoutName: 'First', createdAt: 1799431200000 },
    ]);
  });

  test.each(['GET', 'DELETE'])(
    '%s gives a revoked code the 404 of an unknown one',
    async method => {
      stubShareCodes(0);
      await api.client.revokeShare(token, await publishShare());

      const revoked = await api.sendRequest(method, '/shares/222222', {
        token,
      });
      const unknown = await api.sendRequest(method, '/shares/333333', {
        token,
      });

      expect([revoked.status, revoked.body]).toEqual([404, unknown.body]);
    },
  );

  test('refuses another user’s revoke', async () => {
    const code = await publishShare();
    const otherToken = await api.signIn('grace@example.com');

    await expectFailure(api.client.revokeShare(otherToken, code), 'notOwner');

    expect(await api.client.fetchPayload(code)).toEqual(payload);
  });

  test('holds the share quota under concurrent requests', async () => {
    const outcomes = await countOutcomes(repeatCall(25, () => publishShare()));

    expect(outcomes).toEqual({ ok: 20, shareQuotaExceeded: 5 });
  });

  test('frees the quota of a revoked share', async () => {
    const [code] = await Promise.all(repeatCall(20, () => publishShare()));

    await api.client.revokeShare(token, code);

    expect(await countOutcomes([publishShare()])).toEqual({ ok: 1 });
  });

  test('deletes only its own shares with an account', async () => {
    const code = await publishShare();
    const otherCode = await api.client.publishShare(
      await api.signIn('grace@example.com'),
      payload,
    );

    await api.client.deleteAccount(token);

    await expectFailure(api.client.fetchPayload(code), 'notFound');
    expect(await api.client.fetchPayload(otherCode)).toEqual(payload);
  });

  test('signs every device out of a deleted account', async () => {
    const tabletToken = await api.signIn();

    await api.client.deleteAccount(token);

    await expectFailure(api.client.listShares(tabletToken), 'unauthorized');
  });
});
