import { getButton, getText, navigateTo } from './app';
import { expect } from './fixtures';
import { enableManualGps } from './guidance';

/** `changes` are fields of the watch simulator's state, such as `{ response: 'silent' }`. */
export async function setWatchState(page, changes) {
  await page.evaluate((state) => window.cueline.standIns.watch.state.setState(state), changes);
}

export function readWatchPayloads(page) {
  return page.evaluate(() =>
    window.cueline.standIns.watch.library.state.getState().plans.map(({ payload }) => payload),
  );
}

export function readWatchHaptics(page) {
  return page.evaluate(() => window.cueline.standIns.watch.tracker.state.getState().haptics);
}

/** Installs a stored plan on the watch, and returns to the screen that was open. */
export async function sendToWatch(page, plan) {
  await setWatchState(page, { roundTripMs: 0 });
  await navigateTo(page, 'SendToWatch', { planId: plan.id });
  await expect(getText(page, 'On watch')).toBeVisible();
  await getButton(page, 'Done').tap();
}

export async function fillMetricBounds(page, lowText, highText) {
  await page.getByRole('textbox', { name: /^Low/ }).fill(lowText);
  await page.getByRole('textbox', { name: /^High/ }).fill(highText);
}

/** Opens the bench, which covers the app in a phone-sized window, and locates the watch's screen. */
export async function openWatchFace(page) {
  await getButton(page, 'Bench').tap();
  return page.getByRole('group', { name: 'Watch screen' });
}

async function closeWatchFace(page) {
  await getButton(page, 'Back to the app').tap();
}

/** Starts an installed plan on the watch with manual GPS, and waits until the phone knows. */
export async function startOnWatch(page, plan) {
  await enableManualGps(page);
  const face = await openWatchFace(page);
  await getButton(face, plan.name).tap();
  await getButton(face, 'Start').tap();
  await closeWatchFace(page);
  await page.waitForFunction(
    () => window.cueline.runtime.watchSync.state.getState().connection.report.session,
  );
}
