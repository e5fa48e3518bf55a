import { expect, test, type Page } from '@playwright/test';
import { getVisibleText, launchApp, tapButton } from './support/appActions';

function listSwapLabels(page: Page) {
  return page
    .getByRole('button', { name: /^Swap / })
    .evaluateAll(buttons => buttons.map(button => button.ariaLabel));
}

test('acceptance 10: the trial unlocks a 20-minute HIIT draft that Regenerate changes', async ({
  page,
}) => {
  const generateButton = page
    .getByRole('dialog')
    .getByRole('button', { name: 'Generate', exact: true });
  await launchApp(page);
  await tapButton(page, 'Generate workout');

  await generateButton.tap();
  await expect(getVisibleText(page, '7-day free trial')).toBeVisible();

  await tapButton(page, 'Start free trial');
  await page.getByRole('radio', { name: 'HIIT' }).tap();
  await generateButton.tap();
  await expect(generateButton).toBeHidden();
  await expect(getVisibleText(page, 'Generated')).toBeVisible();
  await expect(getVisibleText(page, '20 min')).toBeVisible();

  const previousLabels = await listSwapLabels(page);
  await tapButton(page, 'Regenerate');
  await expect(getVisibleText(page, 'Workout regenerated')).toBeVisible();
  const newLabels = (await listSwapLabels(page)).filter(
    label => !previousLabels.includes(label),
  );
  expect(newLabels).toHaveLength(5);
});
