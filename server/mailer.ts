import { createTransport } from 'nodemailer';
import { SIGN_IN_CODE_LIFETIME_MINUTES } from '../src/sharing/models/apiContract';

export interface Mailer {
  sendSignInCode(email: string, code: string): Promise<void>;
}

/** Below the app's request timeout, so that the app receives the failure. */
const SMTP_TIMEOUT_MS = 8000;

export function createSmtpMailer(smtpUrl: string, sender: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendSignInCode(email, code) {
      await transport.sendMail({
        from: sender,
        to: { name: '', address: email },
        subject: `${code} is your Repertoire sign-in code`,
        text: [
          `Your Repertoire sign-in code is ${code}.`,
          `It works once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`,
          'If you did not ask for it, you can ignore this email.',
        ].join('\n\n'),
      });
    },
  };
}
