import { buildCue } from '@/test/support/builders';

import { getButton, getText } from './support/app';
import { expect, test } from './support/fixtures';
import { saveCue } from './support/placing';
import { buildFillerCues, expectStoredCues, HILLY_ROUTE, openTimeline } from './support/planning';
import { swipeLeft } from './support/touch';

const BOTTLE = buildCue(HILLY_ROUTE, 1000, { title: 'Bottle' });
const CUES = [
  BOTTLE,
  buildCue(HILLY_ROUTE, 4000, { title: 'Gel', kind: 'nutrition' }),
  buildCue(HILLY_ROUTE, 11_000, { title: 'Cola' }),
];

const getRows = (page) => page.getByRole('button', { name: /^\w+, [\d.]+ km$/ });

test('rows show the title, kind and distance in course order', async ({ page }) => {
  await openTimeline(page, HILLY_ROUTE, { cues: CUES });

  await expect(getRows(page)).toContainText([
    /Bottle\s*Drink.*1\.0 km/,
    /Gel\s*Nutrition.*4\.0 km/,
    /Cola\s*Drink.*11\.0 km/,
  ]);
});

test('a leg shows the distance and climb between two cues', async ({ page }) => {
  await openTimeline(page, HILLY_ROUTE, { cues: CUES });

  // 200 m up and 340 m down, less what the 3 m threshold leaves uncounted.
  await expect(
    page.getByRole('group', { name: /^7\.0 km, (19\d|200) m up, 33\d m down$/ }),
  ).toBeVisible();
});

test('the filter shows one kind, with the legs between its cues', async ({ page }) => {
  await openTimeline(page, HILLY_ROUTE, { cues: CUES });
  await page.getByRole('radio', { name: 'Drink (2)' }).tap();

  await expect(getRows(page)).toHaveText([/Bottle/, /Cola/]);
  await expect(page.getByRole('group', { name: /^10\.0 km, 39\d m up/ })).toBeVisible();
});

test('deleting the last cue of the filtered kind clears the filter', async ({ page }) => {
  await openTimeline(page, HILLY_ROUTE, { cues: CUES });
  await page.getByRole('radio', { name: 'Nutrition (1)' }).tap();
  await getButton(page, 'Actions for Gel').tap();
  await getButton(page, 'Delete').tap();

  await expect(getRows(page)).toHaveText([/Bottle/, /Cola/]);
});

test('a swipe deletes a cue, and undo restores it', async ({ page }) => {
  await openTimeline(page, HILLY_ROUTE, { cues: CUES });
  await swipeLeft(page, getButton(page, 'Gel, 4.0 km'));
  await getButton(page, 'Delete Gel').tap();
  await expectStoredCues(page, ['Bottle at 1000 m', 'Cola at 11000 m']);

  await getButton(page, 'Undo').tap();
  await expect(getButton(page, 'Gel, 4.0 km')).toBeVisible();
});

test('Duplicate opens a copy halfway to the finish', async ({ page }) => {
  await openTimeline(page, HILLY_ROUTE, { cues: [BOTTLE] });
  await getButton(page, 'Actions for Bottle').tap();
  await getButton(page, 'Duplicate').tap();
  await saveCue(page);

  await expectStoredCues(page, ['Bottle at 1000 m', 'Bottle at 11000 m']);
});

test('Duplicate is refused with the reason in a full plan', async ({ page }) => {
  await openTimeline(page, HILLY_ROUTE, { cues: buildFillerCues(HILLY_ROUTE, 100) });
  await getButton(page, 'Actions for Cue at 0').tap();

  await expect(getButton(page, 'Duplicate')).toBeDisabled();
  await expect(getText(page, 'A plan holds 100 cues, and this one is full.')).toBeVisible();
});

test('cues under 10 m apart are flagged', async ({ page }) => {
  await openTimeline(page, HILLY_ROUTE, { cues: [BOTTLE, buildCue(HILLY_ROUTE, 1005)] });

  await expect(getText(page, 'Under 10 m apart: these fire together')).toBeVisible();
});

test('stops that exceed the goal time are flagged', async ({ page }) => {
  const cues = [
    buildCue(HILLY_ROUTE, 6000, { kind: 'aid_station', action: { plannedStopS: 9000 } }),
  ];
  await openTimeline(page, HILLY_ROUTE, { cues, goalTimeS: 7200 });

  await expect(page.getByText('no longer fit into your goal of 2 h')).toBeVisible();
});

test('the empty timeline adds a first cue', async ({ page }) => {
  await openTimeline(page, HILLY_ROUTE);
  await getButton(page, 'Add a cue').tap();
  await saveCue(page, { title: 'Gel' });

  await expect(getRows(page)).toHaveText([/Gel/]);
});

for (const [toolName, heading] of [
  ['Add a series', 'New series'],
  ['Waypoints', 'No waypoints in this file'],
  ['Climbs', 'Climbs'],
  ['Goal time', 'Goal time'],
  ['Fuel summary', 'Fuel summary'],
]) {
  test(`the foot of the timeline leads to ${toolName}`, async ({ page }) => {
    await openTimeline(page, HILLY_ROUTE, { cues: CUES });
    await getButton(page, toolName).tap();

    await expect(page.getByRole('heading', { name: heading, exact: true })).toBeVisible();
  });
}
