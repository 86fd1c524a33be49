import { buildCue, buildStraightRoute } from '@/test/support/builders';
import { buildScriptedFixes } from '@/test/support/fixes';

import { getButton, getText, openTab, reloadApp, seedPlan } from './support/app';
import { expect, test } from './support/fixtures';
import {
  emitBatches,
  getHeading,
  moveAlongRoute,
  readDeviceUsage,
  startGuidance,
  stopGuidance,
} from './support/guidance';
import { swipeLeft } from './support/touch';

const route = buildStraightRoute(2000);
const cues = [600, 1000, 1700].map((distanceM) => buildCue(route, distanceM));

/** Stops after one cue has fired and one has been passed. */
async function recordOuting(page) {
  await startGuidance(page, await seedPlan(page, route, { cues, goalTimeS: 1060 }));
  await moveAlongRoute(page, route, 0, 800);
  await emitBatches(page, [buildScriptedFixes(route, 800, 1400)]);
  await stopGuidance(page);
  await getButton(page, 'Done').tap();
}

test('guidance finishes by itself at the end', async ({ page }) => {
  await startGuidance(page, await seedPlan(page, route, { cues }));
  await moveAlongRoute(page, route, 0, 2000);
  await expect(getHeading(page, 'Finished')).toBeVisible();
  await expect(getText(page, '3 of 3')).toBeVisible();
  expect((await readDeviceUsage(page)).trackingMode).toBeNull();
});

test('an outing replaces the empty state of an open History tab', async ({ page }) => {
  await openTab(page, 'History');
  await expect(getHeading(page, 'No outings yet')).toBeVisible();
  await recordOuting(page);
  await expect(getButton(page, 'Test Race')).toContainText('1 of 3');
});

test('a stored entry lists each cue with its outcome, time and gap to the plan', async ({
  page,
}) => {
  await recordOuting(page);
  await reloadApp(page);
  await openTab(page, 'History');
  await getButton(page, 'Test Race').tap();

  await expect(getText(page, /^0\.6 km · Fired .*\d\d:\d\d$/)).toBeVisible();
  await expect(getText(page, '3 min ahead')).toBeVisible();
  await expect(getText(page, /^1\.0 km · Passed .*\d\d:\d\d$/)).toBeVisible();
  await expect(getText(page, '1.7 km · Not reached')).toBeVisible();
});

test('an entry can be deleted from its screen', async ({ page }) => {
  await recordOuting(page);
  await openTab(page, 'History');
  await getButton(page, 'Test Race').tap();
  await getButton(page, 'Delete outing').tap();
  await getButton(page.getByRole('dialog'), 'Delete').tap();
  await expect(getHeading(page, 'No outings yet')).toBeVisible();
});

test('an entry can be deleted with a swipe', async ({ page }) => {
  await recordOuting(page);
  await openTab(page, 'History');
  await swipeLeft(page, getButton(page, 'Test Race'));
  await getButton(page, 'Delete Test Race').tap();
  await getButton(page.getByRole('dialog'), 'Delete').tap();
  await expect(getHeading(page, 'No outings yet')).toBeVisible();
});
