import { buildCue, buildStraightRoute } from '@/test/support/builders';

import { getButton, getText, navigateTo, openSeededPlan, seedPlan } from './support/app';
import { expect, test } from './support/fixtures';
import { getDistanceField, locateOnProfile } from './support/placing';

test.use({ viewport: { width: 1366, height: 650 }, hasTouch: false, isMobile: false });

const route = buildStraightRoute(21_000);

test('a click on the profile opens the cue editor at that distance', async ({ page }) => {
  await openSeededPlan(page, route);
  const { x, y } = await locateOnProfile(page, 10_000);
  await page.mouse.click(x, y);

  await expect(getDistanceField(page)).toHaveValue('10.00 km');
});

test("the cue editor's map leaves its header visible in a short window", async ({ page }) => {
  const plan = await openSeededPlan(page, route);
  await navigateTo(page, 'CueEditor', { planId: plan.id, distancesM: [5000] });
  await page.getByRole('radio', { name: /map/i }).click();

  await expect(getButton(page, 'Close')).toBeVisible();
});

test('the cue list keeps its scroll position when a cue is deleted in the editor', async ({
  page,
}) => {
  const cues = Array.from({ length: 20 }, (_, index) => buildCue(route, (index + 1) * 1000));
  await openSeededPlan(page, route, { cues });
  await page.getByRole('tab', { name: 'Cues' }).click();
  await getButton(page, 'Cue at 1000, 1.0 km').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    await getButton(page, 'Cue at 15000, 15.0 km').waitFor({ timeout: 200 });
  }).toPass({ intervals: [0] });

  await getButton(page, 'Cue at 15000, 15.0 km').click();
  await getButton(page, 'Delete').click();

  await expect(getButton(page, 'Cue at 16000, 16.0 km')).toBeInViewport();
});

test('a plan is deleted from its editor while another remains in the list', async ({ page }) => {
  await seedPlan(page, route, { id: 'plan-2', name: 'Other Race' });
  await openSeededPlan(page, route);
  for (const name of ['Plan menu', 'Delete plan', 'Delete']) await getButton(page, name).click();

  await expect(getButton(page, 'Other Race')).toBeVisible();
  await expect(getButton(page, 'Test Race')).toBeHidden();
});

test('a sheet stays inside the phone frame', async ({ page }) => {
  await openSeededPlan(page, route);
  await getButton(page, 'Plan menu').click();
  await expect(getText(page, 'Race day')).toBeVisible();

  expect(await page.getByRole('dialog').boundingBox()).toEqual(
    await page.locator('#root').boundingBox(),
  );
});
