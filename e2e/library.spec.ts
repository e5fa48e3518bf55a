import { expect, test, type Page } from '@playwright/test';
import sharp from 'sharp';
import {
  getVisibleText,
  launchApp,
  openTab,
  tapButton,
} from './support/appActions';
import { fillField } from './support/workoutActions';

async function selectOption(page: Page, facetTitle: string, option: RegExp) {
  await tapButton(page, facetTitle);
  await page.getByRole('checkbox', { name: option }).tap();
  await tapButton(page, /^Show \d+ exercises$/);
}

/** Resolves once the detail has finished sliding over the form. */
async function saveExercise(page: Page) {
  await tapButton(page, 'Save');
  await expect(page.getByLabel('Name', { exact: true })).toHaveCount(0);
}

/** The names of the mounted tiles whose picture has loaded. */
function listPicturedNames(page: Page) {
  return page
    .getByTestId('exercise-tile')
    .evaluateAll(tiles =>
      tiles
        .filter(tile => tile.querySelector('img')?.naturalWidth)
        .map(tile => tile.ariaLabel),
    );
}

test.beforeEach(({ page }) => launchApp(page));

test('acceptance 1: a fresh install has no workouts and at least 200 exercises with pictures', async ({
  page,
}) => {
  await expect(getVisibleText(page, 'No workouts yet')).toBeVisible();

  await openTab(page, 'Exercises');
  await expect(getVisibleText(page, '340 exercises')).toBeVisible();

  const picturedNames = new Set();
  await page.getByTestId('exercise-tile').first().hover();
  await expect(async () => {
    for (const name of await listPicturedNames(page)) {
      picturedNames.add(name);
    }
    await page.mouse.wheel(0, 300);
    expect(picturedNames.size).toBeGreaterThanOrEqual(200);
  }).toPass({ intervals: [100] });
});

test('acceptance 2: Dumbbell and Chest leave only matching exercises', async ({
  page,
}) => {
  await openTab(page, 'Exercises');

  await selectOption(page, 'Equipment', /^Dumbbell,/);
  await selectOption(page, 'Body part', /^Chest,/);

  const tiles = page.getByTestId('exercise-tile');
  await expect(tiles).toHaveCount(6);
  const names = await tiles.evaluateAll(all => all.map(tile => tile.ariaLabel));
  expect(names.sort()).toEqual([
    'Dumbbell bench press',
    'Dumbbell chest fly',
    'Dumbbell floor press',
    'Dumbbell pullover',
    'Incline dumbbell bench press',
    'Incline dumbbell fly',
  ]);
});

test('acceptance 3: a custom exercise appears in the library and the picker', async ({
  page,
}) => {
  const searchField = page.getByRole('searchbox', { name: 'Search exercises' });
  await openTab(page, 'Exercises');
  await tapButton(page, 'New exercise');
  await fillField(page, 'Name', 'Sled push');
  await page.getByRole('radio', { name: 'Cardio' }).tap();
  await saveExercise(page);
  await tapButton(page, 'Back');

  await searchField.fill('sled');
  await expect(
    page.getByRole('button', { name: 'Sled push', exact: true }),
  ).toContainText('Cardio');

  await openTab(page, 'Workouts');
  await tapButton(page, 'New workout');
  await tapButton(page, 'Add exercise');
  await searchField.fill('sled');
  await expect(page.getByRole('checkbox', { name: 'Sled push' })).toBeVisible();
});

test('a chosen photo is resized and survives a restart', async ({ page }) => {
  const buffer = await sharp({
    create: { width: 3000, height: 2000, channels: 3, background: 'teal' },
  })
    .png()
    .toBuffer();
  await openTab(page, 'Exercises');
  await tapButton(page, 'New exercise');
  await fillField(page, 'Name', 'Sled push');
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Choose photo from gallery');
  await (
    await fileChooser
  ).setFiles({ name: 'sled.png', mimeType: 'image/png', buffer });
  await saveExercise(page);

  await launchApp(page);
  await openTab(page, 'Exercises');
  await page.getByRole('checkbox', { name: 'My exercises' }).tap();

  const photo = page.getByRole('button', { name: 'Sled push' }).locator('img');
  await expect(photo).toHaveJSProperty('naturalWidth', 1024);
});
