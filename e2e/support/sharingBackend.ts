import type { BrowserContext } from '@playwright/test';
import { startServerProcess } from '../../dev/server/serverProcess';
import { startSmtpInbox } from '../../dev/server/smtpInbox';
import { createTemporaryDatabase } from '../../dev/server/temporaryDatabase';

/** Starts the production server with its own database and SMTP server. */
export async function startSharingBackend() {
  const database = await createTemporaryDatabase();
  const inbox = await startSmtpInbox();
  const server = await startServerProcess({
    DATABASE_URL: database.url,
    SMTP_URL: inbox.url,
  });
  return {
    getSignInCode: inbox.getSignInCode,
    /** The preview calls /api on its own origin; see dev/devApiUrl.ts. */
    async connectDevice(context: BrowserContext) {
      await context.route('/api/**', route => {
        const { pathname } = new URL(route.request().url());
        return route.continue({ url: pathname.replace('/api', server.url) });
      });
    },
    async stop() {
      await server.stop();
      await inbox.close();
      await database.drop();
    },
  };
}
