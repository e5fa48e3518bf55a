import { expect, test } from '@playwright/test';
import {
  getVisibleText,
  launchApp,
  openTab,
  tapButton,
} from './support/appActions';
import { createWorkout } from './support/workoutActions';

test('an exported file restores a workout after Delete all data', async ({
  page,
}) => {
  await launchApp(page);
  await createWorkout(page, 'Push day', 'Barbell bench press', {
    weight: '60',
  });

  await openTab(page, 'Settings');
  await tapButton(page, 'Delete all data');
  const download = page.waitForEvent('download');
  await tapButton(page, 'Export first');
  const zipPath = await (await download).path();
  await tapButton(page, 'Done');
  await tapButton(page, 'Delete all');
  await tapButton(page, 'Delete');
  await openTab(page, 'Workouts');
  await expect(getVisibleText(page, 'No workouts yet')).toBeVisible();

  await openTab(page, 'Settings');
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Restore from backup');
  await (await fileChooser).setFiles(zipPath);
  await tapButton(page, 'Restore');
  await openTab(page, 'Workouts');

  await expect(
    page.getByRole('button', { name: 'Start Push day' }),
  ).toBeVisible();
});
