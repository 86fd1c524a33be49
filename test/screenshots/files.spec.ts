import { writeGpx } from '@/src/export/gpx/writeGpx';
import { createSampleRoute } from '@/src/plan/sample/sampleRoute';
import { createRoute, getPositionAt } from '@/src/route/route';
import { getButton, getText, navigateTo, seedSamplePlan } from '@/test/e2e/support/app';
import { chooseFile, openWithApp } from '@/test/e2e/support/files';
import { test } from '@/test/e2e/support/fixtures';
import { buildGpx } from '@/test/support/gpx';

import { captureScreen } from './capture';

const LONG_NAME = 'Grand Tour of the Northern Ridges and Valleys, Night Edition';
const ROUTE = createSampleRoute();

/** The sample route with a long detour around 8.9 km and a short one around 13.6 km. */
function createDivertedRoute() {
  const getBump = (index, centerM) => Math.exp(-(((ROUTE.cumDistM[index] - centerM) / 800) ** 2));
  const lat = ROUTE.lat.map((value, index) => value + 0.009 * getBump(index, 8900));
  const lon = ROUTE.lon.map((value, index) => value + 0.0018 * getBump(index, 13_600));
  return createRoute({ ...ROUTE, lat, lon });
}

test('import', async ({ page }) => {
  const waypoints = [
    [5200, 'Water point'],
    [11_400, 'Aid station at the hut'],
    [15_000, 'Danger: loose rock'],
  ].map(([distanceM, name]) => ({ ...getPositionAt(ROUTE, distanceM), name }));
  await openWithApp(
    page,
    buildGpx(ROUTE, { name: 'Two Peaks Half', waypoints }),
    'two-peaks-half.gpx',
  );
  await getButton(page, 'Save').waitFor();
  await captureScreen(page, 'import');
});

test('import with warnings', async ({ page }) => {
  const gpx = buildGpx(ROUTE, { name: LONG_NAME })
    .replace(/<ele>.*<\/ele>/g, '')
    .replace('<trkseg>', '<trkseg><trkpt/>');
  await openWithApp(page, gpx, `${LONG_NAME}.gpx`);
  await getButton(page, 'Save').waitFor();
  await captureScreen(page, 'import-warnings');
});

test('import of a Cueline export', async ({ page }) => {
  const { plan } = await seedSamplePlan(page);
  await openWithApp(page, writeGpx({ plan, route: ROUTE, units: 'metric' }));
  await getButton(page, 'Save').waitFor();
  await captureScreen(page, 'import-plan');
});

test('import error', async ({ page }) => {
  await openWithApp(page, '<html></html>');
  await getText(page, 'Not a valid GPX file').waitFor();
  await captureScreen(page, 'import-error');
});

for (const [name, overrides] of [
  ['export', {}],
  ['export-no-goal', { name: LONG_NAME, goalTimeS: null }],
]) {
  test(name, async ({ page }) => {
    const { plan } = await seedSamplePlan(page, overrides);
    await navigateTo(page, 'Export', { planId: plan.id });
    await getButton(page, 'Share PDF').waitFor();
    await captureScreen(page, name);
  });
}

test('replace route', async ({ page }) => {
  const { plan } = await seedSamplePlan(page);
  await navigateTo(page, 'ReplaceRoute', { planId: plan.id });
  await captureScreen(page, 'replace-route');

  await chooseFile(page, 'Choose new GPX', buildGpx(createDivertedRoute()), 'two-peaks-v2.gpx');
  await getButton(page, 'Use this route').waitFor();
  await captureScreen(page, 'replace-route-review');

  await page.getByText('Same spot, same distance.').scrollIntoViewIfNeeded();
  await captureScreen(page, 'replace-route-cues');
});
