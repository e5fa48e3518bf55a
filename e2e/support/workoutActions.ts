import { expect, type Page } from '@playwright/test';
import { openTab, tapButton } from './appActions';

export async function fillField(page: Page, name: string, text: string) {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Leaves the editor open on an unsaved workout, with its first row expanded. */
export async function draftWorkout(
  page: Page,
  name: string,
  exerciseNames: string[],
) {
  await openTab(page, 'Workouts');
  await tapButton(page, 'New workout');
  await fillField(page, 'Workout name', name);
  await tapButton(page, 'Add exercise');
  for (const exerciseName of exerciseNames) {
    await page
      .getByRole('searchbox', { name: 'Search exercises' })
      .fill(exerciseName);
    await page.getByRole('checkbox', { name: exerciseName, exact: true }).tap();
  }
  await tapButton(page, /^Add \d+ exercises?$/);
}

/**
 * Saves a workout of one set of a strength exercise, and ends on the list.
 * `targets` holds the text for each field, such as `{ time: '30', rest: '0' }`.
 */
export async function createWorkout(
  page: Page,
  name: string,
  exerciseName: string,
  targets: Record<string, string>,
) {
  await draftWorkout(page, name, [exerciseName]);
  await tapButton(page, 'Remove set');
  await tapButton(page, 'Remove set');
  for (const [metric, text] of Object.entries(targets)) {
    await fillField(page, `Set 1 ${metric}`, text);
  }
  await tapButton(page, 'Save');
  await expect(
    page.getByRole('button', { name: `Start ${name}` }),
  ).toBeVisible();
}
