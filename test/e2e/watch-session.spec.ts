import { buildCue, buildStraightRoute } from '@/test/support/builders';

import { readNotifications } from './support/alerts';
import { getButton, navigateTo, reloadApp, seedPlan } from './support/app';
import { expect, test } from './support/fixtures';
import { confirmReadiness, emitFixAt, moveAlongRoute } from './support/guidance';
import { openWatchFace, readWatchHaptics, sendToWatch, startOnWatch } from './support/watch';

const route = buildStraightRoute(3000);

async function stopOnWatch(face) {
  await getButton(face, 'Stop on watch').tap();
  await getButton(face, 'Stop').tap();
}

test.beforeEach(async ({ page }) => {
  const plan = await seedPlan(page, route, {
    metricAlert: { id: 'alert-1', metric: 'pace', low: 270, high: 300 },
    cues: [
      buildCue(route, 1000, { title: 'Bottle', facts: ['distance_to_go', 'elapsed_time'] }),
      buildCue(route, 2000, { kind: 'hazard', title: 'Cattle grid' }),
    ],
  });
  await sendToWatch(page, plan);
  await startOnWatch(page, plan);
});

test('Start shows the workout that the watch would open', async ({ page }) => {
  await openWatchFace(page);

  await expect(page.getByRole('note', { name: 'Workout' })).toContainText(
    /Outdoor Run.*Pace 4:30–5:00 min\/km/,
  );
});

test('shows the next cue, the distance to it and the count done', async ({ page }) => {
  await moveAlongRoute(page, route, 0, 400);

  await expect(await openWatchFace(page)).toContainText(/0 of 2 cues.*Drink.*600 m.*Bottle/);
});

test('fills in the facts about time on the card', async ({ page }) => {
  await moveAlongRoute(page, route, 0, 1000, { speedMps: 4 });

  await expect(await openWatchFace(page)).toContainText(/Bottle.*2\.0 km to go.*4 min elapsed/);
});

test('follows the copy that it received, not later edits on the phone', async ({ page }) => {
  await page.evaluate(() =>
    window.cueline.runtime.planRepository.update('plan-1', (plan) => ({ ...plan, cues: [] })),
  );
  await emitFixAt(page, route, 1000);

  expect(await readWatchHaptics(page)).toEqual(['standard']);
});

test('goes on after a relaunch without repeating a cue', async ({ page }) => {
  await moveAlongRoute(page, route, 0, 980);
  await reloadApp(page);
  await moveAlongRoute(page, route, 980, 2000);

  expect(await readWatchHaptics(page)).toEqual(['standard', 'reminder', 'urgent']);
});

test('shows Off course and the way back, with one haptic', async ({ page }) => {
  await moveAlongRoute(page, route, 0, 400);
  await moveAlongRoute(page, route, 400, 700, { eastM: 250 });

  await expect(await openWatchFace(page)).toContainText(/Off course.*250 m.*Course is west/);
  expect(await readWatchHaptics(page)).toEqual(['off course']);
});

test('finishes by itself at the end of the course', async ({ page }) => {
  await moveAlongRoute(page, route, 0, 3000);

  await expect(await openWatchFace(page)).toContainText(/Finished.*Cues 2 of 2/);
});

test('Stop lists the cues that were triggered', async ({ page }) => {
  await moveAlongRoute(page, route, 0, 1500);
  const face = await openWatchFace(page);

  await stopOnWatch(face);

  await expect(face).toContainText(/Stopped.*Cues 1 of 2.*Bottle.*Cattle grid.*Not reached/);
});

test('phone guidance beside the watch offers to follow silently', async ({ page }) => {
  await navigateTo(page, 'Readiness', { planId: 'plan-1' });
  await expect(page.getByText('Cues would come twice')).toBeVisible();
  await page.getByRole('switch', { name: 'Follow silently' }).tap();
  await confirmReadiness(page);

  await moveAlongRoute(page, route, 0, 1000);

  expect(await readWatchHaptics(page)).toEqual(['standard']);
  expect(await readNotifications(page)).toEqual([]);
});

test('the warning about double cues ends when the watch stops', async ({ page }) => {
  await navigateTo(page, 'Readiness', { planId: 'plan-1' });
  await expect(page.getByText('Cues would come twice')).toBeVisible();

  await stopOnWatch(await openWatchFace(page));

  await expect(page.getByText('Cues would come twice')).toBeHidden();
});
