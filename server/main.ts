import type { ApiContext } from './apiContext';
import { buildApp } from './app';
import { createSmtpMailer } from './mailer';
import { readServerSettings, SettingsError } from './settings';
import { startServer } from './startServer';
import { openPostgresStore } from './store/postgres/postgresStore';

async function runServer(): Promise<void> {
  const settings = readServerSettings(process.env);
  const context: ApiContext = {
    store: await openPostgresStore(settings.DATABASE_URL),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    settings,
    signInSecret: settings.SIGN_IN_SECRET,
    getCurrentTime: Date.now,
  };
  await startServer(buildApp(context), context);
}

runServer().catch(error => {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
});
