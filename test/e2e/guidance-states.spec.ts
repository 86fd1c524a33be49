import { buildCue, buildStraightRoute } from '@/test/support/builders';
import { buildLaps, buildOutAndBack } from '@/test/support/routeShapes';

import { readHapticPatterns, readNotificationTitles } from './support/alerts';
import { advanceClock, getButton, getText, getTextbox, seedPlan } from './support/app';
import { expect, test } from './support/fixtures';
import { emitFixAt, getHeading, moveAlongRoute, startGuidance } from './support/guidance';

const route = buildStraightRoute(5000);
const cues = [
  buildCue(route, 300, { title: 'Bottle' }),
  buildCue(route, 1840, { kind: 'nutrition', title: 'Gel 2' }),
  buildCue(route, 3600, {
    kind: 'aid_station',
    title: 'Hut',
    action: { cutoff: { type: 'elapsed', elapsedS: 3000 } },
  }),
];

async function startOnCourse(page, course = route, planCues = cues) {
  await startGuidance(page, await seedPlan(page, course, { cues: planCues }));
}

test('on course, the screen shows the next cue, the progress and what is ahead', async ({
  page,
}) => {
  await startOnCourse(page);
  await moveAlongRoute(page, route, 0, 1200);

  await expect(getText(page, 'On course · ±5 m')).toBeVisible();
  await expect(getHeading(page, 'Gel 2')).toBeVisible();
  await expect(getText(page, '640')).toBeVisible();
  await expect(getText(page, '1 of 3')).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '24');
  await expect(page.getByRole('group', { name: 'Up ahead' })).toContainText(
    /Hut.*2\.4 kmin 10 min/,
  );
  await expect(getText(page, /^4[45] min left$/)).toBeVisible();
});

test('waiting for GPS, before the first fix and after losing the signal', async ({ page }) => {
  await startOnCourse(page);
  await expect(getHeading(page, 'Waiting for GPS')).toBeVisible();
  await emitFixAt(page, route, 0);
  await expect(getHeading(page, 'Bottle')).toBeVisible();
  await advanceClock(page, 60_000);
  await expect(getHeading(page, 'Waiting for GPS')).toBeVisible();
});

test('weak GPS is shown, and fires nothing', async ({ page }) => {
  await startOnCourse(page);
  await emitFixAt(page, route, 300, { accuracyM: 51 });
  await expect(getHeading(page, 'Weak GPS')).toBeVisible();
  expect(await readNotificationTitles(page)).toEqual([]);
});

test('the finishing straight of a loop is not yet the start', async ({ page }) => {
  const loop = buildLaps(5000, 1);
  await startOnCourse(page, loop, [buildCue(loop, 4800)]);
  await emitFixAt(page, loop, 4800);
  await expect(getHeading(page, 'Not yet at the start')).toBeVisible();
  await expect(getText(page, 'Start is east')).toBeVisible();
  expect(await readNotificationTitles(page)).toEqual([]);
});

test('off course shows the way back, with one buzz', async ({ page }) => {
  await startOnCourse(page);
  await moveAlongRoute(page, route, 0, 100);
  for (const eastM of [70, 140, ...Array(10).fill(210)]) {
    await emitFixAt(page, route, 100, { eastM, delayMs: 20_000 });
  }
  await expect(getHeading(page, 'Off course')).toBeVisible();
  await expect(getText(page, '210')).toBeVisible();
  await expect(getText(page, 'Course is west')).toBeVisible();
  expect(await readHapticPatterns(page)).toEqual(['urgent']);
});

test('off course before joining shows at once, without a buzz', async ({ page }) => {
  await startOnCourse(page);
  await emitFixAt(page, route, 2000, { eastM: 900 });
  await expect(getHeading(page, 'Off course')).toBeVisible();
  expect(await readHapticPatterns(page)).toEqual([]);
});

test('joined mid-course with no start time, the times are left out', async ({ page }) => {
  await startOnCourse(page);
  await moveAlongRoute(page, route, 1000, 1200);
  await expect(getHeading(page, 'Gel 2')).toBeVisible();
  await expect(getText(page, /^(Elapsed|Cutoff at 3.6 km)$/)).toHaveCount(0);
});

test('Pause holds cues until Resume', async ({ page }) => {
  await startOnCourse(page);
  await moveAlongRoute(page, route, 0, 100);
  await getButton(page, 'Pause').tap();
  await expect(getHeading(page, 'Paused')).toBeVisible();
  await moveAlongRoute(page, route, 100, 280);
  expect(await readNotificationTitles(page)).toEqual([]);

  await getButton(page, 'Resume').tap();
  await expect(getButton(page, 'Pause')).toBeVisible();
  await moveAlongRoute(page, route, 280, 300);
  expect(await readNotificationTitles(page)).toEqual(['Drink: Bottle']);
});

test('"I am at" offers the other leg', async ({ page }) => {
  const course = buildOutAndBack(2000);
  await startOnCourse(page, course, []);
  await moveAlongRoute(page, course, 0, 400);
  await getButton(page, 'I am at…').tap();
  await getButton(page, '3.6 km, way back').tap();
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '90');
});

test('"I am at" takes a typed distance', async ({ page }) => {
  const course = buildLaps(1000, 4);
  await startOnCourse(page, course, []);
  await moveAlongRoute(page, course, 0, 400);
  await getButton(page, 'I am at…').tap();
  await getTextbox(page, 'Distance from the start').fill('2,4');
  await getButton(page, 'Set my place').tap();
  await expect(page.getByRole('dialog')).toBeHidden();
  await moveAlongRoute(page, course, 2400, 2600);
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '65');
});

test('the map replaces the profile', async ({ page }) => {
  await startOnCourse(page);
  await getButton(page, 'Map').tap();
  await expect(page.getByLabel(/^Route map/)).toBeVisible();
  await expect(page.getByLabel(/^Elevation profile/)).toBeHidden();
});

test('Stop asks first', async ({ page }) => {
  await startOnCourse(page);
  await getButton(page, 'Stop').tap();
  await getButton(page, 'Keep going').tap();
  await moveAlongRoute(page, route, 0, 300);
  expect(await readNotificationTitles(page)).toEqual(['Drink: Bottle']);
});
