import { expect, test, type Locator, type Page } from '@playwright/test';
import { getVisibleText, launchApp, tapButton } from './support/appActions';
import {
  createWorkout,
  draftWorkout,
  fillField,
} from './support/workoutActions';

const DRAG_STEP_COUNT = 20;
/** A release in motion starts a fling, which would swallow the next tap. */
const HOLD_STEP_COUNT = 10;

/** Moves one finger from the centre of `locator`, one step per frame. */
async function dragByTouch(
  page: Page,
  locator: Locator,
  offset: { x: number; y: number },
) {
  await locator.tap({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= DRAG_STEP_COUNT + HOLD_STEP_COUNT; step++) {
    const progress = Math.min(step / DRAG_STEP_COUNT, 1);
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        {
          x: x + width / 2 + offset.x * progress,
          y: y + height / 2 + offset.y * progress,
        },
      ],
    });
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

async function groupAsSuperset(page: Page) {
  await tapButton(page, 'Make a superset or circuit');
  await page.getByRole('checkbox', { name: 'Push-up' }).tap();
  await page.getByRole('checkbox', { name: 'Pull-up' }).tap();
  await tapButton(page, 'Superset');
  await expect(
    page.getByRole('button', { name: 'Superset options' }),
  ).toBeVisible();
}

/** Retries, because a drag misses the handle while the rows are still settling. */
async function expectDragToReorder(page: Page) {
  const handle = page.getByRole('img', { name: 'Drag Pull-up' });
  const firstRow = page.getByRole('button', { name: /^About / }).first();
  await expect(async () => {
    await dragByTouch(page, handle, { x: 0, y: -100 });
    await expect(firstRow).toHaveAccessibleName('About Pull-up', {
      timeout: 3000,
    });
  }).toPass();
}

test.beforeEach(({ page }) => launchApp(page));

test('acceptance 4: a saved superset shows its exercises and its estimate', async ({
  page,
}) => {
  await draftWorkout(page, 'Push and pull', ['Push-up', 'Pull-up']);
  await fillField(page, 'All sets reps', '10');
  await tapButton(page, /^Pull-up/);
  await fillField(page, 'All sets reps', '10');
  await groupAsSuperset(page);
  await fillField(page, 'Block 1 rest after both', '60');

  await tapButton(page, 'Save');

  await expect(
    page.getByRole('button', { name: 'Push and pull 6 min 2 exercises' }),
  ).toBeVisible();
});

test('a drag reorders blocks', async ({ page }) => {
  await draftWorkout(page, 'Push and pull', ['Push-up', 'Pull-up']);
  await tapButton(page, /^Push-up/);

  await expectDragToReorder(page);
});

test('a drag reorders the rows of a superset', async ({ page }) => {
  await draftWorkout(page, 'Push and pull', ['Push-up', 'Pull-up']);
  await tapButton(page, /^Push-up/);
  await groupAsSuperset(page);

  await expectDragToReorder(page);
});

test('a swipe offers to delete a workout', async ({ page }) => {
  await createWorkout(page, 'Core', 'Plank', { time: '30' });

  await dragByTouch(page, page.getByRole('button', { name: /^Core/ }), {
    x: -140,
    y: 0,
  });
  await page.getByLabel('Delete Core').tap();
  await tapButton(page, 'Delete');

  await expect(getVisibleText(page, 'No workouts yet')).toBeVisible();
});

test('a workout survives a restart', async ({ page }) => {
  await createWorkout(page, 'Core', 'Plank', { time: '30' });

  await launchApp(page);

  await expect(page.getByRole('button', { name: 'Start Core' })).toBeVisible();
});
