import { buildCue, buildStraightRoute } from '@/test/support/builders';

import { getButton, getText, getTextbox, openSeededPlan, openTab } from './support/app';
import { expect, test } from './support/fixtures';
import { readCueDistancesM, saveCue } from './support/placing';
import { buildFillerCues, expectStoredCues, HILLY_ROUTE, openPlanTool } from './support/planning';

const ROUTE = buildStraightRoute(16_000);

async function addDefaultSeries(page) {
  await openPlanTool(page, 'Add a series', ROUTE);
  await getButton(page, 'Add 3 cues').tap();
  await openTab(page, 'Cues (3)');
}

test("a marathon's goal, gels and drinks take nine taps", async ({ page }) => {
  await openSeededPlan(page, buildStraightRoute(42_195, { spacingM: 50 }));

  await getButton(page, 'Add a series').tap();
  await getButton(page, 'Add 8 cues').tap();
  await getButton(page, 'Add a series').tap();
  await page.getByRole('radio', { name: 'Time' }).tap();
  await getButton(page, 'Set a goal time').tap();
  await getTextbox(page, 'Finish time').tap();
  await page.keyboard.type('3:30');
  await getButton(page, 'Save').tap();
  await expect(getText(page, 'Water every 20 min')).toBeVisible();
  await getButton(page, 'Add 10 cues').tap();
  await openTab(page, 'Cues (18)');

  await expect(getButton(page, 'Water 2, 8.0 km')).toContainText('0:40');
});

test('the preview lists the numbered cues between From and To', async ({ page }) => {
  await openPlanTool(page, 'Add a series', ROUTE);
  await getTextbox(page, 'Every').fill('2,5');
  await getTextbox(page, 'From').fill('4');
  await getTextbox(page, 'To').fill('9 km');

  await expect(getText(page, /^Gel \d$/)).toHaveText(['Gel 1', 'Gel 2', 'Gel 3']);
  await getButton(page, 'Add 3 cues').tap();
  await expectStoredCues(page, ['Gel 1 at 4000 m', 'Gel 2 at 6500 m', 'Gel 3 at 9000 m']);
});

test('the default title follows a change of kind', async ({ page }) => {
  await openPlanTool(page, 'Add a series', ROUTE);
  await page.getByRole('radio', { name: 'Drink' }).tap();

  await expect(getText(page, 'Water every 5 km')).toBeVisible();
});

test('a typed title survives a change of kind', async ({ page }) => {
  await openPlanTool(page, 'Add a series', ROUTE);
  await getTextbox(page, 'Title').fill('Cola');
  await page.getByRole('radio', { name: 'Drink' }).tap();
  await getButton(page, 'Add 3 cues').tap();

  await expectStoredCues(page, ['Cola 1 at 5000 m', 'Cola 2 at 10000 m', 'Cola 3 at 15000 m']);
});

test('a gel moves off a steep climb', async ({ page }) => {
  await openPlanTool(page, 'Add a series', HILLY_ROUTE);
  await getTextbox(page, 'Every').fill('12.5');
  await page.getByRole('switch', { name: 'Keep off steep ground' }).tap();

  await expect(page.getByText('1 cue moved.')).toBeVisible();
  await getButton(page, 'Add 1 cue').tap();
  await expectStoredCues(page, ['Gel 1 at 12000 m']);
});

test('a series says beforehand how many of its cues fit', async ({ page }) => {
  await openPlanTool(page, 'Add a series', ROUTE, { cues: buildFillerCues(ROUTE, 98) });

  await expect(getText(page, 'Only 2 of 3 cues fit')).toBeVisible();
  await getButton(page, 'Add 2 of 3 cues').tap();
  await expect.poll(() => readCueDistancesM(page)).toHaveLength(100);
});

test('a series warns when it lands on another cue', async ({ page }) => {
  await openPlanTool(page, 'Add a series', ROUTE, {
    cues: [buildCue(ROUTE, 10_005, { title: 'Bottle' })],
  });

  await expect(page.getByText('less than 10 m from “Bottle”')).toBeVisible();
  await expect(getButton(page, 'Add 3 cues')).toBeEnabled();
});

test('correcting From clears the error at To', async ({ page }) => {
  await openPlanTool(page, 'Add a series', ROUTE);
  await getTextbox(page, 'From').fill('12');
  await getTextbox(page, 'To').fill('8');
  await getButton(page, 'Add cues').tap();
  await expect(page.getByRole('alert')).toHaveText('This must be after From.');

  await getTextbox(page, 'From').fill('2');
  await expect(page.getByRole('alert')).toBeHidden();
});

test('a series is edited as one', async ({ page }) => {
  await addDefaultSeries(page);
  await getButton(page, 'Gel every 5 km').tap();
  await getTextbox(page, 'Every').fill('7');
  await getTextbox(page, 'Title').fill('Chews');
  await getButton(page, 'Save').tap();

  await expectStoredCues(page, ['Chews 1 at 7000 m', 'Chews 2 at 14000 m']);
});

test('one cue of a series is edited alone', async ({ page }) => {
  await addDefaultSeries(page);
  await getButton(page, 'Gel 2, 10.0 km').tap();
  await saveCue(page, { title: 'Cola' });

  await expectStoredCues(page, ['Gel 1 at 5000 m', 'Cola at 10000 m', 'Gel 3 at 15000 m']);
});

test('the series editor warns before it overwrites individual edits', async ({ page }) => {
  await addDefaultSeries(page);
  await getButton(page, 'Actions for Gel 2').tap();
  await getButton(page, 'Delete').tap();
  await getButton(page, 'Gel every 5 km').tap();

  await expect(page.getByText('Saving lays all of them out again.')).toBeVisible();
});

test('a series is deleted as one, and one undo restores it', async ({ page }) => {
  await addDefaultSeries(page);
  await getButton(page, 'Actions for Gel 1').tap();
  await getButton(page, 'Delete series').tap();
  await expect(getText(page, 'No cues yet')).toBeVisible();

  await getButton(page, 'Undo').tap();
  await expect(getButton(page, 'Gel every 5 km')).toContainText('3 cues');
});

test('the series editor deletes its series', async ({ page }) => {
  await addDefaultSeries(page);
  await getButton(page, 'Gel every 5 km').tap();
  await getButton(page, 'Delete series').tap();

  await expect(getText(page, 'No cues yet')).toBeVisible();
});
