import { buildCue, buildStraightRoute } from '@/test/support/builders';
import { buildOutAndBack } from '@/test/support/routeShapes';

import { readNotifications, readNotificationTitles } from './support/alerts';
import { getButton, getText, getTextbox, navigateTo, seedPlan } from './support/app';
import { expect, test } from './support/fixtures';
import {
  confirmReadiness,
  emitFixAt,
  enableManualGps,
  readDeviceUsage,
  setPermissions,
  startGuidance,
} from './support/guidance';

const route = buildStraightRoute(5000);

async function openReadiness(page, permissions = {}) {
  const plan = await seedPlan(page, route);
  await enableManualGps(page);
  await setPermissions(page, permissions);
  await navigateTo(page, 'Readiness', { planId: plan.id });
}

const expectDeviceUsage = (page, expected) =>
  expect.poll(() => readDeviceUsage(page)).toEqual(expected);

for (const [title, permissions] of [
  ['Location is off for Cueline', { promptAnswer: 'denied' }],
  ['Precise location is off', { isLocationPrecise: false }],
  ['Location services are off', { isLocationEnabled: false }],
]) {
  test(`"${title}" blocks Start and leads to Settings`, async ({ page }) => {
    await openReadiness(page, permissions);
    await expect(getText(page, title)).toBeVisible();
    await expect(getButton(page, 'Start')).toBeDisabled();

    await getButton(page, 'Open Settings').tap();
    await expect
      .poll(() =>
        page.evaluate(() => window.cueline.standIns.access.state.getState().settingsOpenCount),
      )
      .toBe(1);
  });
}

test('a denial is checked again on return from Settings', async ({ page }) => {
  await openReadiness(page, { foregroundLocation: 'denied' });
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await setPermissions(page, { foregroundLocation: 'granted' });
  await expect(getButton(page, 'Start')).toBeEnabled();
});

test('without notifications, guidance runs under a warning', async ({ page }) => {
  await openReadiness(page, { notifications: 'denied' });
  await confirmReadiness(page);
  await expect(getText(page, 'Notifications are off')).toBeVisible();
});

test('without Always, guidance runs under a warning with the screen kept on', async ({ page }) => {
  await openReadiness(page, { backgroundLocation: 'denied' });
  await confirmReadiness(page);
  await expect(getText(page, /guidance only works while Cueline is open/)).toBeVisible();
  await expectDeviceUsage(page, { trackingMode: 'foreground', isScreenOn: true });
});

test('with Always, keeping the screen on is a switch', async ({ page }) => {
  await openReadiness(page);
  await confirmReadiness(page);
  await expectDeviceUsage(page, { trackingMode: 'background', isScreenOn: false });

  await getButton(page, 'Options').tap();
  await page.getByRole('switch', { name: 'Keep the screen on' }).tap();
  await expectDeviceUsage(page, { trackingMode: 'background', isScreenOn: true });
});

test('the GPS quality follows the fixes', async ({ page }) => {
  await openReadiness(page);
  await expect(getText(page, 'Waiting for GPS')).toBeVisible();
  await emitFixAt(page, route, 0, { accuracyM: 90 });
  await expect(getText(page, 'Weak GPS')).toBeVisible();
  await emitFixAt(page, route, 0, { accuracyM: 6 });
  await expect(getText(page, 'Good GPS signal · ±6 m')).toBeVisible();
});

test('leaving without starting turns the GPS off', async ({ page }) => {
  await openReadiness(page);
  await expectDeviceUsage(page, { trackingMode: 'foreground', isScreenOn: false });
  await getButton(page, 'Back').tap();
  await expectDeviceUsage(page, { trackingMode: null, isScreenOn: false });
});

test('a test alert is delivered', async ({ page }) => {
  await openReadiness(page);
  await getButton(page, 'Test alert').tap();
  await expect.poll(() => readNotifications(page)).toHaveLength(1);
});

test('"Start from" selects the way back of an out-and-back', async ({ page }) => {
  const course = buildOutAndBack(5000);
  const plan = await seedPlan(page, course, {
    cues: [buildCue(course, 1500, { title: 'Out' }), buildCue(course, 8500, { title: 'Back' })],
  });
  await enableManualGps(page);
  await navigateTo(page, 'Readiness', { planId: plan.id });
  await getTextbox(page, 'Start from').fill('8,5');
  await confirmReadiness(page);
  await emitFixAt(page, course, 8500);
  expect(await readNotificationTitles(page)).toEqual(['Drink: Back']);
});

test('"Start from" rejects a distance beyond the finish', async ({ page }) => {
  await openReadiness(page);
  await getTextbox(page, 'Start from').fill('12');
  await getButton(page, 'Start').tap();
  await expect(page.getByRole('alert')).toHaveText('The course ends at 5.0 km.');
});

test('a second plan cannot start beside a running session', async ({ page }) => {
  await startGuidance(page, await seedPlan(page, route));
  await getButton(page, 'Close').tap();
  const otherPlan = await seedPlan(page, route, { id: 'plan-2', name: 'Other Race' });
  await navigateTo(page, 'Readiness', { planId: otherPlan.id });
  await expect(getText(page, /^You are following Test Race/)).toBeVisible();
  await expect(getButton(page, 'Start')).toBeHidden();
});
