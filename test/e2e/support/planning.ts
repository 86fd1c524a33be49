import { buildCue } from '@/test/support/builders';
import { buildProfileRoute } from '@/test/support/profiles';

import { openSeededPlan, openTab, readStoredPlans, selectPlanMenuItem } from './app';
import { expect } from './fixtures';

/** 21 km, with a 400 m climb from 2 to 6 km and a 240 m climb from 12 to 16 km. */
export const HILLY_ROUTE = buildProfileRoute([
  [0, 500],
  [2000, 500],
  [6000, 900],
  [10_500, 560],
  [12_000, 560],
  [16_000, 800],
  [19_000, 500],
  [21_000, 500],
]);

export async function openPlanTool(page, menuItemName, route, overrides = {}) {
  await openSeededPlan(page, route, overrides);
  await selectPlanMenuItem(page, menuItemName);
}

export async function openTimeline(page, route, overrides = {}) {
  await openSeededPlan(page, route, overrides);
  await openTab(page, 'Cues');
}

export async function setStartTime(page, date, time) {
  await page.getByRole('switch', { name: 'Start date and time' }).tap();
  await page.getByLabel('Start date', { exact: true }).fill(date);
  await page.getByLabel('Start time', { exact: true }).fill(time);
}

/** Builds `count` cues within the first 1.5 km, to fill a plan towards its limit. */
export function buildFillerCues(route, count) {
  return Array.from({ length: count }, (_, index) => buildCue(route, index * 15));
}

/** Waits until the stored plan's cues equal `expected`, each written as "Gel 1 at 5000 m". */
export async function expectStoredCues(page, expected) {
  async function readCues() {
    const [{ cues }] = await readStoredPlans(page);
    return cues.map(
      ({ title, distanceFromStartM }) => `${title} at ${Math.round(distanceFromStartM)} m`,
    );
  }
  await expect.poll(readCues).toEqual(expected);
}
