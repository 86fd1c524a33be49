import { generateCourse, generatePlan } from '@/dev/benchmarks/courses';
import {
  getButton,
  navigateTo,
  openSeededPlan,
  seedSamplePlan,
  updateSettings,
} from '@/test/e2e/support/app';
import { test } from '@/test/e2e/support/fixtures';
import { getDistanceField, getProfilePins, tapMapAt } from '@/test/e2e/support/placing';
import { buildCue } from '@/test/support/builders';
import { buildLaps } from '@/test/support/routeShapes';

import { captureScreen } from './capture';

const LONGEST_TITLE = 'Rifugio Vittorio Emanuele II water point';

test('plan map and cue editor', async ({ page }) => {
  const { plan } = await seedSamplePlan(page);
  await navigateTo(page, 'PlanEditor', { planId: plan.id });
  await captureScreen(page, 'plan-map');
  await getProfilePins(page).nth(4).tap();
  await captureScreen(page, 'cue-editor');
  await page.getByRole('radio', { name: 'Map' }).tap();
  await captureScreen(page, 'cue-editor-map');
});

test('a full plan on a long course', async ({ page }) => {
  const route = generateCourse(48_000);
  await openSeededPlan(page, route, {
    ...generatePlan(route, 100),
    startLocalTime: '2027-09-12T10:00',
  });
  await getButton(page, 'Zoom profile in').tap();
  await captureScreen(page, 'plan-map-zoomed');
  await getProfilePins(page).nth(1).tap();
  await captureScreen(page, 'cue-group');
  await getButton(page, 'Close').tap();
  await getButton(page, /^Add cue/).tap();
  await captureScreen(page, 'cue-editor-full');
});

test('laps across the date line, with an elevation gap, in miles', async ({ page }) => {
  const route = buildLaps(5000, 4, {
    origin: { lat: -16.8, lon: 180 },
    getElevationM: (distanceM) =>
      Math.abs(distanceM - 6000) < 1200 ? NaN : 3100 + 90 * Math.sin(distanceM / 800),
  });
  await updateSettings(page, { units: 'imperial' });
  await openSeededPlan(page, route, { cues: [buildCue(route, 1609, { title: LONGEST_TITLE })] });
  await captureScreen(page, 'plan-map-laps');
  await tapMapAt(page, route, 3219);
  await captureScreen(page, 'pass-choice');
  await getButton(page, 'Every pass').tap();
  await getDistanceField(page).fill('1');
  await captureScreen(page, 'cue-editor-passes');
});

test('a course without elevation', async ({ page }) => {
  const route = buildLaps(42_000, 1, { getElevationM: () => NaN });
  await openSeededPlan(page, route, { cues: [buildCue(route, 12_000)] });
  await captureScreen(page, 'plan-map-flat');
});
