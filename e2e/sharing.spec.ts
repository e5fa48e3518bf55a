import { expect, type Page } from '@playwright/test';
import type { SmtpInbox } from '../dev/server/smtpInbox';
import {
  getVisibleText,
  launchApp,
  openTab,
  tapButton,
} from './support/appActions';
import { completeOneSetWorkout } from './support/playerActions';
import { test } from './support/sharingFixtures';
import {
  createWorkout,
  draftWorkout,
  fillField,
} from './support/workoutActions';

const EMAIL = 'ada@example.com';

async function signIn(page: Page, inbox: SmtpInbox) {
  await fillField(page, 'Email address', EMAIL);
  await tapButton(page, 'Email me a code');
  await expect(getVisibleText(page, 'Check your email')).toBeVisible();
  await fillField(page, 'Sign-in code', inbox.getSignInCode(EMAIL));
}

async function previewCode(page: Page, code: string) {
  await tapButton(page, 'Import code');
  await fillField(page, 'Workout code', code);
  await tapButton(page, 'Preview');
}

test('acceptance 11: a second device imports a code until it is revoked', async ({
  page,
  recipientPage,
  inbox,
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
  await signIn(page, inbox);
  const code = await page
    .getByRole('group', { name: 'Share code' })
    .textContent();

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
