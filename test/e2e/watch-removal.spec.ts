import { buildStraightRoute } from '@/test/support/builders';

import {
  getButton,
  getText,
  navigateTo,
  openTab,
  readRecordKeys,
  reloadApp,
  seedPlan,
  selectPlanMenuItem,
} from './support/app';
import { expect, test } from './support/fixtures';
import { readWatchPayloads, sendToWatch, setWatchState } from './support/watch';

test.beforeEach(async ({ page }) => {
  await sendToWatch(page, await seedPlan(page, buildStraightRoute(5000)));
});

test('deleting a plan removes it from the watch', async ({ page }) => {
  await navigateTo(page, 'PlanEditor', { planId: 'plan-1' });
  await selectPlanMenuItem(page, 'Delete plan');
  await getButton(page, 'Delete').tap();

  await expect.poll(() => readWatchPayloads(page)).toEqual([]);
});

test('Delete all data reaches an absent watch later, then leaves no record', async ({ page }) => {
  await setWatchState(page, { status: 'activating' });
  await openTab(page, 'Settings');
  await getButton(page, 'Delete all data').tap();
  await getButton(page, 'Delete everything').tap();
  await expect(getText(page, 'All data deleted.')).toBeVisible();
  await reloadApp(page);
  expect(await readWatchPayloads(page)).toHaveLength(1);

  await setWatchState(page, { status: 'ready' });

  await expect.poll(() => readWatchPayloads(page)).toEqual([]);
  await expect.poll(() => readRecordKeys(page)).toEqual([]);
});
