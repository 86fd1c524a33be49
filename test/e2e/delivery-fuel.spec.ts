import { buildCue, buildStraightRoute } from '@/test/support/builders';

import {
  getButton,
  getText,
  getTextbox,
  openSeededPlan,
  selectPlanMenuItem,
  updateSettings,
} from './support/app';
import { getRadio } from './support/delivery';
import { expect, test } from './support/fixtures';

// At the goal time each hour covers 10 km.
const route = buildStraightRoute(20_000, { spacingM: 200 });
const CUES = [
  buildCue(route, 4000, { kind: 'nutrition', action: { item: 'gel', amount: 2 } }),
  buildCue(route, 12_000, {
    kind: 'aid_station',
    title: 'Hut',
    action: { services: ['drop_bag'], cutoff: { type: 'elapsed', elapsedS: 3600 } },
  }),
  buildCue(route, 15_000, { action: { item: 'cola', volumeMl: 500, carbohydrateG: 30 } }),
];

async function openFuelSummary(page, planOverrides = {}) {
  await openSeededPlan(page, route, { cues: CUES, goalTimeS: 7200, ...planOverrides });
  await selectPlanMenuItem(page, 'Fuel summary');
}

async function saveCarbohydrateTarget(page, text) {
  await getButton(page, 'Targets').tap();
  await getTextbox(page, 'Carbs').fill(text);
  await getButton(page, 'Save').tap();
}

const getBar = (page, name) => page.getByRole('img', { name, exact: true });
const getGroup = (page, hasText) => page.getByRole('group').filter({ hasText });

test("charts each hour against the athlete's target", async ({ page }) => {
  await openFuelSummary(page);
  await saveCarbohydrateTarget(page, '45');
  await expect(getBar(page, 'Hour 1: 50 g')).toBeVisible();
  await expect(getBar(page, 'Hour 2: 30 g, below your target')).toBeVisible();
  await expect(getText(page, 'Met in 1 of 2 hours')).toBeVisible();
});

test('names the limit of an invalid target', async ({ page }) => {
  await openFuelSummary(page);
  await saveCarbohydrateTarget(page, '900');
  await expect(page.getByRole('alert')).toHaveText('Use at most 300 g.');
});

test('totals and charts fluid in imperial units', async ({ page }) => {
  await updateSettings(page, { units: 'imperial' });
  await openFuelSummary(page);
  await getRadio(page, 'Fluid, 17 fl oz, 8 fl oz/h').tap();
  await expect(getBar(page, 'Hour 2: 17 fl oz')).toBeVisible();
});

test('shows the longest gaps', async ({ page }) => {
  await openFuelSummary(page);
  await expect(getGroup(page, 'Without fuel')).toContainText('1 h 6 min');
  await expect(getGroup(page, 'Without drink')).toContainText('0.0 km to 15.0 km');
});

test('lists what to carry from the start and from a drop bag', async ({ page }) => {
  await openFuelSummary(page);
  await expect(getGroup(page, '0.0 km to 12.0 km')).toContainText('2 gels');
  await expect(getGroup(page, '12.0 km to 20.0 km')).toContainText('500 ml of cola');
});

test('warns of a cutoff that the goal time misses', async ({ page }) => {
  await openFuelSummary(page);
  await expect(getText(page, 'Your goal time misses 1 cutoff')).toBeVisible();
  await expect(getGroup(page, 'too late')).toContainText('12 min');
});

test('offers to set a goal time when there is none', async ({ page }) => {
  await openFuelSummary(page, { goalTimeS: null });
  await expect(getRadio(page, 'Carbs, 80 g, in all')).toBeVisible();
  await getButton(page, 'Set a goal time').tap();
  await expect(page.getByRole('heading', { name: /^Goal/ }).first()).toBeVisible();
});

test('has an empty state for a plan without fuel', async ({ page }) => {
  await openFuelSummary(page, { cues: [] });
  await expect(getText(page, 'Nothing to add up yet')).toBeVisible();
});
