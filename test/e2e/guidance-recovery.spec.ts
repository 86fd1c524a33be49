import { buildCue, buildStraightRoute } from '@/test/support/builders';
import { buildScriptedFixes } from '@/test/support/fixes';
import { buildOutAndBack } from '@/test/support/routeShapes';

import { readNotificationTitles, setFailingAlertChannel } from './support/alerts';
import {
  getButton,
  getText,
  readRecordKeys,
  reloadApp,
  seedPlan,
  setDiskFull,
} from './support/app';
import { expect, test } from './support/fixtures';
import {
  emitBatches,
  getCueCard,
  getHeading,
  moveAlongRoute,
  setPermissions,
  startGuidance,
  stopGuidance,
} from './support/guidance';

const route = buildStraightRoute(3000);
const cues = [buildCue(route, 300, { title: 'Bottle' })];

async function startWithCue(page) {
  await startGuidance(page, await seedPlan(page, route, { cues }));
}

test('a reload mid-race continues on the same leg, repeating and losing no cue', async ({
  page,
}) => {
  const course = buildOutAndBack(1000);
  const plan = await seedPlan(page, course, {
    cues: [400, 1300, 1600].map((distanceM) => buildCue(course, distanceM)),
  });
  await startGuidance(page, plan);
  await moveAlongRoute(page, course, 0, 1280);

  await reloadApp(page);
  await getButton(page, 'Return to guidance').tap();
  await moveAlongRoute(page, course, 1280, 1900);

  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '95');
  expect(await readNotificationTitles(page)).toEqual([
    'Drink: Cue at 400',
    'Drink: Cue at 1300',
    'Drink: Cue at 1600',
  ]);
});

test('a late batch announces a cue as passed, without a card', async ({ page }) => {
  await startWithCue(page);
  await emitBatches(page, [buildScriptedFixes(route, 0, 800)]);
  expect(await readNotificationTitles(page)).toEqual(['Passed 500 m back: Bottle']);
  await expect(getHeading(page, 'Finish')).toBeVisible();
});

test('a full disk is reported, and cues still fire', async ({ page }) => {
  await startWithCue(page);
  await setDiskFull(page, true);
  await moveAlongRoute(page, route, 0, 600);
  await expect(getText(page, "Couldn't save your progress")).toBeVisible();
  expect(await readNotificationTitles(page)).toEqual(['Drink: Bottle']);
});

test('a summary that could not be saved offers Retry', async ({ page }) => {
  await startWithCue(page);
  await setDiskFull(page, true);
  await stopGuidance(page);
  await setDiskFull(page, false);
  await getButton(page, 'Retry').tap();
  await expect(getText(page, 'Not saved to History')).toBeHidden();
  expect(await readRecordKeys(page)).toContainEqual(expect.stringContaining('history'));
});

test('a failed notification is reported, and the card still shows', async ({ page }) => {
  await startWithCue(page);
  await setFailingAlertChannel(page, 'notification');
  await moveAlongRoute(page, route, 0, 300);
  await getButton(getCueCard(page), 'Got it').tap();
  await expect(getText(page, /^The last notification could not be sent/)).toBeVisible();
});

test('losing the location permission mid-race is explained', async ({ page }) => {
  await startWithCue(page);
  await setPermissions(page, { foregroundLocation: 'denied' });
  await expect(page.getByRole('alert')).toContainText('Location is off for Cueline');
});

test('an edit of the plan is followed and explained', async ({ page }) => {
  await startWithCue(page);
  await page.evaluate(
    (editedCues) =>
      window.cueline.runtime.planRepository.update('plan-1', (plan) => ({
        ...plan,
        cues: editedCues,
      })),
    [buildCue(route, 900, { title: 'Cola' })],
  );
  await moveAlongRoute(page, route, 0, 100);
  await expect(getText(page, 'The plan has changed')).toBeVisible();
  await expect(getHeading(page, 'Cola')).toBeVisible();
});

test('deleting the plan ends guidance and says why', async ({ page }) => {
  await startWithCue(page);
  await page.evaluate(() => window.cueline.runtime.planRepository.delete('plan-1'));
  await expect(getText(page, 'Guidance stopped because its plan was deleted.')).toBeVisible();
});
