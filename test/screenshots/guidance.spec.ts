import { getButton, navigateTo, openTab, seedPlan, seedSamplePlan } from '@/test/e2e/support/app';
import { expect, test } from '@/test/e2e/support/fixtures';
import {
  emitBatches,
  emitFixAt,
  enableManualGps,
  getHeading,
  moveAlongRoute,
  setPermissions,
  startGuidance,
  stopGuidance,
} from '@/test/e2e/support/guidance';
import { buildCue } from '@/test/support/builders';
import { buildScriptedFixes } from '@/test/support/fixes';
import { buildLaps } from '@/test/support/routeShapes';

import { captureScreen } from './capture';

const TRAIL_PACE = { speedMps: 2.15, spacingM: 40 };

test('readiness', async ({ page }) => {
  const { plan, route } = await seedSamplePlan(page);
  await enableManualGps(page);
  await navigateTo(page, 'Readiness', { planId: plan.id });
  await captureScreen(page, 'readiness-first-time');

  await getButton(page, 'Allow').tap();
  await emitFixAt(page, route, 0);
  await captureScreen(page, 'readiness-ready');

  await setPermissions(page, { foregroundLocation: 'denied', notifications: 'denied' });
  await captureScreen(page, 'readiness-denied');
});

test('a race from the start to the history', async ({ page }) => {
  const { plan, route } = await seedSamplePlan(page);
  await openTab(page, 'History');
  await captureScreen(page, 'history-empty');

  await startGuidance(page, plan);
  await captureScreen(page, 'guidance-waiting');

  await emitFixAt(page, route, 0, { accuracyM: 90 });
  await captureScreen(page, 'guidance-weak-gps');

  await emitBatches(page, [buildScriptedFixes(route, 0, 5000, TRAIL_PACE)]);
  await moveAlongRoute(page, route, 5000, 10_900, TRAIL_PACE);
  await captureScreen(page, 'guidance-on-course');

  await getButton(page, 'Map').tap();
  await emitFixAt(page, route, 10_900);
  await captureScreen(page, 'guidance-map');

  await getButton(page, 'Past cues').tap();
  await captureScreen(page, 'guidance-past-cues');
  await getButton(page.getByRole('dialog'), 'Close').tap();

  await moveAlongRoute(page, route, 10_900, route.distanceM, TRAIL_PACE);
  await expect(getHeading(page, 'Finished')).toBeVisible();
  await captureScreen(page, 'guidance-finished');

  await getButton(page, 'Done').tap();
  await captureScreen(page, 'history');
});

test('the longest names', async ({ page }) => {
  const route = buildLaps(60_000, 3);
  const title = 'Refuge du Col de la Croix du Bonhomme 22';
  const checklist = ['Fill both flasks', 'Change into dry socks and take the poles'];
  const cutoff = { type: 'elapsed', elapsedS: 110_000 };
  const plan = await seedPlan(page, route, {
    name: 'Grande Traversée des Alpes du Nord par les Hauts Plateaux 27',
    cues: [400, 123_400, 150_000].map((distanceM) =>
      buildCue(route, distanceM, { kind: 'aid_station', title, action: { checklist, cutoff } }),
    ),
  });
  await startGuidance(page, plan);
  await emitFixAt(page, route, 59_880);
  await captureScreen(page, 'guidance-before-start');

  await moveAlongRoute(page, route, 59_880, 60_400);
  await captureScreen(page, 'guidance-card');

  await moveAlongRoute(page, route, 400, 700);
  await setPermissions(page, { backgroundLocation: 'denied' });
  await captureScreen(page, 'guidance-without-always');
  await setPermissions(page, { backgroundLocation: 'granted' });

  for (const eastM of [-100, -300, -600, ...Array(5).fill(-3000)]) {
    await emitFixAt(page, route, 700, { eastM, delayMs: 600_000 });
  }
  await getButton(page, 'Map').tap();
  await captureScreen(page, 'guidance-off-course');

  await getButton(page, 'Pause').tap();
  await getButton(page, 'Options').tap();
  await captureScreen(page, 'guidance-options');
  await getButton(page.getByRole('dialog'), 'Close').tap();

  await getButton(page, 'I am at…').tap();
  await captureScreen(page, 'guidance-relocate');
  await getButton(page.getByRole('dialog'), 'Close').tap();

  await stopGuidance(page);
  await getButton(page, 'Done').tap();
  await openTab(page, 'History');
  await captureScreen(page, 'history-long-name');
  await getButton(page, plan.name).tap();
  await captureScreen(page, 'history-entry');
});
