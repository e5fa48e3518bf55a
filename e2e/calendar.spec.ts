import { expect, test, type Page } from '@playwright/test';
import {
  getVisibleText,
  launchApp,
  openTab,
  tapButton,
  toggleDevPanel,
} from './support/appActions';
import { completeOneSetWorkout } from './support/playerActions';
import { createWorkout } from './support/workoutActions';

const MONDAY = new Date('2027-01-04T18:00:00Z');
const WEDNESDAY = new Date('2027-01-06T18:00:00Z');
const THURSDAY = new Date('2027-01-07T18:00:00Z');

async function logWorkoutAt(page: Page, time: Date) {
  await page.clock.setSystemTime(time);
  await openTab(page, 'Workouts');
  await completeOneSetWorkout(page, 'Push');
  await tapButton(page, 'Close');
}

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: new Date('2027-01-04T17:00:00Z') });
  await launchApp(page);
  await createWorkout(page, 'Push', 'Push-up', { reps: '10', rest: '0' });
});

test('acceptance 8: with logs on Monday and Wednesday, Thursday shows 2 trained days and 1 skipped', async ({
  page,
}) => {
  await logWorkoutAt(page, MONDAY);
  await logWorkoutAt(page, WEDNESDAY);

  await page.clock.setSystemTime(THURSDAY);
  await openTab(page, 'Calendar');

  await expect(page.getByLabel('Trained: 2 days')).toBeVisible();
  await expect(page.getByLabel('Skipped: 1 day')).toBeVisible();
  await expect(page.getByRole('button', { name: /, trained$/ })).toHaveText([
    '4',
    '6',
  ]);
});

test('acceptance 9: a weekly reminder set 2 minutes ahead fires, and opens its workout', async ({
  page,
}) => {
  await page.clock.setSystemTime(MONDAY);
  await tapButton(page, 'Options for Push');
  await tapButton(page, 'Schedule');
  await page.getByRole('radio', { name: 'Weekly' }).tap();
  await expect(page.getByRole('checkbox', { name: 'Monday' })).toBeChecked();
  await tapButton(page, /^Time/);
  await page.getByRole('combobox', { name: 'Hour' }).selectOption('18');
  await page.getByRole('combobox', { name: 'Minute' }).selectOption('02');
  await tapButton(page, 'Done');
  await tapButton(page, 'Save');
  await expect(getVisibleText(page, 'Today, 18:02')).toBeVisible();

  await toggleDevPanel(page);
  const pendingList = page.getByRole('log', { name: 'Pending notifications' });
  const firedReminder = page
    .getByRole('log', { name: 'Fired notifications' })
    .getByRole('button', { name: /^Push Mon 4 Jan 18:02/ });
  await expect(pendingList).toContainText('Push · Mon 4 Jan 18:02');
  await expect(firedReminder).toHaveCount(0);

  await page.clock.fastForward('02:00');

  await expect(pendingList).toContainText('Push · Mon 11 Jan 18:02');
  await firedReminder.tap();
  await expect(page.getByRole('textbox', { name: 'Workout name' })).toHaveValue(
    'Push',
  );
});
