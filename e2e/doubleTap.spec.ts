import { expect, test } from '@playwright/test';
import { launchApp, tapButton } from './support/appActions';
import { draftWorkout } from './support/workoutActions';

const FRAME_DURATION_MS = 16;
const TRANSITION_DURATION_MS = 1000;

test('a double tap on Save closes only one screen', async ({ page }) => {
  await page.clock.install({ time: new Date('2027-01-08T09:00:00Z') });
  await launchApp(page);
  await draftWorkout(page, 'Core', ['Plank']);
  await tapButton(page, 'Schedule');
  await page.getByRole('radio', { name: 'Daily' }).tap();
  await page.clock.pauseAt(new Date('2027-01-08T09:05:00Z'));
  await page.clock.runFor(TRANSITION_DURATION_MS);
  const saveButton = page.getByRole('button', { name: 'Save' });
  const { x, y, width, height } = await saveButton.boundingBox();
  const tapSave = () => page.touchscreen.tap(x + width / 4, y + height / 2);
  const nameField = page.getByRole('textbox', { name: 'Workout name' });

  await tapSave();
  while (!(await nameField.isVisible())) {
    await page.clock.runFor(FRAME_DURATION_MS);
  }
  await page.clock.runFor(150);
  await tapSave();
  await page.clock.runFor(TRANSITION_DURATION_MS);

  await expect(nameField).toBeVisible();
});
