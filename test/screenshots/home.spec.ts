import {
  getButton,
  getText,
  navigateTo,
  openTab,
  reloadApp,
  seedPlan,
  seedSamplePlan,
  selectPlanMenuItem,
  setDiskFull,
} from '@/test/e2e/support/app';
import { expect, test } from '@/test/e2e/support/fixtures';
import { swipeLeft } from '@/test/e2e/support/touch';
import { buildStraightRoute } from '@/test/support/builders';

import { captureScreen } from './capture';

const LONGEST_NAME = 'Ultra-Trail of the Seven Western Valleys, Long Course 2027';

test('plans list', async ({ page }) => {
  await captureScreen(page, 'plans-empty');

  const hillyRoute = buildStraightRoute(138_900, {
    spacingM: 100,
    getElevationM: (distanceM) =>
      700 + 400 * Math.sin(distanceM / 9000) + 120 * Math.sin(distanceM / 2300),
  });
  await seedPlan(page, buildStraightRoute(16_400, { getElevationM: () => null }), {
    id: 'plan-3',
    name: LONGEST_NAME,
    activity: 'hike',
  });
  await seedPlan(page, hillyRoute, { id: 'plan-2', name: 'Lakes Fondo', activity: 'cycle' });
  await seedSamplePlan(page);
  await captureScreen(page, 'plans');

  await swipeLeft(page, getButton(page, 'Lakes Fondo'));
  await captureScreen(page, 'plans-swiped');
  await getButton(page, 'Delete Lakes Fondo').tap();
  await captureScreen(page, 'plans-delete');
});

test('storage problems', async ({ page }) => {
  await setDiskFull(page, true);
  await getButton(page, 'Try a sample plan').tap();
  await captureScreen(page, 'plans-save-failed');

  await page.evaluate(() => {
    localStorage.setItem('cueline:plan:damaged', '{');
    localStorage.setItem('cueline:plan:newer', '{"version":2,"data":{}}');
  });
  await reloadApp(page);
  await captureScreen(page, 'plans-unreadable');
  await navigateTo(page, 'PlanEditor', { planId: 'deleted' });
  await captureScreen(page, 'plan-missing');
});

test('plan menu', async ({ page }) => {
  await getButton(page, 'Try a sample plan').tap();
  await getButton(page, 'Plan menu').tap();
  await captureScreen(page, 'plan-menu');
  await getButton(page, 'Rename').tap();
  await captureScreen(page, 'plan-rename');
  await getButton(page, 'Close').tap();
  await selectPlanMenuItem(page, 'Activity');
  await captureScreen(page, 'plan-activity');
});

test('rehearsal', async ({ page }) => {
  await getButton(page, 'Try a sample plan').tap();
  await selectPlanMenuItem(page, 'Rehearse');
  await captureScreen(page, 'rehearsal-start');
  await getButton(page, 'Next alert').tap();
  await expect(getText(page, 'Nutrition: Gel 1')).toBeVisible();
  await captureScreen(page, 'rehearsal-cue');
});

test('settings', async ({ page }) => {
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings');
  await getButton(page, 'Delete all data').tap();
  await captureScreen(page, 'settings-delete-all');
  await getButton(page, 'Cancel').tap();
  await getButton(page, 'Privacy').tap();
  await captureScreen(page, 'privacy');
});
