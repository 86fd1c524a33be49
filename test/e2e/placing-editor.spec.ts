import { buildCue, buildStraightRoute } from '@/test/support/builders';

import {
  getButton,
  getText,
  getTextbox,
  navigateTo,
  openSeededPlan,
  readStoredPlans,
} from './support/app';
import { expect, test } from './support/fixtures';
import {
  getDistanceField,
  getProfile,
  getProfilePins,
  readCueDistancesM,
  saveCue,
} from './support/placing';

const route = buildStraightRoute(21_100, { spacingM: 100 });
const bottle = buildCue(route, 5000, { title: 'Bottle' });

async function openNewCue(page, cues = []) {
  await openSeededPlan(page, route, { cues });
  await getButton(page, 'Add cue at 10.0 km').tap();
}

async function openStoredCue(page, overrides = {}) {
  await openSeededPlan(page, route, { cues: [bottle], ...overrides });
  await getProfilePins(page).tap();
}

test('a title of only spaces cannot be saved', async ({ page }) => {
  await openNewCue(page);
  await getTextbox(page, 'Title').fill('   ');
  await expect(getButton(page, 'Save')).toBeDisabled();
});

for (const [fieldName, text, expectedError] of [
  ['Title', 'x'.repeat(41), /at most 40 characters/],
  ['Note', 'x'.repeat(201), /at most 200 characters/],
  ['Trigger radius', '19', /at least 20 m/],
  ['Trigger radius', '201', /at most 200 m/],
]) {
  test(`${fieldName} must be ${expectedError.source}`, async ({ page }) => {
    await openNewCue(page);
    await getTextbox(page, fieldName).fill(text);
    await getTextbox(page, fieldName).blur();
    await expect(page.getByRole('alert')).toHaveText(expectedError);
  });
}

test('a double tap on Save adds one cue', async ({ page }) => {
  await openNewCue(page);
  await getTextbox(page, 'Title').fill('Gel');
  await getButton(page, 'Save').evaluate((button) => {
    button.click();
    button.click();
  });
  await expect(getProfilePins(page)).toHaveAccessibleName('Nutrition: Gel, 10.0 km');
  expect(await readStoredPlans(page)).toMatchObject([{ revision: 2, cues: [{ title: 'Gel' }] }]);
});

test('keeping on editing after a close keeps the typed text', async ({ page }) => {
  await openNewCue(page);
  await getTextbox(page, 'Title').fill('Gel');
  await getButton(page, 'Close').tap();
  await getButton(page, 'Keep editing').tap();
  await expect(getTextbox(page, 'Title')).toHaveValue('Gel');
});

test('a cue under 10 m from another warns and is saved', async ({ page }) => {
  await openNewCue(page, [bottle]);
  await getDistanceField(page).fill('5.009');
  await expect(page.getByText('Less than 10 m from “Bottle”')).toBeVisible();
  await saveCue(page, { title: 'Gel' });
  expect(await readCueDistancesM(page)).toEqual([5000, 5009]);
});

test('the 101st cue is refused with the reason', async ({ page }) => {
  await openNewCue(
    page,
    Array.from({ length: 100 }, (_, index) => buildCue(route, 50 * index)),
  );
  await getTextbox(page, 'Title').fill('One too many');
  await expect(getText(page, 'A plan holds at most 100 cues')).toBeVisible();
  await expect(getButton(page, 'Save')).toBeDisabled();
});

test('a deleted cue comes back with Undo', async ({ page }) => {
  await openStoredCue(page);
  await getButton(page, 'Delete').tap();
  await expect.poll(() => readCueDistancesM(page)).toEqual([]);
  await getButton(page, 'Undo').tap();
  await expect.poll(() => readCueDistancesM(page)).toEqual([5000]);
});

test('Duplicate saves the edits and starts a copy further on', async ({ page }) => {
  await openStoredCue(page);
  await getTextbox(page, 'Title').fill('Flask');
  await getButton(page, 'Duplicate').tap();
  await expect(page.getByRole('heading', { name: 'New cue' })).toBeVisible();
  await saveCue(page);
  const [{ cues }] = await readStoredPlans(page);
  expect(cues).toMatchObject([
    { title: 'Flask', distanceFromStartM: 5000 },
    { title: 'Flask', distanceFromStartM: 13_000 },
  ]);
});

test('saving an unchanged cue leaves the plan’s revision alone', async ({ page }) => {
  await openStoredCue(page);
  await saveCue(page);
  expect(await readStoredPlans(page)).toMatchObject([{ revision: 1 }]);
});

test('a preset alone counts as a change to save', async ({ page }) => {
  await openStoredCue(page);
  await getButton(page, 'Use preset Gel').tap();
  await saveCue(page);
  expect(await readStoredPlans(page)).toMatchObject([
    { cues: [{ id: bottle.id, kind: 'nutrition' }] },
  ]);
});

test('each cue of an every-pass draft moves by itself', async ({ page }) => {
  const plan = await openSeededPlan(page, route);
  await navigateTo(page, 'CueEditor', { planId: plan.id, distancesM: [3000, 18_000] });
  await getButton(page, 'Move later').tap();
  await page.getByRole('radio', { name: '18.0 km' }).tap();
  await getButton(page, 'Move earlier').tap();
  await saveCue(page, { title: 'Gel' });
  expect(await readCueDistancesM(page)).toEqual([3050, 17_950]);
});

test('a member of a series links to the series', async ({ page }) => {
  const interval = { type: 'distance', distanceM: 5000 };
  await openStoredCue(page, {
    cues: [{ ...bottle, seriesId: 'drinks' }],
    series: [
      { id: 'drinks', interval, fromM: 0, toM: 6000, avoidsSteepGrades: false, template: bottle },
    ],
  });
  await getButton(page, 'Edit the whole series').tap();
  await expect
    .poll(() => page.evaluate(() => window.cueline.navigationRef.getCurrentRoute()))
    .toMatchObject({ name: 'Series', params: { seriesId: 'drinks' } });
});

test('the title and Save fit above the keyboard of a small phone', async ({ page }) => {
  await openNewCue(page);
  await page.setViewportSize({ width: 320, height: 568 - 260 });
  await expect(getProfile(page)).toBeHidden();
  await getTextbox(page, 'Title').tap();
  await expect(getTextbox(page, 'Title')).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Save')).toBeInViewport({ ratio: 1 });
});
