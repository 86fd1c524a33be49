import { buildStraightRoute } from '@/test/support/builders';

import {
  advanceClock,
  getButton,
  getText,
  navigateTo,
  reloadApp,
  seedPlan,
  updateSettings,
} from './support/app';
import { expect, test } from './support/fixtures';
import { readWatchPayloads, sendToWatch, setWatchState } from './support/watch';

const route = buildStraightRoute(5000);

/** Opens Send to watch over the plans list, with the watch in `watchState`. */
async function startTransfer(page, watchState) {
  const plan = await seedPlan(page, route);
  await setWatchState(page, watchState);
  await navigateTo(page, 'SendToWatch', { planId: plan.id });
}

async function timeOutTransfer(page) {
  await startTransfer(page, { response: 'silent' });
  await expect(getText(page, 'Sending')).toBeVisible();
  await advanceClock(page, 60_000);
  await expect(getText(page, 'Failed')).toBeVisible();
}

test('shows each step of a transfer, and ends on the watch', async ({ page }) => {
  await page.clock.setFixedTime(Date.now());
  await startTransfer(page, { roundTripMs: 40_000 });
  await expect(getText(page, 'Transferring the plan')).toBeVisible();

  await advanceClock(page, 20_000);
  await expect(getText(page, 'Waiting for your watch to confirm')).toBeVisible();

  await advanceClock(page, 20_000);
  await expect(getText(page, 'On watch')).toBeVisible();
  expect(await readWatchPayloads(page)).toMatchObject([{ name: 'Test Race' }]);
});

test('the plans list keeps "On watch" over a relaunch', async ({ page }) => {
  await sendToWatch(page, await seedPlan(page, route));
  await reloadApp(page);

  await expect(getText(page, 'On watch')).toBeVisible();
});

test('a silent watch fails after 60 seconds, and Retry sends again', async ({ page }) => {
  await timeOutTransfer(page);
  await expect(page.getByText("didn't answer within 60 seconds")).toBeVisible();

  await getButton(page, 'Retry').tap();

  await expect(getText(page, 'Sending')).toBeVisible();
});

for (const [response, expectedCause] of [
  ['reject', "Your watch couldn't store the plan"],
  ['drop', "couldn't be handed to your watch"],
]) {
  test(`a "${response}" response fails with its cause, and Retry recovers`, async ({ page }) => {
    await startTransfer(page, { response });
    await expect(page.getByText(expectedCause)).toBeVisible();

    await setWatchState(page, { response: 'acknowledge' });
    await getButton(page, 'Retry').tap();

    await expect(getText(page, 'On watch')).toBeVisible();
  });
}

test('a late acknowledgement turns Failed into On watch', async ({ page }) => {
  await timeOutTransfer(page);
  await setWatchState(page, { response: 'acknowledge' });

  await expect(getText(page, 'On watch')).toBeVisible();
});

test('a late acknowledgement of an older revision leaves the copy outdated', async ({ page }) => {
  await timeOutTransfer(page);
  await page.evaluate(() =>
    window.cueline.runtime.planRepository.update('plan-1', (plan) => ({ ...plan, name: 'Edited' })),
  );
  await setWatchState(page, { response: 'acknowledge' });
  await expect(getText(page, 'Watch copy outdated')).toBeVisible();

  await getButton(page, 'Update watch copy').tap();

  await expect(getText(page, 'On watch')).toBeVisible();
  expect(await readWatchPayloads(page)).toMatchObject([{ name: 'Edited', revision: 2 }]);
});

test('a kill while sending still ends in Failed', async ({ page }) => {
  await startTransfer(page, { response: 'silent' });
  await expect(getText(page, 'Sending')).toBeVisible();
  await reloadApp(page);
  await advanceClock(page, 60_000);

  await expect(getText(page, 'Failed')).toBeVisible();
});

test('a kill while sending still ends on the watch once it answers', async ({ page }) => {
  await startTransfer(page, { response: 'silent' });
  await expect(getText(page, 'Sending')).toBeVisible();
  await reloadApp(page);
  await setWatchState(page, { response: 'acknowledge' });

  await expect(getText(page, 'On watch')).toBeVisible();
});

for (const status of ['unpaired', 'unsupported']) {
  test(`offers phone guidance when the link is ${status}`, async ({ page }) => {
    await startTransfer(page, { status });
    await expect(getText(page, 'No watch paired')).toBeVisible();

    await getButton(page, 'Start phone guidance').tap();

    await expect(getButton(page, 'Start')).toBeVisible();
  });
}

test('explains a missing watch app, and sends once it is installed', async ({ page }) => {
  await startTransfer(page, { status: 'app_not_installed' });
  await expect(getText(page, "Cueline isn't on your watch yet")).toBeVisible();

  await setWatchState(page, { status: 'ready' });

  await expect(getText(page, 'On watch')).toBeVisible();
});

test('a change of units outdates the copy until it is sent again', async ({ page }) => {
  const plan = await seedPlan(page, route);
  await sendToWatch(page, plan);
  await updateSettings(page, { units: 'imperial' });
  await expect(getText(page, 'Watch copy outdated')).toBeVisible();

  await sendToWatch(page, plan);

  expect(await readWatchPayloads(page)).toMatchObject([{ units: 'imperial' }]);
});

test('a change of watch shows on the plans list', async ({ page }) => {
  await sendToWatch(page, await seedPlan(page, route));
  await page.evaluate(() => window.cueline.standIns.watch.pairNewWatch());

  await expect(getText(page, 'Not on this watch')).toBeVisible();
});
