import { createSamplePlan } from '@/src/plan/sample/samplePlan';
import { createSampleRoute } from '@/src/plan/sample/sampleRoute';
import { createIdSequence } from '@/test/fakes/sequentialIds';
import { buildPlan } from '@/test/support/builders';
import { buildRouteSource } from '@/test/support/gpx';

import { waitForApp } from './fixtures';

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getTextbox(scope, name) {
  return scope.getByRole('textbox', { name, exact: true });
}

/** Locates text on the focused screen. Screens lower in the stack stay in the DOM. */
export function getText(scope, text) {
  return scope
    .getByText(text, { exact: true })
    .filter({ visible: true })
    .locator('xpath=self::*[not(ancestor::*[@aria-hidden="true"])]');
}

export async function openTab(page, name) {
  await page.getByRole('tab', { name }).tap();
}

export async function selectPlanMenuItem(page, name) {
  await getButton(page, 'Plan menu').tap();
  await getButton(page.getByRole('dialog'), name).tap();
}

/** Equivalent to the app being killed and launched again. */
export async function reloadApp(page) {
  await page.reload();
  await waitForApp(page);
}

export async function navigateTo(page, screenName, params) {
  await page.evaluate(
    (route) => window.cueline.navigationRef.navigate(route.screenName, route.params),
    { screenName, params },
  );
}

/** Stores a plan without going through the import screen. */
export async function seedPlan(page, route, { waypoints = [], ...planOverrides } = {}) {
  const plan = buildPlan(route, planOverrides);
  await page.evaluate((seed) => window.cueline.runtime.planRepository.add(seed.plan, seed.source), {
    plan,
    source: buildRouteSource(route, waypoints),
  });
  return plan;
}

export async function openSeededPlan(page, route, overrides = {}) {
  const plan = await seedPlan(page, route, overrides);
  await navigateTo(page, 'PlanEditor', { planId: plan.id });
  return plan;
}

export function readStoredPlans(page) {
  return page.evaluate(async () => {
    const entries = await window.cueline.runtime.services.planStore.list();
    return entries.map((entry) => entry.plan);
  });
}

export async function updateSettings(page, changes) {
  await page.evaluate((settings) => window.cueline.runtime.settingsStore.update(settings), changes);
}

export async function setDiskFull(page, isDiskFull) {
  await page.evaluate((state) => window.cueline.standIns.storage.state.setState(state), {
    isDiskFull,
  });
}

export async function advanceClock(page, durationMs) {
  await page.evaluate((ms) => window.cueline.standIns.clock.advanceBy(ms), durationMs);
}

export async function seedSamplePlan(page, overrides = {}) {
  const route = createSampleRoute();
  const samplePlan = createSamplePlan(route, createIdSequence(), '2027-01-01T08:00:00.000Z');
  return { route, plan: await seedPlan(page, route, { ...samplePlan, ...overrides }) };
}

export function readRecordKeys(page) {
  return page.evaluate(() =>
    Object.keys(localStorage)
      .filter((key) => !key.startsWith('stand-in:'))
      .sort(),
  );
}
