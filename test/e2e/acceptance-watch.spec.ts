import { buildCue, buildStraightRoute } from '@/test/support/builders';

import {
  getButton,
  getText,
  getTextbox,
  openSeededPlan,
  readStoredPlans,
  selectPlanMenuItem,
} from './support/app';
import { expect, test } from './support/fixtures';
import { emitFixAt } from './support/guidance';
import {
  fillMetricBounds,
  openWatchFace,
  readWatchHaptics,
  sendToWatch,
  startOnWatch,
} from './support/watch';

const route = buildStraightRoute(5000);

test('6. Metric alert bounds', async ({ page }) => {
  await openSeededPlan(page, route, { activity: 'cycle' });
  await selectPlanMenuItem(page, 'Metric alert');
  await page.getByRole('radio', { name: 'Power' }).tap();

  await fillMetricBounds(page, '250', '200');
  await getButton(page, 'Save').tap();
  await expect(getText(page, 'Low must be less than high.')).toBeVisible();
  expect(await readStoredPlans(page)).toMatchObject([{ metricAlert: null }]);

  await fillMetricBounds(page, '200', '250');
  await getButton(page, 'Save').tap();
  await expect(getText(page, 'Metric alert saved')).toBeVisible();
  expect(await readStoredPlans(page)).toMatchObject([
    { metricAlert: { metric: 'power', low: 200, high: 250 } },
  ]);
});

test('7. Edit after sync', async ({ page }) => {
  await openSeededPlan(page, route);
  await selectPlanMenuItem(page, 'Send to watch');
  await expect(getText(page, 'On watch')).toBeVisible();
  await getButton(page, 'Done').tap();

  await selectPlanMenuItem(page, 'Rename');
  await getTextbox(page, 'Name').fill('Spring Classic');
  await getButton(page, 'Save').tap();

  await expect(getText(page, 'Watch copy outdated')).toBeVisible();
});

test('8. Cue fires on the watch', async ({ page }) => {
  const cues = [buildCue(route, 2000, { title: 'Bottle', radiusM: 50 })];
  const plan = await openSeededPlan(page, route, { cues });
  await sendToWatch(page, plan);
  await startOnWatch(page, plan);
  const face = await openWatchFace(page);
  const card = face.getByRole('article', { name: 'Cue card' });

  await emitFixAt(page, route, 1970);
  await expect(card).toContainText('Bottle');
  await getButton(face, 'Got it').tap();

  for (const distanceM of [1970, 1970, 1975, 1980]) await emitFixAt(page, route, distanceM);
  await expect(face).toContainText('1 of 1 cue');
  await expect(card).toBeHidden();
  expect(await readWatchHaptics(page)).toEqual(['standard']);
});
