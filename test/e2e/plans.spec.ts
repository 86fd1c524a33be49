import { buildCue, buildStraightRoute } from '@/test/support/builders';

import {
  getButton,
  getText,
  getTextbox,
  openSeededPlan,
  readStoredPlans,
  reloadApp,
  seedPlan,
  selectPlanMenuItem,
} from './support/app';
import { expect, test } from './support/fixtures';
import { getProfilePins } from './support/placing';
import { swipeLeft } from './support/touch';

const route = buildStraightRoute(10_000, {
  getElevationM: (distanceM) => (distanceM < 5000 ? 100 : 400),
});
const cues = [buildCue(route, 4000)];

test('a card shows the plan after a restart', async ({ page }) => {
  await seedPlan(page, route, { cues });
  await reloadApp(page);

  for (const text of ['Road run', '10.0 km', '300 m', '1', 'Not sent']) {
    await expect(getText(getButton(page, 'Test Race'), text)).toBeVisible();
  }
});

test('the sample plan is marked as a sample', async ({ page }) => {
  await getButton(page, 'Try a sample plan').tap();
  await expect(getProfilePins(page)).toHaveCount(7);
  await getButton(page, 'Back').tap();

  await expect(getText(page, 'Trail run · Sample')).toBeVisible();
});

test('a double tap adds one sample plan', async ({ page }) => {
  await getButton(page, 'Try a sample plan').evaluate((button) => {
    button.click();
    button.click();
  });
  await expect(getButton(page, 'Plan menu')).toBeVisible();

  expect(await readStoredPlans(page)).toHaveLength(1);
});

test('cancelling the confirmation keeps the plan', async ({ page }) => {
  await seedPlan(page, route);
  await swipeLeft(page, getButton(page, 'Test Race'));
  await getButton(page, 'Delete Test Race').tap();
  await getButton(page, 'Cancel').tap();

  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await readStoredPlans(page)).toHaveLength(1);
});

test.describe('the plan menu', () => {
  test.beforeEach(({ page }) => openSeededPlan(page, route, { cues }));

  test('renames the plan, trimming the name', async ({ page }) => {
    await selectPlanMenuItem(page, 'Rename');
    await getTextbox(page, 'Name').fill('  Spring 10K ');
    await getButton(page, 'Save').tap();

    await expect.poll(() => readStoredPlans(page)).toMatchObject([{ name: 'Spring 10K' }]);
  });

  test('rejects a name of 61 characters', async ({ page }) => {
    await selectPlanMenuItem(page, 'Rename');
    await getTextbox(page, 'Name').fill('x'.repeat(61));

    await expect(getText(page, 'Use 1 to 60 characters.')).toBeVisible();
    await expect(getButton(page, 'Save')).toBeDisabled();
  });

  test('asks before discarding a typed name', async ({ page }) => {
    await selectPlanMenuItem(page, 'Rename');
    await getTextbox(page, 'Name').fill('Draft');
    await page.keyboard.press('Escape');
    await getButton(page, 'Keep editing').tap();

    await expect(getTextbox(page, 'Name')).toHaveValue('Draft');
  });

  test('changes the activity', async ({ page }) => {
    await selectPlanMenuItem(page, 'Activity');
    await page.getByRole('radio', { name: 'Cycling' }).tap();

    await expect.poll(() => readStoredPlans(page)).toMatchObject([{ activity: 'cycle' }]);
  });

  test('deletes the plan and returns to the list', async ({ page }) => {
    await selectPlanMenuItem(page, 'Delete plan');
    await getButton(page, 'Delete').tap();

    await expect(getText(page, 'No plans yet')).toBeVisible();
  });

  test('makes a duplicate that outlives its original', async ({ page }) => {
    await selectPlanMenuItem(page, 'Duplicate plan');
    await expect(page.getByRole('heading', { name: 'Test Race (copy)' })).toBeVisible();
    await page.evaluate(() => window.cueline.runtime.planRepository.delete('plan-1'));
    await reloadApp(page);
    await getButton(page, 'Test Race (copy)').tap();

    await expect(getProfilePins(page)).toHaveCount(1);
  });
});
