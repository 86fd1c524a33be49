import { readFile } from 'node:fs/promises';

import {
  buildDetailedPlan,
  buildPlanWithText,
  MARKUP_TEXT,
  omitIdentity,
} from '@/test/support/detailedPlan';

import {
  getButton,
  getText,
  openSeededPlan,
  readStoredPlans,
  selectPlanMenuItem,
} from './support/app';
import { openWithApp, readExports, saveImport } from './support/files';
import { expect, test } from './support/fixtures';

async function openExport(page, { plan, route } = buildDetailedPlan()) {
  await openSeededPlan(page, route, plan);
  await selectPlanMenuItem(page, 'Export');
}

async function downloadGpx(page) {
  const downloadPromise = page.waitForEvent('download');
  await getButton(page, 'Share GPX').tap();
  const download = await downloadPromise;
  return {
    fileName: download.suggestedFilename(),
    gpx: await readFile(await download.path(), 'utf8'),
  };
}

test('the GPX is named after the plan', async ({ page }) => {
  await openExport(page);

  expect((await downloadGpx(page)).fileName).toBe('Lakeside 10K.gpx');
});

test('importing the GPX restores the whole plan beside the original', async ({ page }) => {
  await openExport(page);
  await openWithApp(page, (await downloadGpx(page)).gpx);
  await expect(getText(page, 'Cueline plan found')).toBeVisible();
  await saveImport(page);

  const [first, second] = await readStoredPlans(page);
  expect(omitIdentity(first)).toEqual(omitIdentity(second));
  expect(first.cues[0].id).not.toBe(second.cues[0].id);
});

for (const [notice, original, replacement] of [
  ['The plan in this file is damaged', 'aid_station', 'picnic'],
  ['This plan is from a newer Cueline', 'version&quot;:1', 'version&quot;:2'],
]) {
  test(`"${notice}" still imports the route and waypoints`, async ({ page }) => {
    await openExport(page);
    await openWithApp(page, (await downloadGpx(page)).gpx.replace(original, replacement));
    await expect(getText(page, notice)).toBeVisible();
    await saveImport(page);

    const imported = (await readStoredPlans(page)).find(({ id }) => id !== 'plan-1');
    expect(imported.cues.map(({ kind }) => kind)).toEqual([
      'nutrition',
      'aid_station',
      'nutrition',
    ]);
  });
}

test('markup in a title stays text in the printed cue sheet', async ({ page, context }) => {
  await openExport(page, buildPlanWithText(MARKUP_TEXT));
  await getButton(page, 'Share PDF').tap();
  await expect.poll(() => readExports(page)).toMatchObject([{ fileName: 'b &.pdf' }]);

  const [{ content }] = await readExports(page);
  const sheet = await context.newPage();
  await sheet.setContent(content);
  await expect(sheet.getByRole('heading', { level: 1 })).toHaveText(MARKUP_TEXT);
  await expect(sheet.locator('b')).toHaveCount(0);
});

test('"Copy as Markdown" puts the cue sheet on the clipboard', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openExport(page);
  await getButton(page, 'Copy as Markdown').tap();

  await expect(getText(page, 'Cue sheet copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /^# Lakeside 10K\n[^]*\| Gel 1 · Nutrition \|/,
  );
});

test('a failed export is reported', async ({ page }) => {
  await openExport(page);
  await page.evaluate(() => {
    window.cueline.standIns.documents.exporter.shareGpx = () => Promise.reject(new Error('ENOSPC'));
  });
  await getButton(page, 'Share GPX').tap();

  await expect(page.getByText("Couldn't export")).toBeVisible();
});
