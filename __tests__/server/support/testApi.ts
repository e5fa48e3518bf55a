import { createFakeClock } from '../../../dev/fakes/fakeClock';
import { createMemoryStore } from '../../../dev/server/memoryStore';
import { createTemporaryDatabase } from '../../../dev/server/temporaryDatabase';
import { buildApp } from '../../../server/app';
import { readApiSettings } from '../../../server/settings';
import { openPostgresStore } from '../../../server/store/postgres/postgresStore';
import { createShareApi } from '../../../src/services/shareApi';

export const EMAIL = 'ada@example.com';

const teardowns = [];

afterEach(async () => {
  jest.restoreAllMocks();
  for (const teardown of teardowns.splice(0).reverse()) {
    await teardown();
  }
});

export function addTeardown(teardown) {
  teardowns.push(teardown);
}

/** Creates one database for the calling file, and empties it for each test. */
export function setUpPostgres() {
  const postgres = {
    database: undefined,
    async openStore() {
      const store = await openPostgresStore(postgres.database.url);
      addTeardown(() => store.close());
      return store;
    },
  };
  beforeAll(async () => {
    postgres.database = await createTemporaryDatabase();
    await postgres.openStore();
  });
  beforeEach(() =>
    postgres.database.runQuery(
      'DELETE FROM accounts; DELETE FROM sign_in_codes; DELETE FROM sign_in_requests',
    ),
  );
  afterAll(() => postgres.database.drop());
  return postgres;
}

/** The cases of a `describe.each` over both stores. */
export function setUpStores() {
  return [
    ['PostgreSQL', setUpPostgres().openStore],
    ['the in-memory store', createMemoryStore],
  ];
}

async function sendRequest(url, method, { token, json, body, headers } = {}) {
  const response = await fetch(url, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(json !== undefined && { 'content-type': 'application/json' }),
      ...headers,
    },
    body: body ?? JSON.stringify(json),
  });
  const text = await response.text();
  const isJson = response.headers.get('content-type')?.includes('json');
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    body: isJson ? JSON.parse(text) : text,
  };
}

/** Serves the API on a loopback port until the test ends. */
export async function startTestApi({
  store = createMemoryStore(),
  environment = {},
  mailer = undefined,
} = {}) {
  const clock = createFakeClock(new Date('2027-01-08T18:00:00Z'));
  const sentCodes = new Map();
  const logLines = [];
  const context = {
    store,
    mailer: mailer ?? {
      sendSignInCode: async (email, code) => sentCodes.set(email, code),
    },
    settings: readApiSettings(environment),
    signInSecret: 'test secret',
    getCurrentTime: clock.now,
  };
  const app = buildApp(context, { write: line => logLines.push(line) });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  addTeardown(() => {
    app.server.closeAllConnections();
    return app.close();
  });
  const client = createShareApi(url);

  async function requestCode(email = EMAIL) {
    await client.requestSignInCode(email);
    return sentCodes.get(email);
  }

  return {
    clock,
    context,
    logLines,
    sentCodes,
    /** The app's own client. */
    client,
    sendRequest: (method, path, options?) =>
      sendRequest(url + path, method, options),
    requestCode,
    signIn: async (email = EMAIL) =>
      client.verifySignInCode(email, await requestCode(email)),
  };
}

/** Tallies client calls by outcome: `ok` or the reason of the failure. */
export async function countOutcomes(calls) {
  const counts = {};
  for (const result of await Promise.allSettled(calls)) {
    const outcome = result.status === 'fulfilled' ? 'ok' : result.reason.reason;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

export function repeatCall(count, call) {
  return Array.from({ length: count }, (_, index) => call(index));
}

export async function expectFailure(call, reason) {
  await expect(call).rejects.toMatchObject({ reason });
}

export function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}
