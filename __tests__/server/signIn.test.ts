import { deleteExpiredRecords } from '../../server/services/cleanup';
import payload from '../fixtures/sharePayloadV1.json';
import {
  countOutcomes,
  EMAIL,
  expectFailure,
  getWrongCode,
  repeatCall,
  setUpStores,
  startTestApi,
} from './support/testApi';

const DAY_SEC = 24 * 60 * 60;

describe.each(setUpStores())('sign-in with %s', (_name, openStore) => {
  let api;
  const verifyCode = code => api.client.verifySignInCode(EMAIL, code);

  beforeEach(async () => {
    api = await startTestApi({
      store: await openStore(),
      environment: { CODE_REQUESTS_PER_MINUTE: '100' },
    });
  });

  test('exchanges the mailed code for a working token', async () => {
    const token = await verifyCode(await api.requestCode());

    expect(await api.client.listShares(token)).toEqual([]);
  });

  test('treats an address in any case and padding as one account', async () => {
    await api.client.publishShare(await api.signIn(), payload);

    await api.client.requestSignInCode('  Ada@Example.COM ');
    const token = await api.client.verifySignInCode(
      'ADA@example.com\n',
      api.sentCodes.get(EMAIL),
    );

    expect(await api.client.listShares(token)).toHaveLength(1);
  });

  test('rejects the code of another address', async () => {
    const code = await api.requestCode('grace@example.com');

    await expectFailure(verifyCode(code), 'expiredSignInCode');
  });

  test('accepts one of 10 concurrent uses of a code', async () => {
    const code = await api.requestCode();

    expect(await countOutcomes(repeatCall(10, () => verifyCode(code)))).toEqual(
      { ok: 1, expiredSignInCode: 9 },
    );
  });

  test.each([
    [599, { ok: 1 }],
    [600, { expiredSignInCode: 1 }],
  ])('answers a code after %d s with %j', async (ageSec, expected) => {
    const code = await api.requestCode();

    api.clock.advanceSeconds(ageSec);

    expect(await countOutcomes([verifyCode(code)])).toEqual(expected);
  });

  test.each([
    [4, { ok: 1 }],
    [5, { expiredSignInCode: 1 }],
  ])(
    'answers the right code after %d wrong ones with %j',
    async (wrongCount, expected) => {
      const code = await api.requestCode();

      await countOutcomes(
        repeatCall(wrongCount, () => verifyCode(getWrongCode(code))),
      );

      expect(await countOutcomes([verifyCode(code)])).toEqual(expected);
    },
  );

  test('compares only 5 of 50 concurrent wrong codes', async () => {
    const wrongCode = getWrongCode(await api.requestCode());

    const outcomes = await countOutcomes(
      repeatCall(50, () => verifyCode(wrongCode)),
    );

    expect(outcomes).toEqual({ wrongSignInCode: 5, expiredSignInCode: 45 });
  });

  test('replaces a code with the next one', async () => {
    jest
      .spyOn(jest.requireActual('node:crypto'), 'randomInt')
      .mockReturnValueOnce(7)
      .mockReturnValueOnce(8);
    await api.requestCode();

    await api.requestCode();

    await expectFailure(verifyCode('000007'), 'wrongSignInCode');
  });

  test('sends 5 of 20 concurrently requested codes', async () => {
    const outcomes = await countOutcomes(
      repeatCall(20, () => api.requestCode()),
    );

    expect(outcomes).toEqual({ ok: 5, tooManySignInCodes: 15 });
  });

  test('throttles each address separately', async () => {
    await Promise.all(repeatCall(5, () => api.requestCode()));

    expect(await api.requestCode('grace@example.com')).toMatch(/^\d{6}$/);
  });

  test('ends the throttle after an hour', async () => {
    await Promise.all(repeatCall(5, () => api.requestCode()));

    api.clock.advanceSeconds(3600);

    expect(await countOutcomes([api.requestCode()])).toEqual({ ok: 1 });
  });

  test('keeps the previous code when sending fails', async () => {
    const code = await api.requestCode();
    jest
      .spyOn(api.context.mailer, 'sendSignInCode')
      .mockRejectedValue(new Error('refused'));

    await expectFailure(api.requestCode(), 'mailFailed');

    expect(await countOutcomes([verifyCode(code)])).toEqual({ ok: 1 });
  });

  test('does not throttle for codes that failed to send', async () => {
    const sendCode = jest
      .spyOn(api.context.mailer, 'sendSignInCode')
      .mockRejectedValue(new Error('refused'));
    await countOutcomes(repeatCall(5, () => api.requestCode()));

    sendCode.mockRestore();

    expect(await countOutcomes([api.requestCode()])).toEqual({ ok: 1 });
  });

  test.each(['/auth/request', '/auth/verify'])(
    '%s does not reveal whether an account exists',
    async path => {
      await api.signIn();

      const [known, unknown] = await Promise.all(
        [EMAIL, 'nobody@example.com'].map(email =>
          api.sendRequest('POST', path, { json: { email, code: '123456' } }),
        ),
      );

      expect([unknown.status, unknown.body]).toEqual([
        known.status,
        known.body,
      ]);
    },
  );

  test.each([
    [89, { ok: 1 }],
    [90, { unauthorized: 1 }],
  ])('answers a token after %d days with %j', async (ageDays, expected) => {
    const token = await api.signIn();

    api.clock.advanceSeconds(ageDays * DAY_SEC);

    expect(await countOutcomes([api.client.listShares(token)])).toEqual(
      expected,
    );
  });

  test('invalidates only the token that signs out', async () => {
    const phoneToken = await api.signIn();
    const tabletToken = await api.signIn();

    await api.client.signOut(phoneToken);

    await expectFailure(api.client.listShares(phoneToken), 'unauthorized');
    expect(await api.client.listShares(tabletToken)).toEqual([]);
  });

  test('keeps valid codes and tokens in a cleanup', async () => {
    const token = await api.signIn();
    const code = await api.requestCode();

    await deleteExpiredRecords(api.context);

    expect(
      await countOutcomes([verifyCode(code), api.client.listShares(token)]),
    ).toEqual({ ok: 2 });
  });
});
