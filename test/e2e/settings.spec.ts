import { version } from '@/package.json';
import { buildCue, buildStraightRoute } from '@/test/support/builders';

import { readNotifications, readPresentedNotificationIds } from './support/alerts';
import {
  getButton,
  getText,
  getTextbox,
  navigateTo,
  openSeededPlan,
  openTab,
  readRecordKeys,
  reloadApp,
  seedPlan,
  updateSettings,
} from './support/app';
import { readExports, readFileNames } from './support/files';
import { expect, test } from './support/fixtures';
import { emitFixAt, readDeviceUsage, startGuidance, stopGuidance } from './support/guidance';
import { tapProfileAt } from './support/placing';
import { readWatchPayloads, sendToWatch } from './support/watch';

const route = buildStraightRoute(10_000);

test('imperial units apply to the figures after a restart', async ({ page }) => {
  await seedPlan(page, route);
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: 'Imperial' }).tap();
  await expect(getText(page, '164 ft')).toBeVisible();
  await reloadApp(page);

  await expect(getText(page, '6.2 mi')).toBeVisible();
});

test('a new cue takes the default radius', async ({ page }) => {
  await openTab(page, 'Settings');
  await getButton(page, 'Increase default radius').tap();
  await openSeededPlan(page, route);
  await tapProfileAt(page, 4000);

  await expect(getTextbox(page, 'Trigger radius')).toHaveValue('60');
});

test('explains notification mirroring', async ({ page }) => {
  await openTab(page, 'Settings');

  await expect(getText(page, /by mirroring your phone's notifications/)).toBeVisible();
});

test('the test alert posts one notification', async ({ page }) => {
  await openTab(page, 'Settings');
  await getButton(page, 'Test alert').tap();

  await expect.poll(() => readNotifications(page)).toHaveLength(1);
});

test('the privacy page names the map as the only network user', async ({ page }) => {
  await openTab(page, 'Settings');
  await getButton(page, 'Privacy').tap();

  await expect(
    page.getByText("Google's map is the one thing in Cueline that uses the network"),
  ).toBeVisible();
});

test('shows the package version', async ({ page }) => {
  await openTab(page, 'Settings');

  await expect(getText(page, `Cueline ${version}`)).toBeVisible();
});

test.describe('Delete all data', () => {
  async function deleteAllData(page) {
    await page.evaluate(() =>
      window.cueline.navigationRef.navigate('Home', { screen: 'Settings' }, { pop: true }),
    );
    await getButton(page, 'Delete all data').tap();
    await getButton(page, 'Delete everything').tap();
    await expect(getText(page, 'All data deleted.')).toBeVisible();
  }

  test.beforeEach(async ({ page }) => {
    const plan = await seedPlan(page, route, { cues: [buildCue(route, 4000)] });
    await updateSettings(page, { units: 'imperial' });
    await sendToWatch(page, plan);

    await navigateTo(page, 'Export', { planId: plan.id });
    await getButton(page, /GPX/).tap();
    await expect.poll(() => readExports(page)).toHaveLength(1);

    await startGuidance(page, plan);
    await emitFixAt(page, route, 1000);
    await stopGuidance(page);
    await startGuidance(page, plan);
    await emitFixAt(page, route, 4000);
    expect(await readPresentedNotificationIds(page)).toHaveLength(1);

    await deleteAllData(page);
  });

  test('leaves no record, file, export or notification', async ({ page }) => {
    await expect.poll(() => readRecordKeys(page)).toEqual([]);
    expect(await readFileNames(page)).toEqual([]);
    expect(await readExports(page)).toEqual([]);
    expect(await readPresentedNotificationIds(page)).toEqual([]);
  });

  test('stops guidance', async ({ page }) => {
    expect(await readDeviceUsage(page)).toEqual({ trackingMode: null, isScreenOn: false });
  });

  test('removes the copies on the watch', async ({ page }) => {
    await expect.poll(() => readWatchPayloads(page)).toEqual([]);
  });

  test('returns the open screens to their initial state', async ({ page }) => {
    await expect(page.getByRole('radio', { name: 'Metric' })).toBeChecked();
    await openTab(page, 'Plans');
    await expect(getText(page, 'No plans yet')).toBeVisible();
    await expect(getButton(page, 'Return to guidance')).toBeHidden();
  });
});
