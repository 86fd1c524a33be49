import { buildStraightRoute } from '@/test/support/builders';

import {
  getButton,
  getText,
  getTextbox,
  openSeededPlan,
  readStoredPlans,
  selectPlanMenuItem,
  setDiskFull,
  updateSettings,
} from './support/app';
import { getRadio } from './support/delivery';
import { expect, test } from './support/fixtures';
import { fillMetricBounds, setWatchState } from './support/watch';

const route = buildStraightRoute(5000);
const POWER_ALERT = { id: 'alert-1', metric: 'power', low: 200, high: 250 };
const CYCLING_PLAN = { activity: 'cycle', metricAlert: POWER_ALERT };

async function openMetricAlert(page, planOverrides) {
  await openSeededPlan(page, route, planOverrides);
  await selectPlanMenuItem(page, 'Metric alert');
}

test('takes a pace per mile and stores it in seconds per kilometer', async ({ page }) => {
  await updateSettings(page, { units: 'imperial' });
  await openMetricAlert(page);
  await getRadio(page, 'Pace').tap();
  await fillMetricBounds(page, '8', "8'30");
  await expect(getText(page, '8:00–8:30')).toBeVisible();

  await getButton(page, 'Save').tap();

  await expect(getText(page, 'Metric alert saved')).toBeVisible();
  expect(await readStoredPlans(page)).toMatchObject([
    { metricAlert: { low: expect.closeTo(298.26), high: expect.closeTo(316.9) } },
  ]);
});

test('correcting the low bound clears the error at the high one', async ({ page }) => {
  await openMetricAlert(page);
  await fillMetricBounds(page, '170', '150');
  await getButton(page, 'Save').tap();
  await expect(getText(page, 'Low must be less than high.')).toBeVisible();

  await getTextbox(page, 'Low').fill('130');

  await expect(getText(page, 'Low must be less than high.')).toBeHidden();
});

test('switching metrics keeps what was typed', async ({ page }) => {
  await openMetricAlert(page);
  await fillMetricBounds(page, '130', '150');
  await getRadio(page, 'Cadence').tap();
  await expect(getTextbox(page, 'Low')).toHaveValue('');

  await getRadio(page, 'Heart rate').tap();

  await expect(getTextbox(page, 'Low')).toHaveValue('130');
});

test('Clear removes the alert', async ({ page }) => {
  await openMetricAlert(page, CYCLING_PLAN);
  await getButton(page, 'Clear').tap();

  await expect(getText(page, 'Metric alert cleared')).toBeVisible();
  await expect(getButton(page, 'Plan menu')).toBeVisible();
  expect(await readStoredPlans(page)).toMatchObject([{ metricAlert: null }]);
});

test('saving without a change creates no revision', async ({ page }) => {
  await openMetricAlert(page, CYCLING_PLAN);
  await getButton(page, 'Save').tap();

  await expect(getButton(page, 'Plan menu')).toBeVisible();
  expect(await readStoredPlans(page)).toMatchObject([{ revision: 1 }]);
});

test('leaving with changes asks first', async ({ page }) => {
  await openMetricAlert(page);
  await fillMetricBounds(page, '130', '');
  await getButton(page, 'Back').tap();

  await expect(getText(page, 'Discard changes?')).toBeVisible();
});

test('a failed save keeps the form', async ({ page }) => {
  await openMetricAlert(page);
  await fillMetricBounds(page, '130', '150');
  await setDiskFull(page, true);
  await getButton(page, 'Save').tap();

  await expect(page.getByText("Couldn't save")).toBeVisible();
  await expect(getTextbox(page, 'High')).toHaveValue('150');
});

test('an alert is hidden but kept while the activity does not fit it', async ({ page }) => {
  await openMetricAlert(page, { activity: 'hike', metricAlert: POWER_ALERT });
  await expect(getText(page, 'Your saved alert is switched off')).toBeVisible();
  await expect(getRadio(page, 'Power')).toBeHidden();
  await getButton(page, 'Back').tap();

  await selectPlanMenuItem(page, 'Activity');
  await getRadio(page, 'Cycling').tap();
  await selectPlanMenuItem(page, 'Metric alert');

  await expect(getText(page, '200–250')).toBeVisible();
});

test('says so when the watch reports no support', async ({ page }) => {
  await setWatchState(page, { supportsMetricAlerts: false });
  await openMetricAlert(page);

  await expect(getText(page, 'Not supported on your watch')).toBeVisible();
  await expect(getButton(page, 'Save')).toBeHidden();
});
