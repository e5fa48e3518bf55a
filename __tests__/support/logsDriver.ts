import { launchApp, openTab } from './appDriver';
import { logBenchPresses } from './logBuilders';

/** Opens the Logs tab with one bench press session for each entry. */
export async function launchLogs(weightsByStart = {}, services = undefined) {
  const appServices = await launchApp({
    services,
    seed: transaction => logBenchPresses(transaction, weightsByStart),
  });
  await openTab('Logs');
  return appServices;
}
