import { fitCamera, getPlanePoint, toScreenPoint } from '@/src/route/display/camera';
import { getFullRange, getRangeFraction } from '@/src/route/range';
import { sizes } from '@/src/theme';

import { getButton, getTextbox, readStoredPlans } from './app';
import { expect } from './fixtures';
import { performTouch } from './touch';

export const getProfile = (page) => page.getByRole('slider', { name: 'Elevation profile' });
export const getMap = (page) => page.getByRole('group', { name: 'Route map' });
export const getMapCursor = (page) => page.getByRole('img', { name: 'Chosen position' });
export const getDistanceField = (page) => getTextbox(page, 'Distance from start');
export const getProfilePins = (page) =>
  page.getByRole('group', { name: 'Cues along the profile' }).getByRole('button');

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

export async function readProfileRange(page) {
  return getProfile(page).evaluate((slider) => ({
    fromM: Number(slider.ariaValueMin),
    toM: Number(slider.ariaValueMax),
  }));
}

export async function locateOnProfile(page, distanceM) {
  const { x, y, width, height } = await getProfile(page).boundingBox();
  const fraction = getRangeFraction(await readProfileRange(page), distanceM);
  return { x: x + fraction * width, y: y + 0.6 * height };
}

/** The screen position of `distanceM` on a map that frames `range`. */
export async function locateOnMap(page, route, distanceM, range = getFullRange(route)) {
  const box = await getMap(page).boundingBox();
  const camera = fitCamera(route, range, box, sizes.touchTarget);
  const { x, y } = toScreenPoint(camera, box, getPlanePoint(route, distanceM));
  return { x: box.x + x, y: box.y + y };
}

export async function tapProfileAt(page, distanceM) {
  const { x, y } = await locateOnProfile(page, distanceM);
  await page.touchscreen.tap(x, y);
}

export async function tapMapAt(page, route, distanceM) {
  const { x, y } = await locateOnMap(page, route, distanceM);
  await page.touchscreen.tap(x, y);
}

/** Saves the open cue editor, after setting whichever of `kind` and `title` are given. */
export async function saveCue(page, { kind, title } = {}) {
  if (kind) await page.getByRole('radio', { name: kind, exact: true }).tap();
  if (title) await getTextbox(page, 'Title').fill(title);
  await getButton(page, /^Save( \d+ cues)?$/).tap();
  await expect(getDistanceField(page)).toBeHidden();
}

/** The first plan's cue distances, rounded to meters. */
export async function readCueDistancesM(page) {
  const [plan] = await readStoredPlans(page);
  return plan.cues.map((cue) => Math.round(cue.distanceFromStartM));
}

export async function dragOnProfile(page, fromM, toM) {
  await performTouch(page, [
    { from: await locateOnProfile(page, fromM), to: await locateOnProfile(page, toM) },
  ]);
}

/** Moves two fingers, which start at `fromXs` and end at `toXs`, relative to `center`. */
export async function moveTwoFingers(page, { x, y }, fromXs, toXs) {
  await performTouch(
    page,
    fromXs.map((fromX, index) => ({ from: { x: x + fromX, y }, to: { x: x + toXs[index], y } })),
  );
}

export const pinchOpen = (page, center) => moveTwoFingers(page, center, [-20, 20], [-110, 110]);

export async function waitForMapToSettle(page) {
  // This waits until the element has stopped moving.
  await getMapCursor(page).scrollIntoViewIfNeeded();
}
