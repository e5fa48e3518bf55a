import { expect, test, type Page } from '@playwright/test';
import {
  getVisibleText,
  launchApp,
  openTab,
  tapButton,
  toggleDevPanel,
} from './support/appActions';
import { startWorkout } from './support/playerActions';
import { createWorkout } from './support/workoutActions';

function getCountdown(page: Page, name: RegExp) {
  return page.getByRole('timer', { name });
}

async function getCalendarSnapshot(page: Page) {
  await openTab(page, 'Calendar');
  await expect(getVisibleText(page, 'Trained')).toBeVisible();
  await expect(page.getByLabel('Loading')).toHaveCount(0);
  return page.locator('body').ariaSnapshot();
}

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: new Date('2027-01-08T18:00:00Z') });
  await launchApp(page);
});

test('acceptance 5: a 30 s plank is called out, counted down and logged', async ({
  page,
}) => {
  await createWorkout(page, 'Core', 'Plank', { time: '30', rest: '0' });

  await startWorkout(page, 'Core');
  await expect(getCountdown(page, /^Time left: 0:2\d/)).toBeVisible();
  await page.clock.fastForward(20_000);
  await expect(getCountdown(page, /^Time left: 0:0\d/)).toBeVisible();
  await page.clock.fastForward(10_000);

  await expect(page.getByLabel('Duration: 0:35')).toBeVisible();
  await tapButton(page, 'Close');
  await expect(
    page.getByRole('tab', { name: 'Logs', selected: true }),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: /^Core.*1 set/ })).toHaveCount(
    1,
  );
  await toggleDevPanel(page);
  await expect(page.getByRole('log', { name: 'Utterances' })).toContainText(
    'Next: Plank, 30 seconds',
  );
});

test('acceptance 6: a discarded session changes neither the logs nor the calendar', async ({
  page,
}) => {
  await createWorkout(page, 'Push', 'Push-up', { reps: '10', rest: '60' });
  const calendarBefore = await getCalendarSnapshot(page);
  await openTab(page, 'Workouts');
  await startWorkout(page, 'Push');
  await tapButton(page, 'Done');

  await tapButton(page, 'End');
  await tapButton(page, 'Discard');

  await openTab(page, 'Logs');
  await expect(getVisibleText(page, 'No sessions yet')).toBeVisible();
  expect(await getCalendarSnapshot(page)).toBe(calendarBefore);
});

test('a set finished before a restart can be saved', async ({ page }) => {
  await createWorkout(page, 'Push', 'Push-up', { reps: '10', rest: '60' });
  await startWorkout(page, 'Push');
  await tapButton(page, 'Done');
  await expect(getCountdown(page, /^Time left: 0:5\d/)).toBeVisible();

  await page.reload();
  await tapButton(page, 'Save');

  await expect(page.getByLabel('Sets done: 1 of 1')).toBeVisible();
});
