import { createSimulatedNetwork } from '../../dev/fakes/simulatedNetwork';
import { createShareApi } from '../../src/services/shareApi';

const API_URL = 'https://api.repertoire.test';

/** Returns the controller of the signal that the next request uses as its timeout. */
function stubTimeout() {
  const controller = new AbortController();
  jest.spyOn(AbortSignal, 'timeout').mockReturnValue(controller.signal);
  return controller;
}

beforeEach(() => {
  jest.restoreAllMocks();
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response('{}'));
});

test('accepts an API address with a path and a trailing slash', async () => {
  await createShareApi(`${API_URL}/v1/`).fetchPayload('K7P2QX');

  expect(fetch).toHaveBeenCalledWith(
    'https://api.repertoire.test/v1/shares/K7P2QX',
    expect.anything(),
  );
});

test('downloads a photo from the API without following redirects', async () => {
  await createShareApi(API_URL).downloadPhoto('/media/1');

  expect(fetch).toHaveBeenCalledWith(
    'https://api.repertoire.test/media/1',
    expect.objectContaining({ redirect: 'error' }),
  );
});

test('explains that sharing is unavailable without an API address', async () => {
  await expect(createShareApi(undefined).checkHealth()).rejects.toThrow(
    'Sharing isn’t available in this version of Repertoire.',
  );
});

test('treats a timeout after 10 s as offline', async () => {
  const timeout = stubTimeout();
  fetch.mockImplementation(
    (_url, { signal }) =>
      new Promise((_resolve, reject) =>
        signal.addEventListener('abort', reject),
      ),
  );
  const call = createShareApi(API_URL).checkHealth();

  timeout.abort();

  await expect(call).rejects.toMatchObject({ reason: 'offline' });
  expect(AbortSignal.timeout).toHaveBeenCalledWith(10_000);
});

test('treats an interrupted response body as offline', async () => {
  const body = new ReadableStream({
    pull: stream => stream.error(new Error('reset')),
  });
  fetch.mockResolvedValue(new Response(body));

  await expect(
    createShareApi(API_URL).fetchPayload('K7P2QX'),
  ).rejects.toMatchObject({ reason: 'offline' });
});

test('treats a body below its Content-Length as offline', async () => {
  const headers = { 'content-length': '100' };
  fetch.mockResolvedValue(new Response(new Uint8Array(40), { headers }));

  await expect(
    createShareApi(API_URL).downloadPhoto('/media/1'),
  ).rejects.toMatchObject({ reason: 'offline' });
});

test('treats a body that the timeout ended as offline', async () => {
  const timeout = stubTimeout();
  const response = new Response();
  jest.spyOn(response, 'arrayBuffer').mockImplementation(async () => {
    timeout.abort();
    return new ArrayBuffer(40);
  });
  fetch.mockResolvedValue(response);

  await expect(
    createShareApi(API_URL).downloadPhoto('/media/1'),
  ).rejects.toMatchObject({ reason: 'offline' });
});

test('accepts a body that was longer while compressed', async () => {
  const headers = { 'content-encoding': 'gzip', 'content-length': '22' };
  fetch.mockResolvedValue(new Response('{}', { headers }));

  expect(await createShareApi(API_URL).fetchPayload('K7P2QX')).toEqual({});
});

test.each([
  [401, '', 'unauthorized'],
  [404, '{"error":"notFound","message":""}', 'notFound'],
  [404, '404 page not found', 'internalError'],
  [429, '{"error":"rateLimited","message":""}', 'rateLimited'],
  [400, '{"error":"fromNewerServer","message":""}', 'internalError'],
  [502, '<h1>Bad Gateway</h1>', 'internalError'],
  [200, '<h1>Hotel Wi-Fi</h1>', 'internalError'],
])('maps status %d with the body %j to %s', async (status, body, reason) => {
  fetch.mockResolvedValue(new Response(body, { status }));

  await expect(
    createShareApi(API_URL).listShares('token'),
  ).rejects.toMatchObject({ reason });
});

test.each([
  ['isOffline', 'offline'],
  ['isRefusingRequests', 'internalError'],
  ['isRefusingToken', 'unauthorized'],
])('the dev switch %s fails a call with %s', async (condition, reason) => {
  const network = createSimulatedNetwork();
  network.store.setState({ [condition]: true });

  await expect(
    createShareApi(API_URL, network.fetchResponse).listShares('token'),
  ).rejects.toMatchObject({ reason });
});
