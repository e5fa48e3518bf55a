import { expect, type Page } from '@playwright/test';
import { tapButton } from './appActions';
import { fillField } from './workoutActions';

/** From the Workouts list to the lead-in. */
export async function startWorkout(page: Page, name: string) {
  await tapButton(page, `Start ${name}`);
  await expect(page.getByText('Get ready')).toBeVisible();
}

/**
 * Runs a workout of one set of reps, and ends on its summary. `corrections`
 * holds the text for each field, such as `{ 'Weight (kg)': '65' }`.
 */
export async function completeOneSetWorkout(
  page: Page,
  name: string,
  corrections: Record<string, string> = {},
) {
  await startWorkout(page, name);
  await page.getByRole('button', { name: 'Done', exact: true }).waitFor();
  for (const [label, text] of Object.entries(corrections)) {
    await fillField(page, label, text);
  }
  await tapButton(page, 'Done');

  const finishButton = page.getByRole('button', { name: 'Finish' });
  const summaryHeading = page.getByRole('heading', { name: 'Summary' });
  await expect(finishButton.or(summaryHeading)).toBeVisible();
  if (await finishButton.isVisible()) {
    await finishButton.tap();
  }
  await expect(summaryHeading).toBeVisible();
}
