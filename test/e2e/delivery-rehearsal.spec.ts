import { buildCue, buildStraightRoute } from '@/test/support/builders';

import { readHapticPatterns, readSpokenTexts } from './support/alerts';
import { getButton, openSeededPlan, readRecordKeys, selectPlanMenuItem } from './support/app';
import { expect, test } from './support/fixtures';
import { setPermissions } from './support/guidance';

const route = buildStraightRoute(5000);
const cues = [
  buildCue(route, 1000, { title: 'Bottle', alert: { strength: 'gentle', isSpoken: true } }),
  buildCue(route, 3000, { title: 'Ford', kind: 'hazard' }),
];

const getAlertCard = (page) => page.getByRole('status', { name: 'Alert' });

test.beforeEach(async ({ page }) => {
  await setPermissions(page, { foregroundLocation: 'denied' });
  await openSeededPlan(page, route, { cues });
  await selectPlanMenuItem(page, 'Rehearse');
});

test('steps through cues and reminders in order', async ({ page }) => {
  for (const expectedTitle of [/Drink: Bottle/, /In (190|200) m: Ford/, /Hazard: Ford/]) {
    await getButton(page, 'Next alert').tap();
    await expect(getAlertCard(page)).toContainText(expectedTitle);
  }
});

test('steps back to the previous alert', async ({ page }) => {
  await getButton(page, 'Next alert').tap();
  await getButton(page, 'Next alert').tap();
  await getButton(page, 'Previous alert').tap();

  await expect(getAlertCard(page)).toContainText('Drink: Bottle');
});

test('speaks a spoken cue with its units in full', async ({ page }) => {
  await getButton(page, 'Next alert').tap();

  await expect
    .poll(() => readSpokenTexts(page))
    .toEqual([expect.stringContaining('250 millilitres')]);
});

test('plays the haptic pattern of every alert and stops at the finish', async ({ page }) => {
  test.slow();
  await getButton(page, 'Play').tap();

  await expect(getButton(page, 'Play again')).toBeVisible({ timeout: 200_000 });
  expect(await readHapticPatterns(page)).toEqual(['gentle', 'reminder', 'urgent']);
});

test('stores no session and no history', async ({ page }) => {
  const initialKeys = await readRecordKeys(page);
  for (let stepCount = 0; stepCount < 4; stepCount++) await getButton(page, 'Next alert').tap();

  await expect(getButton(page, 'Play again')).toBeVisible();
  expect(await readRecordKeys(page)).toEqual(initialKeys);
});
