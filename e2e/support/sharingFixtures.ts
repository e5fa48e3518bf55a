import {
  test as baseTest,
  type BrowserContext,
  type Page,
} from '@playwright/test';
import { startServerProcess } from '../../dev/server/serverProcess';
import { startSmtpInbox, type SmtpInbox } from '../../dev/server/smtpInbox';
import { createTemporaryDatabase } from '../../dev/server/temporaryDatabase';

interface SharingFixtures {
  inbox: SmtpInbox;
  apiUrl: string;
  /** A second device, with its own storage. */
  recipientPage: Page;
}

/** The preview calls /api on its own origin; see dev/devApiUrl.ts. */
async function forwardApiRequests(context: BrowserContext, apiUrl: string) {
  await context.route('/api/**', route => {
    const { pathname } = new URL(route.request().url());
    return route.continue({ url: pathname.replace('/api', apiUrl) });
  });
}

/** Connects the app to the production server, with PostgreSQL and SMTP. */
export const test = baseTest.extend<SharingFixtures>({
  async inbox({}, provide) {
    const inbox = await startSmtpInbox();
    await provide(inbox);
    await inbox.close();
  },
  async apiUrl({ inbox }, provide) {
    const database = await createTemporaryDatabase();
    const server = await startServerProcess({
      DATABASE_URL: database.url,
      SMTP_URL: inbox.url,
    });
    await provide(server.url);
    await server.stop();
    await database.drop();
  },
  async context({ context, apiUrl }, provide) {
    await forwardApiRequests(context, apiUrl);
    await provide(context);
  },
  async recipientPage({ browser, apiUrl }, provide) {
    const context = await browser.newContext();
    await forwardApiRequests(context, apiUrl);
    await provide(await context.newPage());
    await context.close();
  },
});
