import { expect, test, type Page } from '@playwright/test';
import {
  getVisibleText,
  launchApp,
  openTab,
  tapButton,
} from './support/appActions';
import { completeOneSetWorkout } from './support/playerActions';
import { startSharingBackend } from './support/sharingBackend';
import {
  createWorkout,
  draftWorkout,
  fillField,
} from './support/workoutActions';

const EMAIL = 'ada@example.com';

let backend;

test.beforeAll(async () => {
  backend = await startSharingBackend();
});
test.beforeEach(({ context }) => backend.connectDevice(context));
test.afterAll(() => backend?.stop());

async function signIn(page: Page) {
  await fillField(page, 'Email address', EMAIL);
  await tapButton(page, 'Email me a code');
  await expect(getVisibleText(page, 'Check your email')).toBeVisible();
  await fillField(page, 'Sign-in code', backend.getSignInCode(EMAIL));
}

async function previewCode(page: Page, code: string) {
  await tapButton(page, 'Import code');
  await fillField(page, 'Workout code', code);
  await tapButton(page, 'Preview');
}

test('acceptance 11: a second device imports a code until it is revoked', async ({
  page,
  browser,
}) => {
  await launchApp(page);
  await draftWorkout(page, 'Push day', ['Barbell bench press', 'Plank']);
  await fillField(page, 'All sets reps', '8');
  await fillField(page, 'All sets weight', '62.5');
  await fillField(page, 'All sets rest', '90');
  await tapButton(page, /^Plank/);
  await fillField(page, 'All sets time', '45');
  await fillField(page, 'All sets rest', '15');
  await tapButton(page, 'Share');
  await tapButton(page, 'Publish');
  await signIn(page);
  const code = await page
    .getByRole('group', { name: 'Share code' })
    .textContent();

  const recipientContext = await browser.newContext();
  await backend.connectDevice(recipientContext);
  const recipientPage = await recipientContext.newPage();
  await launchApp(recipientPage);
  await previewCode(recipientPage, code);
  await tapButton(recipientPage, 'Save copy');
  await tapButton(recipientPage, /^Push day/);

  await expect(
    recipientPage.getByRole('button', {
      name: /^(Barbell bench press|Plank) 3/,
    }),
  ).toContainText(['3 × 8 reps · 62.5 kg · 90 s rest', '3 × 45 s · 15 s rest']);

  await tapButton(page, 'Revoke');
  await tapButton(page, 'Revoke code');
  await expect(page.getByRole('button', { name: 'Publish' })).toBeVisible();
  await tapButton(recipientPage, 'Back');
  await previewCode(recipientPage, code);

  await expect(getVisibleText(recipientPage, 'Code not found')).toBeVisible();
  await recipientContext.close();
});

test('acceptance 12: offline, the tabs, the timer and logging work, and Share asks to connect', async ({
  page,
  context,
}) => {
  await launchApp(page);
  await context.setOffline(true);

  for (const name of [
    'Exercises',
    'Calendar',
    'Logs',
    'Settings',
    'Workouts',
  ]) {
    await openTab(page, name);
    await expect(
      page.getByRole('heading', { name, exact: true }),
    ).toBeVisible();
  }

  await createWorkout(page, 'Push day', 'Push-up', { reps: '10', rest: '0' });
  await completeOneSetWorkout(page, 'Push day');
  await tapButton(page, 'Close');
  await expect(
    page.getByRole('tab', { name: 'Logs', selected: true }),
  ).toBeVisible();
  await expect(getVisibleText(page, 'Push day')).toBeVisible();

  await openTab(page, 'Workouts');
  await tapButton(page, 'Options for Push day');
  await tapButton(page, 'Share');
  await expect(getVisibleText(page, 'Connect to share')).toBeVisible();
});
