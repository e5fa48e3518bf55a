import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

interface ReceivedMail {
  recipients: string[];
  /** The headers and the body. */
  source: string;
}

export interface SmtpInbox {
  url: string;
  mails: ReceivedMail[];
  /** The sign-in code in the latest mail to `email`. */
  getSignInCode(email: string): string | undefined;
  close(): Promise<void>;
}

/**
 * Starts an SMTP server on a free loopback port. It replies to each mail after
 * `beforeReply`, and refuses the mail if that rejects.
 */
export async function startSmtpInbox(
  beforeReply?: (mail: ReceivedMail) => Promise<void>,
): Promise<SmtpInbox> {
  const mails: ReceivedMail[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, reply) {
      const recipients = envelope.rcptTo.map(recipient => recipient.address);
      const mail = { recipients, source: await text(stream) };
      mails.push(mail);
      Promise.resolve(beforeReply?.(mail)).then(() => reply(), reply);
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  return {
    url: `smtp://127.0.0.1:${port}`,
    mails,
    getSignInCode: email =>
      mails
        .findLast(mail => mail.recipients.includes(email))
        ?.source.match(/sign-in code is (\d+)/)?.[1],
    close: () => new Promise(resolve => server.close(() => resolve())),
  };
}
