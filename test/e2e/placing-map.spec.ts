import { buildCue, buildStraightRoute } from '@/test/support/builders';
import { buildLaps, buildOutAndBack } from '@/test/support/routeShapes';

import { getButton, getText, getTextbox, openSeededPlan } from './support/app';
import { expect, test } from './support/fixtures';
import {
  getCenter,
  getDistanceField,
  getMap,
  getMapCursor,
  locateOnMap,
  pinchOpen,
  readCueDistancesM,
  saveCue,
  tapMapAt,
} from './support/placing';
import { performTouch } from './support/touch';

const loop = buildLaps(21_000, 1);
const outAndBack = buildOutAndBack(10_500);
const getMapPins = (page) => getButton(getMap(page), / km$/);

test('a tap between two distant points lands on the line', async ({ page }) => {
  const route = buildStraightRoute(9000, { spacingM: 3000 });
  await openSeededPlan(page, route);
  await tapMapAt(page, route, 7040);
  await expect(getDistanceField(page)).toHaveValue('7.00 km');
});

test('a tap works on a course across the date line', async ({ page }) => {
  const route = buildLaps(21_000, 1, { origin: { lat: -16.8, lon: 180 } });
  await openSeededPlan(page, route);
  await tapMapAt(page, route, 16_000);
  await expect(getDistanceField(page)).toHaveValue('16.00 km');
});

test('a tap far from the line places nothing', async ({ page }) => {
  await openSeededPlan(page, loop);
  await getMap(page).tap();
  await tapMapAt(page, loop, 15_000);
  await saveCue(page, { title: 'Only cue' });
  expect(await readCueDistancesM(page)).toEqual([15_000]);
});

test('a tap on a pin edits its cue', async ({ page }) => {
  await openSeededPlan(page, loop, { cues: [buildCue(loop, 10_000, { title: 'Bottle' })] });
  await getMapPins(page).tap();
  await expect(getTextbox(page, 'Title')).toHaveValue('Bottle');
});

test('a tap on an out-and-back asks which way', async ({ page }) => {
  await openSeededPlan(page, outAndBack);
  await tapMapAt(page, outAndBack, 3000);
  await expect(getButton(page, '3.0 km, way out')).toContainText('Heading north');
  await getButton(page, '18.0 km, way back').tap();
  await saveCue(page, { title: 'Gel' });
  expect(await readCueDistancesM(page)).toEqual([18_000]);
});

test('every pass of a lap course gets a cue, as one step to undo', async ({ page }) => {
  const route = buildLaps(2000, 4);
  await openSeededPlan(page, route);
  await tapMapAt(page, route, 1500);
  await expect(getButton(page, '3.5 km, pass 2 of 4')).toBeVisible();
  await getButton(page, 'Every pass').tap();
  await saveCue(page, { title: 'Water' });
  expect(await readCueDistancesM(page)).toEqual([1500, 3500, 5500, 7500]);
  await getButton(page, 'Undo').tap();
  await expect.poll(() => readCueDistancesM(page)).toEqual([]);
});

test('every pass says beforehand how many cues fit', async ({ page }) => {
  const cues = Array.from({ length: 99 }, (_, index) => buildCue(outAndBack, 9000 + index));
  await openSeededPlan(page, outAndBack, { cues });
  await tapMapAt(page, outAndBack, 3000);
  await expect(getText(page, 'Only 1 more cue fits in this plan')).toBeVisible();
  await expect(getButton(page, 'Every pass')).toBeDisabled();
});

test('a pinch parts crowded pins, and showing the whole route groups them again', async ({
  page,
}) => {
  await openSeededPlan(page, loop, { cues: [buildCue(loop, 11_600), buildCue(loop, 12_200)] });
  await expect(getMapPins(page)).toHaveCount(1);
  await pinchOpen(page, await locateOnMap(page, loop, 11_600));
  await expect(getMapPins(page)).toHaveCount(2);
  await getButton(page, 'Show the whole route').tap();
  await expect(getMapPins(page)).toHaveCount(1);
});

test('the zoom button parts crowded pins near the cursor', async ({ page }) => {
  await openSeededPlan(page, loop, { cues: [buildCue(loop, 9700), buildCue(loop, 10_300)] });
  await expect(getMapPins(page)).toHaveCount(1);
  await getButton(page, 'Zoom map in').tap();
  await expect(getMapPins(page)).toHaveCount(2);
});

test('a drag that starts on a pin pans the map', async ({ page }) => {
  await openSeededPlan(page, loop, { cues: [buildCue(loop, 15_000)] });
  const before = await getCenter(getMapCursor(page));
  const from = await getCenter(getMapPins(page));
  await performTouch(page, [{ from, to: { x: from.x + 120, y: from.y } }]);
  await expect
    .poll(async () => (await getCenter(getMapCursor(page))).x)
    .toBeGreaterThan(before.x + 80);
});
