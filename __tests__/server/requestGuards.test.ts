import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import payload from '../fixtures/sharePayloadV1.json';
import { startTestApi } from './support/testApi';
import { buildPayloadWithPhoto } from './support/testPhotos';

const JSON_HEADERS = { 'content-type': 'application/json' };

describe('validation', () => {
  let api;
  let token;
  const publishShare = changes =>
    api.sendRequest('POST', '/shares', {
      token,
      json: { payload: { ...payload, ...changes } },
    });

  beforeEach(async () => {
    api = await startTestApi();
    token = await api.signIn();
  });

  test.each([
    ['POST', '/shares'],
    ['GET', '/shares'],
    ['DELETE', '/shares/K7P2QX'],
    ['POST', '/media'],
    ['POST', '/auth/logout'],
    ['DELETE', '/account'],
  ])('%s %s requires a valid token', async (method, path) => {
    const missing = await api.sendRequest(method, path);
    const unknown = await api.sendRequest(method, path, { token: 'unknown' });

    expect([missing.status, unknown.status]).toEqual([401, 401]);
  });

  describe.each(['/auth/request', '/auth/verify', '/shares'])('%s', path => {
    test.each(['', '{"email":', 'null', '[]', '{}', '{"__proto__":{"a":1}}'])(
      'refuses the body %j',
      async body => {
        const response = await api.sendRequest('POST', path, {
          token,
          body,
          headers: JSON_HEADERS,
        });

        expect(response).toMatchObject({
          status: 400,
          body: { error: 'invalidRequest' },
        });
      },
    );
  });

  test.each([
    'ada',
    'ada@example.com, grace@example.com',
    'ada@example.com\r\nBcc: grace@example.com',
    `${'a'.repeat(250)}@example.com`,
  ])('sends no mail to the invalid address %#', async email => {
    api.sentCodes.clear();

    const response = await api.sendRequest('POST', '/auth/request', {
      json: { email },
    });

    expect([response.status, api.sentCodes.size]).toEqual([400, 0]);
  });

  test.each([
    ['another version', { version: 2 }, 'payload/version'],
    ['a long name', { name: 'a'.repeat(61) }, 'up to 60 characters'],
    ['U+0000 in its name', { name: 'a\0' }, 'unreadable character'],
    ['no blocks', { blocks: [] }, 'payload/blocks'],
    ['201 blocks', { blocks: Array(201).fill(payload.blocks[0]) }, '200'],
    [
      '21 rounds',
      { blocks: [{ ...payload.blocks[2], rounds: 21 }] },
      'blocks/0/rounds',
    ],
    [
      'a missing exercise',
      { exercises: payload.exercises.slice(1) },
      'exactly one entry',
    ],
    [
      'a photo on another host',
      buildPayloadWithPhoto('https://example.com/a.jpg'),
      'photoUrl',
    ],
  ])(
    'names the fault of a payload with %s',
    async (_fault, changes, expectedText) => {
      expect(await publishShare(changes)).toMatchObject({
        status: 400,
        body: { message: expect.stringContaining(expectedText) },
      });
    },
  );

  test('refuses a large payload at its first invalid item', async () => {
    const blocks = [{ ...payload.blocks[0], items: Array(300_000).fill({}) }];

    expect((await publishShare({ blocks })).body).toEqual({
      error: 'invalidRequest',
      message: 'body/payload: Invalid share payload',
    });
  });

  test('accepts a payload of 200 blocks', async () => {
    const blocks = [...payload.blocks, ...Array(197).fill(payload.blocks[1])];

    expect((await publishShare({ blocks })).status).toBe(201);
  });

  test('refuses a payload that exceeds 1 MB with its default values', async () => {
    const sets = Array(20).fill({ restSec: 0 });
    const items = [0, 1, 2, 0].map(index => ({
      exerciseId: payload.exercises[index].id,
      sets,
    }));
    const blocks = Array(200).fill({ ...payload.blocks[1], items });

    expect((await publishShare({ blocks })).status).toBe(413);
  });

  test.each([
    ['/auth/request', 'application/json', 4096],
    ['/shares', 'application/json', 1_048_576],
    ['/media', 'image/jpeg', 5_242_880],
  ])(
    '%s refuses an oversized body before reading it',
    async (path, contentType, maxBytes) => {
      const upload = request(api.client.resolveUrl(path), {
        method: 'POST',
        headers: {
          authorization: `Bearer ${token}`,
          'content-type': contentType,
          'content-length': maxBytes + 1,
        },
      });

      upload.flushHeaders();

      const [response] = await once(upload, 'response');
      expect(await json(response)).toEqual({
        error: 'tooLarge',
        message: `The body exceeds ${maxBytes} bytes`,
      });
    },
  );

  test.each([
    ['/media', 'application/json', '{}', 415],
    ['/media', 'image/jpeg', '', 400],
    ['/shares', 'image/jpeg', 'a', 415],
  ])(
    'answers %s with the %s body %j with %d',
    async (path, contentType, body, expectedStatus) => {
      const headers = { 'content-type': contentType };

      const response = await api.sendRequest('POST', path, {
        token,
        body,
        headers,
      });

      expect(response.status).toBe(expectedStatus);
    },
  );

  test.each([
    ['/shares/K7P2Q0', 'notFound'],
    ['/shares/%00', 'notFound'],
    ['/shares/%zz', 'invalidRequest'],
    ['/media/1', 'notFound'],
    ['/dev/sign-in-codes', 'notFound'],
  ])('answers GET %s with %s', async (path, expectedError) => {
    expect((await api.sendRequest('GET', path)).body.error).toBe(expectedError);
  });
});

describe('rate limit', () => {
  /** Looks a code up once for each X-Forwarded-For value. */
  async function getLookupStatuses(environment, forwardedAddresses) {
    const api = await startTestApi({
      environment: { CODE_REQUESTS_PER_MINUTE: '1', ...environment },
    });
    const statuses = [];
    for (const address of forwardedAddresses) {
      const headers = { 'x-forwarded-for': address };
      const response = await api.sendRequest('GET', '/shares/K7P2QX', {
        headers,
      });
      statuses.push(response.status);
    }
    return statuses;
  }

  test('ignores X-Forwarded-For by default', async () => {
    expect(await getLookupStatuses({}, ['192.0.2.1', '192.0.2.2'])).toEqual([
      404, 429,
    ]);
  });

  test('counts each client of a trusted proxy separately', async () => {
    const statuses = await getLookupStatuses(
      { TRUSTED_PROXIES: '10.0.0.0/8, 127.0.0.1' },
      ['192.0.2.1', '192.0.2.2', '192.0.2.1'],
    );

    expect(statuses).toEqual([404, 404, 429]);
  });

  test('counts requests that fail authentication', async () => {
    const api = await startTestApi({
      environment: { REQUESTS_PER_MINUTE: '1' },
    });
    await api.sendRequest('GET', '/shares');

    expect(await api.sendRequest('GET', '/shares')).toMatchObject({
      status: 429,
      headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
      body: { error: 'rateLimited' },
    });
  });
});
