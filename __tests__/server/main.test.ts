import { EventEmitter, once } from 'node:events';
import { startServerProcess } from '../../dev/server/serverProcess';
import { startSmtpInbox } from '../../dev/server/smtpInbox';
import { readServerSettings } from '../../server/settings';
import { createShareApi } from '../../src/services/shareApi';
import payload from '../fixtures/sharePayloadV1.json';
import {
  addTeardown,
  countOutcomes,
  EMAIL,
  setUpPostgres,
} from './support/testApi';

const postgres = setUpPostgres();

async function startProductionServer(beforeSmtpReply?) {
  const inbox = await startSmtpInbox(beforeSmtpReply);
  addTeardown(() => inbox.close());
  const server = await startServerProcess({
    DATABASE_URL: postgres.database.url,
    SMTP_URL: inbox.url,
  });
  addTeardown(() => server.stop());
  return { inbox, server, client: createShareApi(server.url) };
}

async function waitUntilUnhealthy(client) {
  if ((await countOutcomes([client.checkHealth()])).ok) {
    await waitUntilUnhealthy(client);
  }
}

test('serves a share after a restart', async () => {
  const { inbox, server, client } = await startProductionServer();
  await client.requestSignInCode(EMAIL);
  const token = await client.verifySignInCode(
    EMAIL,
    inbox.getSignInCode(EMAIL),
  );
  const code = await client.publishShare(token, payload);

  await server.stop();
  const restarted = await startProductionServer();

  expect(await restarted.client.fetchPayload(code)).toEqual(payload);
});

test('finishes a request in progress on SIGTERM, then exits with 0', async () => {
  const smtpEvents = new EventEmitter();
  const { server, client } = await startProductionServer(async () => {
    smtpEvents.emit('mail');
    await once(smtpEvents, 'reply');
  });
  const outcomes = countOutcomes([client.requestSignInCode(EMAIL)]);
  await once(smtpEvents, 'mail');

  const exitCode = server.stop();
  await waitUntilUnhealthy(client);
  smtpEvents.emit('reply');

  expect([await outcomes, await exitCode]).toEqual([{ ok: 1 }, 0]);
});

test('names every missing setting and exits with 1', async () => {
  const start = startServerProcess({
    DATABASE_URL: '',
    SMTP_URL: '',
    MAIL_FROM: '',
    SIGN_IN_SECRET: '',
  });

  await expect(start).rejects.toThrow(
    [
      'exited with 1: Invalid settings (see .env.example):',
      'DATABASE_URL is not set',
      'SMTP_URL is not set',
      'MAIL_FROM is not set',
      'SIGN_IN_SECRET is not set',
    ].join('\n  '),
  );
});

test.each([
  [{ SIGN_IN_SECRET: 'short' }, 'SIGN_IN_SECRET: must have 32 characters'],
  [{ SMTP_URL: 'mail.example.com' }, 'SMTP_URL: must start with smtp://'],
  [{ TRUSTED_PROXIES: 'true' }, 'TRUSTED_PROXIES: must list IP addresses'],
  [{ PORT: 'http' }, 'PORT: '],
])('refuses the setting %j', (environment, expectedText) => {
  expect(() => readServerSettings(environment)).toThrow(expectedText);
});
