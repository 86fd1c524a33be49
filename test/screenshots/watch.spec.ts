import {
  advanceClock,
  getButton,
  getText,
  navigateTo,
  seedSamplePlan,
  updateSettings,
} from '@/test/e2e/support/app';
import { expect, test } from '@/test/e2e/support/fixtures';
import { enableManualGps, moveAlongRoute } from '@/test/e2e/support/guidance';
import {
  fillMetricBounds,
  openWatchFace,
  sendToWatch,
  setWatchState,
} from '@/test/e2e/support/watch';

import { captureScreen } from './capture';

const LONGEST_NAME = 'Grand Raid of the Northern Highlands and Western Islands 100';
const PACE_ALERT = { id: 'alert-1', metric: 'pace', low: 630, high: 750 };

async function captureState(page, visibleText, name) {
  await expect(getText(page, visibleText)).toBeVisible();
  await captureScreen(page, name);
}

test('send to watch', async ({ page }) => {
  const { plan } = await seedSamplePlan(page, { name: LONGEST_NAME, metricAlert: PACE_ALERT });
  await setWatchState(page, { status: 'unpaired', response: 'silent' });
  await navigateTo(page, 'SendToWatch', { planId: plan.id });
  await captureState(page, 'No watch paired', 'watch-unpaired');

  await setWatchState(page, { status: 'app_not_installed' });
  await captureState(page, "Cueline isn't on your watch yet", 'watch-app-missing');

  await setWatchState(page, { status: 'ready' });
  await captureState(page, 'Sending', 'watch-sending');

  await advanceClock(page, 60_000);
  await captureState(page, 'Failed', 'watch-failed');

  await setWatchState(page, { response: 'acknowledge' });
  await captureState(page, 'On watch', 'watch-installed');

  await updateSettings(page, { units: 'imperial' });
  await captureState(page, 'Watch copy outdated', 'watch-outdated');
});

test('metric alert', async ({ page }) => {
  const { plan } = await seedSamplePlan(page, { metricAlert: PACE_ALERT });
  await navigateTo(page, 'MetricAlert', { planId: plan.id });
  await captureState(page, '10:30–12:30', 'metric-pace');

  await fillMetricBounds(page, '10:30', '');
  await captureScreen(page, 'metric-one-bound');

  await setWatchState(page, { supportsMetricAlerts: false });
  await captureState(page, 'Not supported on your watch', 'metric-unsupported');
});

test('metric alert after a change of activity', async ({ page }) => {
  const { plan } = await seedSamplePlan(page, { activity: 'cycle', metricAlert: PACE_ALERT });
  await navigateTo(page, 'MetricAlert', { planId: plan.id });
  await captureState(page, 'No range', 'metric-hidden');

  await page.getByRole('radio', { name: 'Power' }).tap();
  await fillMetricBounds(page, '250', '200');
  await getButton(page, 'Save').tap();
  await captureState(page, 'Low must be less than high.', 'metric-invalid');
});

test("the bench's watch", async ({ page }) => {
  const { plan, route } = await seedSamplePlan(page, { metricAlert: PACE_ALERT });
  await sendToWatch(page, plan);
  await enableManualGps(page);
  const face = await openWatchFace(page);
  const capturePanel = (name) =>
    page
      .getByRole('region', { name: 'Watch' })
      .screenshot({ path: `screenshots/bench/watch-${name}.png`, animations: 'disabled' });
  await capturePanel('plans');

  await getButton(face, plan.name).tap();
  await capturePanel('ready');

  await getButton(face, 'Start').tap();
  await moveAlongRoute(page, route, 0, 2560);
  await capturePanel('active');

  await getButton(face, 'Stop on watch').tap();
  await capturePanel('stop');
  await getButton(face, 'Keep going').tap();

  await moveAlongRoute(page, route, 2560, 3200);
  await capturePanel('card');

  await moveAlongRoute(page, route, 3200, 11_400);
  await capturePanel('long-card');

  await moveAlongRoute(page, route, 11_400, route.distanceM);
  await capturePanel('finished');
});
