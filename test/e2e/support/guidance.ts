import { buildScriptedFix, buildScriptedFixes } from '@/test/support/fixes';

import { getButton, navigateTo } from './app';
import { expect } from './fixtures';

/** `changes` are fields of the permission stand-in's state, such as `{ promptAnswer: 'denied' }`. */
export async function setPermissions(page, changes) {
  await page.evaluate((state) => window.cueline.standIns.access.state.setState(state), changes);
}

export async function setGpsState(page, changes) {
  await page.evaluate((state) => window.cueline.standIns.gps.state.setState(state), changes);
}

/** Stops the simulated athlete, so that the only fixes are those that the test emits. */
export async function enableManualGps(page) {
  await setGpsState(page, { isManual: true });
}

/** Taps Start on the readiness screen and waits for the guidance screen. */
export async function confirmReadiness(page) {
  await getButton(page, 'Start').tap();
  await expect(getButton(page, 'Stop')).toBeVisible();
}

/** Starts phone guidance for a stored plan, with manual GPS. */
export async function startGuidance(page, plan) {
  await enableManualGps(page);
  await navigateTo(page, 'Readiness', { planId: plan.id });
  await confirmReadiness(page);
}

/** Emits each batch of scripted fixes to the phone and the watch, and waits until it is processed. */
export async function emitBatches(page, batches) {
  await page.evaluate(async (scriptedBatches) => {
    const { clock, gps } = window.cueline.standIns;
    for (const batch of scriptedBatches) {
      const fixes = batch.map(({ delayMs, ...fix }) => {
        clock.advanceBy(delayMs);
        return { ...fix, timeMs: clock.getNowMs() };
      });
      await gps.emitFixes(fixes);
    }
  }, batches);
}

export async function emitFixAt(page, route, distanceM, options = {}) {
  await emitBatches(page, [[buildScriptedFix(route, distanceM, options)]]);
}

/** Moves along `route` one fix at a time. A cue's card clears 200 m after the cue. */
export async function moveAlongRoute(page, route, fromM, toM, options = {}) {
  const fixes = buildScriptedFixes(route, fromM, toM, options);
  await emitBatches(
    page,
    fixes.map((fix) => [fix]),
  );
}

export function getCueCard(page) {
  return page.getByRole('region', { name: 'Cue card' });
}

export function getHeading(page, name) {
  return page.getByRole('heading', { name, exact: true });
}

/** Stops the running session and waits for its summary. */
export async function stopGuidance(page) {
  await getButton(page, 'Stop').tap();
  await getButton(page, 'Stop guidance').tap();
  await expect(getHeading(page, 'Stopped')).toBeVisible();
}

export function readDeviceUsage(page) {
  return page.evaluate(() => {
    const { gps, access } = window.cueline.standIns;
    return {
      trackingMode: gps.phoneState.getState().trackingMode,
      isScreenOn: access.wakeLockState.getState().isHeld,
    };
  });
}
