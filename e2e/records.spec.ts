import { expect, test } from '@playwright/test';
import {
  getVisibleText,
  launchApp,
  openTab,
  tapButton,
} from './support/appActions';
import { completeOneSetWorkout } from './support/playerActions';
import { createWorkout } from './support/workoutActions';

test('acceptance 7: 65 kg after 60 kg is flagged as a PR, and the chart shows 2 points rising', async ({
  page,
}) => {
  await launchApp(page);
  await createWorkout(page, 'Bench day', 'Barbell bench press', {
    reps: '5',
    weight: '60',
    rest: '0',
  });

  await completeOneSetWorkout(page, 'Bench day');
  await expect(
    page.getByRole('group', { name: 'New records: 0' }),
  ).toBeVisible();
  await tapButton(page, 'Close');

  await openTab(page, 'Workouts');
  await completeOneSetWorkout(page, 'Bench day', { 'Weight (kg)': '65' });
  await expect(
    page.getByRole('group', { name: 'New records: 1' }),
  ).toBeVisible();
  await tapButton(page, 'Barbell bench press Was 60 kg 65 kg');

  const chart = page.getByRole('img', {
    name: /2 points, rising from 60 kg .* to 65 kg/,
  });
  const dots = chart.locator('circle');
  await expect(dots).toHaveCount(2);
  const [first, second] = await dots.evaluateAll(circles =>
    circles.map(circle => circle.getBoundingClientRect().toJSON()),
  );
  expect(second.x).toBeGreaterThan(first.x);
  expect(second.y).toBeLessThan(first.y);

  await chart.tap({ position: { x: 20, y: 100 } });
  await expect(getVisibleText(page, /^60 kg · /)).toBeVisible();
});
