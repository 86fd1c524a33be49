import { buildStraightRoute } from '@/test/support/builders';

import {
  readHapticPatterns,
  readNotifications,
  readSpokenTexts,
  setFailingAlertChannel,
} from './support/alerts';
import { advanceClock, getButton, getText } from './support/app';
import { expandDelivery, getSwitch, openNewCue } from './support/delivery';
import { expect, test } from './support/fixtures';
import { setPermissions } from './support/guidance';

const NOTIFICATION = { title: 'Hazard: Scree', body: 'Take care.', pattern: 'urgent' };

test.beforeEach(async ({ page }) => {
  await openNewCue(page, buildStraightRoute(5000), 1000);
  await expandDelivery(page, 'Hazard', 'Scree');
});

test('delivers the draft on every channel', async ({ page }) => {
  await getSwitch(page, 'Speak it').tap();
  await getButton(page, 'Test alert').tap();

  await expect.poll(() => readNotifications(page)).toMatchObject([NOTIFICATION]);
  expect(await readHapticPatterns(page)).toEqual(['urgent']);
  expect(await readSpokenTexts(page)).toEqual(['Hazard: Scree. Take care.']);
});

test('can wait 10 seconds for the phone to be locked', async ({ page }) => {
  await page.clock.setFixedTime(Date.now());
  await getButton(page, 'In 10 s').tap();
  await expect(getText(page, 'Lock your phone now')).toBeVisible();
  expect(await readNotifications(page)).toEqual([]);

  await advanceClock(page, 10_000);

  await expect.poll(() => readNotifications(page)).toMatchObject([NOTIFICATION]);
  await expect(getText(page, 'Lock your phone now')).toBeHidden();
});

test('offers Settings until notifications are allowed', async ({ page }) => {
  await setPermissions(page, { promptAnswer: 'denied' });
  await getButton(page, 'Test alert').tap();
  await expect(getButton(page, 'Open Settings')).toBeVisible();

  await setPermissions(page, { notifications: 'granted' });
  await expect(getButton(page, 'Open Settings')).toBeHidden();
});

test('reports a failed channel and still uses the others', async ({ page }) => {
  await setFailingAlertChannel(page, 'haptics');
  await getButton(page, 'Test alert').tap();

  await expect(page.getByRole('alert')).toContainText("Part of the test alert couldn't be sent");
  expect(await readNotifications(page)).toMatchObject([NOTIFICATION]);
});
