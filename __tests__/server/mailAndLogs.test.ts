import { startSmtpInbox } from '../../dev/server/smtpInbox';
import { createSmtpMailer } from '../../server/mailer';
import {
  addTeardown,
  EMAIL,
  expectFailure,
  startTestApi,
} from './support/testApi';
import { publishPhoto } from './support/testPhotos';

async function startApiWithInbox(beforeReply?) {
  const inbox = await startSmtpInbox(beforeReply);
  addTeardown(() => inbox.close());
  const mailer = createSmtpMailer(
    inbox.url,
    'Repertoire <sign-in@example.com>',
  );
  return { inbox, api: await startTestApi({ mailer }) };
}

async function refuseMail({ recipients }) {
  throw new Error(`No mailbox for ${recipients}`);
}

test('mails the code from MAIL_FROM to the requested address', async () => {
  const { api, inbox } = await startApiWithInbox();

  await api.client.requestSignInCode(EMAIL);

  expect(inbox.mails).toEqual([
    {
      recipients: [EMAIL],
      source: expect.stringContaining('From: Repertoire <sign-in@example.com>'),
    },
  ]);
});

test('answers a refused mail with a 502', async () => {
  const { api } = await startApiWithInbox(refuseMail);

  const { status, body } = await api.sendRequest('POST', '/auth/request', {
    json: { email: EMAIL },
  });

  expect([status, body]).toEqual([
    502,
    { error: 'mailFailed', message: 'The sign-in email could not be sent' },
  ]);
});

test('reports a stalled SMTP server before the app’s timeout', async () => {
  const { api } = await startApiWithInbox(() => new Promise(() => {}));

  await expectFailure(api.client.requestSignInCode(EMAIL), 'mailFailed');
});

test('logs a refused mail without its recipient', async () => {
  const { api } = await startApiWithInbox(refuseMail);

  await expectFailure(api.client.requestSignInCode(EMAIL), 'mailFailed');

  expect(api.logLines.join('')).toContain('EMESSAGE');
  expect(api.logLines.join('')).not.toContain(EMAIL);
});

test('logs only the method and the route pattern of a request', async () => {
  const api = await startTestApi();
  const { code, photoUrl } = await publishPhoto(api.client, await api.signIn());
  await api.client.fetchPayload(code);
  await api.client.downloadPhoto(photoUrl);
  await api.sendRequest('GET', `/import/${code}`);

  const loggedRequests = api.logLines.flatMap(
    line => JSON.parse(line).req ?? [],
  );

  expect(loggedRequests).toEqual([
    { method: 'POST', route: '/auth/request' },
    { method: 'POST', route: '/auth/verify' },
    { method: 'POST', route: '/media' },
    { method: 'POST', route: '/shares' },
    { method: 'GET', route: '/shares/:code' },
    { method: 'GET', route: '/media/:id' },
    { method: 'GET' },
  ]);
});
