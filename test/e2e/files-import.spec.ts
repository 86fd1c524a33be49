import { getPositionAt } from '@/src/route/route';
import { buildStraightRoute } from '@/test/support/builders';
import { buildGpx } from '@/test/support/gpx';

import {
  getButton,
  getText,
  getTextbox,
  openTab,
  readStoredPlans,
  reloadApp,
  setDiskFull,
} from './support/app';
import { chooseFile, importGpx, openWithApp, readFileNames, saveImport } from './support/files';
import { expect, test } from './support/fixtures';

const ROUTE = buildStraightRoute(5000, {
  spacingM: 100,
  getElevationM: (distanceM) => distanceM / 10,
});
const GPX = buildGpx(ROUTE, { name: 'Ridge Race' });
const wrapPoints = (points) => `<gpx><trk><trkseg>${points}</trkseg></trk></gpx>`;

async function expectNothingStored(page) {
  expect(await readStoredPlans(page)).toEqual([]);
  expect(await readFileNames(page)).toEqual([]);
}

test('the preview shows the line, profile, distance and name', async ({ page }) => {
  await chooseFile(page, 'Import GPX', GPX);

  await expect(getTextbox(page, 'Name')).toHaveValue('Ridge Race');
  await expect(getText(page, '5.0 km')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Route map' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Elevation profile' })).toBeVisible();
});

test('the chosen name and activity survive a restart', async ({ page }) => {
  await chooseFile(page, 'Import GPX', GPX);
  await getTextbox(page, 'Name').fill(' Hill Climb ');
  await page.getByRole('radio', { name: 'Cycling' }).tap();
  await saveImport(page);
  await reloadApp(page);

  expect(await readStoredPlans(page)).toMatchObject([{ name: 'Hill Climb', activity: 'cycle' }]);
});

test('going back from the new plan leads to the list', async ({ page }) => {
  await importGpx(page, GPX);
  await getButton(page, 'Back').tap();

  await expect(getButton(page, 'Ridge Race')).toBeVisible();
});

test('a UTF-16 file without a name is named after its upper-case file name', async ({ page }) => {
  const content = Buffer.from(`\ufeff${buildGpx(ROUTE, { name: '' })}`, 'utf16le');
  await chooseFile(page, 'Import GPX', content, 'Крым 50.GPX');

  await expect(getTextbox(page, 'Name')).toHaveValue('Крым 50');
});

test('Save is disabled without a name', async ({ page }) => {
  await chooseFile(page, 'Import GPX', GPX);
  await getTextbox(page, 'Name').fill(' ');

  await expect(getButton(page, 'Save')).toBeDisabled();
});

test('the ticked waypoints become cues', async ({ page }) => {
  const waypoints = [1000, 3000].map((distanceM) => ({
    ...getPositionAt(ROUTE, distanceM),
    name: 'Water',
  }));
  await chooseFile(page, 'Import GPX', buildGpx(ROUTE, { waypoints }));
  await page.getByRole('checkbox', { name: 'Water, 1.0 km' }).tap();
  await saveImport(page);

  const [{ cues }] = await readStoredPlans(page);
  expect(cues).toMatchObject([{ kind: 'drink', distanceFromStartM: expect.closeTo(3000) }]);
});

test('the preview warns of a jump, a skipped point and missing elevation', async ({ page }) => {
  const points = '<trkpt lat="46" lon="7"/><trkpt/></trkseg><trkseg><trkpt lat="46.01" lon="7"/>';
  await chooseFile(page, 'Import GPX', wrapPoints(points));

  await expect(getText(page, 'The track has a gap')).toBeVisible();
  await expect(getText(page, '1 point left out')).toBeVisible();
  await expect(getText(page, 'No elevation in this file')).toBeVisible();
});

for (const [title, cause, createContent] of [
  ['Not a valid GPX file', 'something other than GPX', () => 'Race notes'],
  ['Not a valid GPX file', 'cut off or damaged', () => GPX.slice(0, GPX.lastIndexOf('<trkpt'))],
  ['No track points found', 'only waypoints', () => '<gpx><wpt lat="46" lon="7"/></gpx>'],
  ['File larger than 20 MB', 'Export it as a route', () => GPX.padEnd(20 * 1024 * 1024 + 1)],
  [
    'More than 50,000 points',
    'Simplify',
    () => wrapPoints('<trkpt lat="4" lon="7"/>'.repeat(50_001)),
  ],
]) {
  test(`"${title}" says "${cause}" and leaves nothing behind`, async ({ page }) => {
    await chooseFile(page, 'Import GPX', createContent());

    await expect(getText(page, title)).toBeVisible();
    await expect(page.getByText(cause)).toBeVisible();
    await expectNothingStored(page);
  });
}

test('another file can be chosen after an error', async ({ page }) => {
  await chooseFile(page, 'Import GPX', 'Race notes');
  await chooseFile(page, 'Choose another file', GPX);

  await expect(getTextbox(page, 'Name')).toHaveValue('Ridge Race');
});

test('progress is shown while the file is read', async ({ page }) => {
  await page.evaluate(() => {
    const file = Object.assign(new File([], 'slow.gpx'), {
      arrayBuffer: () => new Promise(() => {}),
    });
    window.cueline.standIns.documents.openWithApp(file);
  });

  await expect(page.getByRole('progressbar', { name: 'Reading the course…' })).toBeVisible();
});

test('a discarded import leaves nothing behind', async ({ page }) => {
  await chooseFile(page, 'Import GPX', GPX);
  await getTextbox(page, 'Name').fill('Typed name');
  await getButton(page, 'Back').tap();
  await getButton(page, 'Discard').tap();

  await expect(getText(page, 'No plans yet')).toBeVisible();
  await expectNothingStored(page);
});

test('a save that fails on a full disk is reported and can be repeated', async ({ page }) => {
  await chooseFile(page, 'Import GPX', GPX);
  await setDiskFull(page, true);
  await getButton(page, 'Save').tap();
  await expect(page.getByText("Couldn't save")).toBeVisible();
  await expectNothingStored(page);

  await setDiskFull(page, false);
  await saveImport(page);
  expect(await readStoredPlans(page)).toHaveLength(1);
});

test('a double tap on Save creates one plan', async ({ page }) => {
  await chooseFile(page, 'Import GPX', GPX);
  await getButton(page, 'Save').evaluate((button) => {
    button.click();
    button.click();
  });

  await expect(getButton(page, 'Plan menu')).toBeVisible();
  expect(await readStoredPlans(page)).toHaveLength(1);
});

test('"Open with" shows the import from another screen', async ({ page }) => {
  await openTab(page, 'Settings');
  await openWithApp(page, GPX);

  await expect(getTextbox(page, 'Name')).toHaveValue('Ridge Race');
  await expectNothingStored(page);
});

test('a second opened file replaces the preview of the first', async ({ page }) => {
  await openWithApp(page, GPX);
  await expect(getTextbox(page, 'Name')).toHaveValue('Ridge Race');
  await openWithApp(page, buildGpx(ROUTE, { name: 'Valley Race' }));

  await expect(getTextbox(page, 'Name')).toHaveValue('Valley Race');
});

test('the bench opens a file with the app', async ({ page }) => {
  await getButton(page, 'Bench').tap();
  await chooseFile(page, 'Open with Cueline', GPX);
  await getButton(page, 'Back to the app').tap();

  await expect(getTextbox(page, 'Name')).toHaveValue('Ridge Race');
});
