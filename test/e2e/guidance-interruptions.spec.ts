import { buildCue, buildStraightRoute } from '@/test/support/builders';

import { getButton, getText, openSeededPlan, selectPlanMenuItem } from './support/app';
import { expect, test } from './support/fixtures';
import { emitFixAt, getCueCard, startGuidance } from './support/guidance';
import { getCenter } from './support/placing';

const route = buildStraightRoute(5000);

test.beforeEach(async ({ page }) => {
  const cues = [buildCue(route, 1000, { title: 'Bottle' })];
  await startGuidance(page, await openSeededPlan(page, route, { cues }));
});

test('a second tap where the card was dismissed does not pause guidance', async ({ page }) => {
  const { x, y } = await getCenter(getButton(page, 'Pause'));
  await emitFixAt(page, route, 1000);
  await getButton(page, 'Got it').tap({ trial: true });
  await page.clock.install({ time: 0 });
  await page.clock.pauseAt(60_000);

  await page.touchscreen.tap(x, y);
  await expect(getCueCard(page)).toBeHidden();
  await page.touchscreen.tap(x, y);

  await page.clock.resume();
  await getButton(page, 'Map').tap();
  await expect(getButton(page, 'Pause')).toBeVisible();
});

test('a fired cue replaces an open sheet', async ({ page }) => {
  await getButton(page, 'Options').tap();
  await emitFixAt(page, route, 1000);

  await expect(getCueCard(page)).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test("the plan's editor leads back to its running guidance", async ({ page }) => {
  await getButton(page, 'Close').tap();
  await getButton(page, 'Guidance').tap();

  await expect(getButton(page, 'Pause')).toBeVisible();
});

test('deleting the plan warns that guidance will stop', async ({ page }) => {
  await getButton(page, 'Close').tap();
  await selectPlanMenuItem(page, 'Delete plan');

  await expect(
    getText(page, /^Guidance is running on this plan and will stop\. Its route/),
  ).toBeVisible();
});
