import { buildCue, buildStraightRoute } from '@/test/support/builders';

import { getButton, getText, getTextbox, navigateTo, openSeededPlan } from './support/app';
import {
  expandDelivery,
  fillFields,
  getCheckbox,
  getNotificationPreview,
  getRadio,
  getSwitch,
  openNewCue,
  readStoredCues,
} from './support/delivery';
import { expect, test } from './support/fixtures';
import { getDistanceField, saveCue } from './support/placing';

const route = buildStraightRoute(20_000, { spacingM: 200 });

test('a hazard is urgent, with its reminder on, from kind and title alone', async ({ page }) => {
  await openNewCue(page, route, 5000);
  await saveCue(page, { kind: 'Hazard', title: 'Scree' });
  expect(await readStoredCues(page)).toMatchObject([
    { repeatReminder: true, alert: { strength: 'urgent' } },
  ]);
});

test('expanding Delivery scrolls its fields into view', async ({ page }) => {
  await openNewCue(page, route, 5000);
  await expandDelivery(page, 'Nutrition', 'Snack');
  await expect(getTextbox(page, 'Amount')).toBeInViewport();
});

test('changing kind and back loses no input', async ({ page }) => {
  const texts = { Note: 'Left pocket', Item: 'rice cake', Amount: '0,5' };
  await openNewCue(page, route, 5000);
  await expandDelivery(page, 'Nutrition', 'Snack');
  await fillFields(page, { radios: ['Urgent'], switches: ['Repeat reminder'], texts });

  await fillFields(page, { radios: ['Hazard', 'Drink', 'Nutrition'] });

  for (const [name, text] of Object.entries(texts))
    await expect(getTextbox(page, name)).toHaveValue(text);
  await expect(getRadio(page, 'Urgent')).toBeChecked();
  await expect(getSwitch(page, 'Repeat reminder')).toBeChecked();
});

test('a typed time is shown back as it was read', async ({ page }) => {
  await openNewCue(page, route, 5000);
  await expandDelivery(page, 'Aid station', 'Hut');
  await fillFields(page, {
    radios: ['Race time'],
    texts: { 'Planned stop': '1:45', 'Time since the start': '1:45' },
  });
  await expect(getText(page, '1 min 45 s')).toBeVisible();
  await expect(getText(page, '1 h 45 min')).toBeVisible();
});

test('an invalid value blocks saving, with a message at its field', async ({ page }) => {
  await openNewCue(page, route, 5000);
  await expandDelivery(page, 'Nutrition', 'Snack');
  await getTextbox(page, 'Amount').fill('50');
  await getButton(page, 'Delivery').tap();

  await getButton(page, 'Save').tap();

  await expect(page.getByRole('alert')).toHaveText('Use at most 20.');
  await expect(getTextbox(page, 'Amount')).toBeFocused();
  await expect(getTextbox(page, 'Amount')).toHaveValue('50');
  expect(await readStoredCues(page)).toEqual([]);
});

test("a common drink's carbohydrate follows its volume until the athlete types it", async ({
  page,
}) => {
  await openNewCue(page, route, 5000);
  await expandDelivery(page, 'Drink', 'Bottle');
  await fillFields(page, { radios: ['Cola'], texts: { Volume: '500' } });
  await expect(getTextbox(page, 'Carbs')).toHaveValue('50');

  await fillFields(page, { texts: { Carbs: '42', Volume: '330' } });
  await expect(getNotificationPreview(page)).toContainText('Drink 330 ml of cola. 42 g carbs.');
});

test('a fourth fact cannot be chosen', async ({ page }) => {
  await openNewCue(page, route, 5000);
  await expandDelivery(page, 'Drink', 'Bottle');
  await fillFields(page, { checkboxes: ['Elapsed', 'Next cue'] });
  await expect(getCheckbox(page, 'Next aid')).toBeDisabled();
});

test('facts can be reordered', async ({ page }) => {
  await openNewCue(page, route, 5000);
  await expandDelivery(page, 'Drink', 'Bottle');
  await getCheckbox(page, 'Distance done').tap();
  await getButton(page, 'Move Distance done up').tap();
  await expect(getNotificationPreview(page)).toContainText('5.0 km done. 15.0 km to go.');
});

test('an unavailable fact names its requirement and is left out', async ({ page }) => {
  await openNewCue(page, route, 5000);
  await expandDelivery(page, 'Note', 'Check');
  await getCheckbox(page, 'Against plan').tap();
  await expect(getText(page, 'Left out: needs a goal time')).toBeVisible();
  await expect(getNotificationPreview(page)).toHaveText('Note: Check');
});

test("the preview follows the cue's position", async ({ page }) => {
  await openNewCue(page, route, 5000);
  await getDistanceField(page).fill('12');
  await expect(getNotificationPreview(page)).toContainText('8.0 km to go.');
});

test.describe('a clock cutoff', () => {
  async function enterClockCutoff(page, startLocalTime, text) {
    await openNewCue(page, route, 5000, { startLocalTime });
    await expandDelivery(page, 'Aid station', 'Hut');
    await fillFields(page, { radios: ['Clock time'], texts: { 'Time of day': text } });
  }

  test('past midnight falls on the second day', async ({ page }) => {
    await enterClockCutoff(page, '2027-08-27T18:00', '2:30 am');
    await expect(getText(page, '02:30, 8 h 30 min after the start')).toBeVisible();
  });

  test('can be moved to a later day', async ({ page }) => {
    await enterClockCutoff(page, '2027-08-27T18:00', '16h30');
    await getButton(page, 'Next day').tap();
    await saveCue(page);
    const [cue] = await readStoredCues(page);
    expect(cue.action.cutoff).toEqual({ type: 'clock', dayOffset: 2, minuteOfDay: 990 });
  });

  test('includes the extra hour when daylight saving time ends', async ({ page }) => {
    await enterClockCutoff(page, '2027-10-30T18:00', '06:00');
    await expect(getText(page, '06:00, 13 h after the start')).toBeVisible();
  });

  test('says that it needs a start time', async ({ page }) => {
    await enterClockCutoff(page, null, '06:00');
    await expect(getText(page, /needs the plan's start date and time/)).toBeVisible();
  });
});

test('one delivery applies to every cue of its kind, as one undo step', async ({ page }) => {
  const cues = [
    buildCue(route, 4000),
    buildCue(route, 8000),
    buildCue(route, 9000, { kind: 'note' }),
  ];
  const readStrengths = async () => (await readStoredCues(page)).map(({ alert }) => alert.strength);
  const plan = await openSeededPlan(page, route, { cues });
  await navigateTo(page, 'CueEditor', { planId: plan.id, cueId: cues[0].id });
  await getButton(page, 'Delivery').tap();
  await fillFields(page, { radios: ['Urgent'], switches: ['Apply to every Drink cue'] });

  await saveCue(page);
  expect(await readStrengths()).toEqual(['urgent', 'urgent', 'gentle']);

  await getButton(page, 'Undo').tap();
  await expect.poll(readStrengths).toEqual(['standard', 'standard', 'gentle']);
});
