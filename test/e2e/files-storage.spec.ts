import { buildCue, buildStraightRoute } from '@/test/support/builders';

import {
  getButton,
  getText,
  getTextbox,
  openSeededPlan,
  reloadApp,
  seedPlan,
  setDiskFull,
} from './support/app';
import { readFileNames } from './support/files';
import { expect, test } from './support/fixtures';
import { getProfilePins, readCueDistancesM, saveCue, tapProfileAt } from './support/placing';

const route = buildStraightRoute(10_000);
const cues = [buildCue(route, 4000)];

async function deleteStoredFile(page, fileName) {
  await page.evaluate(
    (name) => window.cueline.standIns.storage.fileStore.deleteFile(name),
    fileName,
  );
}

test('a failed save is reported and keeps the draft for a retry', async ({ page }) => {
  await openSeededPlan(page, route);
  await tapProfileAt(page, 4000);
  await getTextbox(page, 'Title').fill('Gel');
  await setDiskFull(page, true);
  await getButton(page, 'Save').tap();
  await expect(page.getByRole('alert')).toContainText("Couldn't save");

  await setDiskFull(page, false);
  await saveCue(page);
  expect(await readCueDistancesM(page)).toEqual([4000]);
  await expect(page.getByRole('alert')).toBeHidden();
});

for (const [json, expectedTitle] of [
  ['{"version":1,"da', 'Damaged plan'],
  ['{"version":2,"data":{}}', 'Plan from a newer version'],
]) {
  test(`"${expectedTitle}" is listed and kept, and the other plan opens`, async ({ page }) => {
    await seedPlan(page, route, { cues });
    await seedPlan(page, route, { id: 'plan-2' });
    await page.evaluate((value) => localStorage.setItem('cueline:plan:plan-2', value), json);
    await reloadApp(page);

    await expect(getText(page, expectedTitle)).toBeVisible();
    await getButton(page, 'Test Race').tap();
    await expect(getProfilePins(page)).toHaveCount(1);
    expect(await readFileNames(page)).toContain('plan-2.route-1.gpx');
  });
}

test('a plan opens after its points file is lost', async ({ page }) => {
  await seedPlan(page, route, { cues });
  await deleteStoredFile(page, 'plan-1.route-1.points');
  await getButton(page, 'Test Race').tap();

  await expect(getProfilePins(page)).toHaveCount(1);
});

test('a plan with no route files shows an error', async ({ page }) => {
  await seedPlan(page, route);
  await deleteStoredFile(page, 'plan-1.route-1.points');
  await deleteStoredFile(page, 'plan-1.route-1.gpx');
  await getButton(page, 'Test Race').tap();

  await expect(getText(page, "Couldn't open this plan")).toBeVisible();
});

test('a failed start-up succeeds on Retry', async ({ page }) => {
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    window.isStorageLocked = true;
    Storage.prototype.getItem = function (key) {
      if (window.isStorageLocked && key.startsWith('cueline:')) throw new Error('EIO');
      return getItem.call(this, key);
    };
  });
  await page.reload();
  await expect(getText(page, "Cueline couldn't start")).toBeVisible();

  await page.evaluate(() => (window.isStorageLocked = false));
  await getButton(page, 'Retry').tap();
  await expect(getText(page, 'No plans yet')).toBeVisible();
});
