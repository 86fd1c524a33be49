import { buildCue, buildStraightRoute } from '@/test/support/builders';

import { readNotificationTitles } from './support/alerts';
import { getButton, reloadApp, seedPlan } from './support/app';
import { expect, test } from './support/fixtures';
import { getCueCard, moveAlongRoute, startGuidance } from './support/guidance';

const route = buildStraightRoute(3000);
const bottle = buildCue(route, 300, { title: 'Bottle' });
const gel = buildCue(route, 301, { kind: 'nutrition', title: 'Gel' });
const hut = buildCue(route, 300, {
  kind: 'aid_station',
  title: 'Hut',
  action: { checklist: ['Fill flasks', 'Take poles'] },
});

async function runToCues(page, cues) {
  await startGuidance(page, await seedPlan(page, route, { cues }));
  await moveAlongRoute(page, route, 0, 300);
  await expect(getCueCard(page)).toContainText(cues[0].title);
}

async function setVisibilityState(page, visibilityState) {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

test('a card clears by itself', async ({ page }) => {
  await page.clock.install();
  await runToCues(page, [bottle]);
  await page.clock.fastForward(21_000);
  await expect(getCueCard(page)).toBeHidden();
});

test('a card that fires while the phone is locked is there on unlocking', async ({ page }) => {
  await page.clock.install();
  await startGuidance(page, await seedPlan(page, route, { cues: [bottle] }));
  await setVisibilityState(page, 'hidden');
  await moveAlongRoute(page, route, 0, 300);
  await page.clock.fastForward(60_000);
  await setVisibilityState(page, 'visible');
  await expect(getCueCard(page)).toContainText('Bottle');
});

test('an unfinished checklist stays until the athlete has left', async ({ page }) => {
  await page.clock.install();
  await runToCues(page, [hut]);
  await page.clock.fastForward(60_000);
  await page.getByRole('checkbox', { name: 'Fill flasks' }).tap();

  await moveAlongRoute(page, route, 300, 520);
  await expect(getCueCard(page)).toBeHidden();
});

test('cues that are due together queue', async ({ page }) => {
  await runToCues(page, [bottle, gel]);
  await expect(getCueCard(page)).toContainText('1 more waiting');
  await getButton(page, 'Got it').tap();
  await expect(getCueCard(page)).toContainText('Gel');
});

test('a card can be called back without another alert', async ({ page }) => {
  await runToCues(page, [bottle]);
  await getButton(page, 'Got it').tap();
  await getButton(page, 'Past cues').tap();
  await getButton(page, 'Bottle').tap();
  await expect(getCueCard(page)).toContainText('Bottle');
  expect(await readNotificationTitles(page)).toEqual(['Drink: Bottle']);
});

test('checklist ticks survive a reload', async ({ page }) => {
  await runToCues(page, [hut]);
  const checkbox = page.getByRole('checkbox', { name: 'Take poles' });
  await checkbox.tap();
  await expect(checkbox).toBeChecked();

  await reloadApp(page);
  await getButton(page, 'Return to guidance').tap();
  await expect(checkbox).toBeChecked();
});
