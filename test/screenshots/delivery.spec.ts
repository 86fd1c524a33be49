import { sortCues } from '@/src/plan/cue';
import {
  getButton,
  getText,
  getTextbox,
  navigateTo,
  seedPlan,
  seedSamplePlan,
} from '@/test/e2e/support/app';
import { fillFields } from '@/test/e2e/support/delivery';
import { test } from '@/test/e2e/support/fixtures';
import { emitFixAt, setPermissions, startGuidance } from '@/test/e2e/support/guidance';
import { buildCue, buildStraightRoute } from '@/test/support/builders';

import { captureScreen } from './capture';

const LONG_TITLE = 'Refuge de la Croix du Bonhomme, top door';

async function captureSection(page, locator, name) {
  await locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));
  await captureScreen(page, name);
}

async function openSampleCue(page, cueIndex, planOverrides) {
  const { plan } = await seedSamplePlan(page, planOverrides);
  await navigateTo(page, 'CueEditor', { planId: plan.id, cueId: plan.cues[cueIndex].id });
}

test('nutrition delivery', async ({ page }) => {
  await openSampleCue(page, 4);
  await captureScreen(page, 'delivery-collapsed');
  await getButton(page, 'Delivery').tap();
  await captureSection(page, getButton(page, 'Delivery'), 'delivery-nutrition');
  await captureSection(page, getText(page, /^Also tell me/), 'delivery-facts');
  await captureSection(page, getText(page, 'Preview'), 'delivery-preview');
});

test('aid station delivery', async ({ page }) => {
  await openSampleCue(page, 3, { startLocalTime: '2027-08-27T23:00', goalTimeS: null });
  await getButton(page, 'Delivery').tap();
  await fillFields(page, {
    radios: ['Clock time'],
    texts: { Title: LONG_TITLE, 'Planned stop': 'soon', 'Time of day': '1:15 am' },
  });
  await captureSection(page, getText(page, 'Checklist'), 'delivery-aid-station');
  await setPermissions(page, { promptAnswer: 'denied' });
  await getButton(page, 'Test alert').tap();
  await captureSection(page, getText(page, 'Preview'), 'delivery-denied');
});

test('cue card', async ({ page }) => {
  const { plan, route } = await seedSamplePlan(page);
  await startGuidance(page, plan);
  await emitFixAt(page, route, plan.cues[4].distanceFromStartM);
  await captureScreen(page, 'cue-card');
});

test('cue card with a checklist and long text', async ({ page }) => {
  const route = buildStraightRoute(5000);
  const cue = buildCue(route, 1000, {
    kind: 'aid_station',
    title: LONG_TITLE,
    note: 'Sam waits by the second tent with the blue bag. Eat before you sit down.',
    action: {
      services: ['water', 'food', 'crew'],
      checklist: ['Refill bottles', 'Change socks', 'Spare battery'],
      plannedStopS: 600,
    },
  });
  await startGuidance(page, await seedPlan(page, route, { cues: [cue] }));
  await emitFixAt(page, route, 1000);
  await fillFields(page, { checkboxes: ['Refill bottles'] });
  await captureScreen(page, 'cue-card-checklist');
});

test('fuel summary', async ({ page }) => {
  const { plan } = await seedSamplePlan(page);
  await navigateTo(page, 'Fuel', { planId: plan.id });
  await getButton(page, 'Targets').tap();
  await fillFields(page, { texts: { Carbs: '50', Fluid: '0,5 l' } });
  await captureScreen(page, 'fuel-targets');
  await getButton(page, 'Save').tap();
  await captureScreen(page, 'fuel');
});

test('fuel summary of an ultra', async ({ page }) => {
  const route = buildStraightRoute(170_000, { spacingM: 500 });
  const buildCues = (count, spacingM, overrides) =>
    Array.from({ length: count }, (_, index) => buildCue(route, (index + 1) * spacingM, overrides));
  const cutoff = { type: 'elapsed', elapsedS: 20 * 3600 };
  const cues = sortCues([
    ...buildCues(55, 3001, { kind: 'nutrition', action: { item: 'gel', sodiumMg: 300 } }),
    ...buildCues(38, 4303, { action: { item: 'sports drink', volumeMl: 500, carbohydrateG: 30 } }),
    ...buildCues(2, 60_000, {
      kind: 'aid_station',
      title: LONG_TITLE,
      action: { services: ['crew'], cutoff },
    }),
  ]);
  const fuelTargets = { carbohydrateG: 75, fluidMl: 600, sodiumMg: null, caffeineMg: null };
  const plan = await seedPlan(page, route, { cues, goalTimeS: 32.5 * 3600, fuelTargets });
  await navigateTo(page, 'Fuel', { planId: plan.id });
  await captureScreen(page, 'fuel-ultra');
  await captureSection(page, getText(page, 'What to carry'), 'fuel-carry');
});

for (const [name, planOverrides] of [
  ['fuel-no-goal', { goalTimeS: null }],
  ['fuel-empty', { cues: [] }],
]) {
  test(name, async ({ page }) => {
    const { plan } = await seedSamplePlan(page, planOverrides);
    await navigateTo(page, 'Fuel', { planId: plan.id });
    await captureScreen(page, name);
  });
}

test('presets', async ({ page }) => {
  await navigateTo(page, 'Presets');
  await captureScreen(page, 'presets-empty');
  await getButton(page, 'Copy Drop bag').tap();
  await getTextbox(page, 'Title').fill(LONG_TITLE);
  await captureScreen(page, 'preset-sheet');
  await getButton(page, 'Save').tap();
  await captureScreen(page, 'presets');
});
