import { createTemporaryDatabase } from '../../dev/server/temporaryDatabase';
import { deleteExpiredRecords } from '../../server/services/cleanup';
import { openPostgresStore } from '../../server/store/postgres/postgresStore';
import payload from '../fixtures/sharePayloadV1.json';
import {
  addTeardown,
  countOutcomes,
  EMAIL,
  expectFailure,
  getWrongCode,
  repeatCall,
  setUpPostgres,
  startTestApi,
} from './support/testApi';
import { publishPhoto } from './support/testPhotos';

const TABLES = [
  'sign_in_requests',
  'sign_in_codes',
  'accounts',
  'tokens',
  'shares',
  'photos',
];

const postgres = setUpPostgres();

async function startInstance() {
  return startTestApi({ store: await postgres.openStore() });
}

async function readRows(tables) {
  const rowsByTable = await Promise.all(
    tables.map(table => postgres.database.runQuery(`SELECT * FROM ${table}`)),
  );
  return rowsByTable.flat();
}

/** Returns once the backends have exited. */
async function dropConnections() {
  await postgres.database.runQuery(
    `SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
     WHERE datname = current_database() AND usename = current_user
       AND pid <> pg_backend_pid()`,
  );
}

describe('several instances', () => {
  test('migrate an empty database together', async () => {
    const database = await createTemporaryDatabase();
    addTeardown(() => database.drop());

    const outcomes = await countOutcomes(
      repeatCall(4, async () =>
        (await openPostgresStore(database.url)).close(),
      ),
    );

    expect(outcomes).toEqual({ ok: 4 });
  });

  test('accept each other’s sign-in codes and tokens', async () => {
    const [first, second] = [await startInstance(), await startInstance()];

    const token = await second.client.verifySignInCode(
      EMAIL,
      await first.requestCode(),
    );

    expect(await first.client.listShares(token)).toEqual([]);
  });

  test('serve each other’s photos', async () => {
    const [first, second] = [await startInstance(), await startInstance()];

    const { photoUrl } = await publishPhoto(first.client, await first.signIn());

    expect((await second.sendRequest('GET', photoUrl)).status).toBe(200);
  });

  test('see each other’s revocations at once', async () => {
    const [first, second] = [await startInstance(), await startInstance()];
    const token = await first.signIn();
    const code = await first.client.publishShare(token, payload);
    await second.client.fetchPayload(code);

    await first.client.revokeShare(token, code);

    await expectFailure(second.client.fetchPayload(code), 'notFound');
  });

  test('share the attempt limit of a code', async () => {
    const instances = [await startInstance(), await startInstance()];
    const wrongCode = getWrongCode(await instances[0].requestCode());

    const outcomes = await countOutcomes(
      repeatCall(50, index =>
        instances[index % 2].client.verifySignInCode(EMAIL, wrongCode),
      ),
    );

    expect(outcomes).toEqual({ wrongSignInCode: 5, expiredSignInCode: 45 });
  });
});

describe('connection loss', () => {
  test('recovers after its idle connections are dropped', async () => {
    const api = await startInstance();
    const code = await api.client.publishShare(await api.signIn(), payload);

    await dropConnections();

    expect(await api.client.fetchPayload(code)).toEqual(payload);
  });

  test('recovers after more dropped transactions than the pool has connections', async () => {
    const api = await startInstance();

    for (let dropCount = 0; dropCount < 11; dropCount++) {
      await expect(
        api.context.store.runExclusive('key', dropConnections),
      ).rejects.toThrow();
    }

    expect(await countOutcomes([api.signIn()])).toEqual({ ok: 1 });
  });

  describe('without a database', () => {
    let api;

    beforeEach(async () => {
      const database = await createTemporaryDatabase();
      const store = await openPostgresStore(database.url);
      addTeardown(() => store.close());
      api = await startTestApi({ store });
      await database.drop();
    });

    test('fails the health check', async () => {
      expect((await api.sendRequest('GET', '/health')).status).toBe(503);
    });

    test('returns a 500 without the query', async () => {
      const { status, body } = await api.sendRequest('GET', '/shares/K7P2QX');

      expect([status, body]).toEqual([
        500,
        { error: 'internalError', message: 'Internal server error' },
      ]);
    });

    test('logs a failed query without its parameters', async () => {
      await api.sendRequest('GET', '/shares/K7P2QX');

      expect(api.logLines.join('')).toContain('DrizzleQueryError');
      expect(api.logLines.join('')).not.toContain('K7P2QX');
    });
  });
});

describe('stored data', () => {
  test('contains neither sign-in codes nor tokens', async () => {
    const api = await startInstance();
    const token = await api.signIn();
    const code = await api.requestCode();

    const storedValues = (await readRows(TABLES)).flatMap(Object.values);

    expect(storedValues).not.toContain(token);
    expect(storedValues).not.toContain(code);
  });

  test('keeps no content of a revoked share', async () => {
    const api = await startInstance();
    const token = await api.signIn();
    const { code } = await publishPhoto(api.client, token);

    await api.client.revokeShare(token, code);

    expect(await readRows(['shares', 'photos'])).toMatchObject([
      { code, workout_name: '', payload: '', revoked: true },
    ]);
  });

  test('keeps no shares, photos or tokens of a deleted account', async () => {
    const api = await startInstance();
    const token = await api.signIn();
    await publishPhoto(api.client, token);

    await api.client.deleteAccount(token);

    expect(await readRows(['accounts', 'tokens', 'shares', 'photos'])).toEqual(
      [],
    );
  });

  test('keeps only the account once its sign-ins have expired', async () => {
    const api = await startInstance();
    await api.signIn();
    await api.requestCode('grace@example.com');
    api.clock.advanceSeconds(90 * 24 * 60 * 60);

    await deleteExpiredRecords(api.context);

    expect(await readRows(TABLES)).toEqual([
      { id: expect.any(String), email: EMAIL },
    ]);
  });
});
