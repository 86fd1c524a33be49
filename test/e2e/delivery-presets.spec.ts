import { buildStraightRoute } from '@/test/support/builders';

import { getButton, getText, getTextbox, openTab, reloadApp, setDiskFull } from './support/app';
import {
  expandDelivery,
  fillFields,
  getNotificationPreview,
  openNewCue,
  readStoredCues,
} from './support/delivery';
import { expect, test } from './support/fixtures';
import { saveCue } from './support/placing';
import { swipeLeft } from './support/touch';

const route = buildStraightRoute(5000);

test('a preset fills a whole cue in one tap', async ({ page }) => {
  await openNewCue(page, route, 1000);
  await getButton(page, 'Use preset Drop bag').tap();
  await saveCue(page);
  expect(await readStoredCues(page)).toMatchObject([
    { kind: 'aid_station', title: 'Drop bag', action: { plannedStopS: 300 }, repeatReminder: true },
  ]);
});

test('a saved preset is offered in another plan after a relaunch', async ({ page }) => {
  await openNewCue(page, route, 1000);
  await expandDelivery(page, 'Drink', 'Flask');
  await fillFields(page, { radios: ['Cola', 'Gentle'] });
  await getButton(page, 'Save as preset').tap();
  await expect(getButton(page, 'Update preset')).toBeVisible();
  await reloadApp(page);

  await openNewCue(page, route, 2000, { id: 'plan-2' });
  await getButton(page, 'Use preset Flask').tap();

  await expect(getTextbox(page, 'Title')).toHaveValue('Flask');
  await expect(getButton(page, 'Delivery')).toContainText('Gentle');
  await expect(getNotificationPreview(page)).toContainText('Drink 250 ml of cola. 25 g carbs.');
});

test.describe('the Presets screen', () => {
  async function draftPreset(page, title) {
    await getButton(page, 'New preset').tap();
    await getTextbox(page, 'Title').fill(title);
  }

  async function savePreset(page) {
    await getButton(page, 'Save').tap();
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  test.beforeEach(async ({ page }) => {
    await openTab(page, 'Settings');
    await getButton(page, 'Your presets').tap();
    await draftPreset(page, 'Flapjack');
    await savePreset(page);
  });

  test('renames a preset', async ({ page }) => {
    await getButton(page, 'Flapjack').tap();
    await getTextbox(page, 'Title').fill('Oat bar');
    await savePreset(page);
    await expect(getButton(page, 'Oat bar')).toBeVisible();
    await expect(getButton(page, 'Flapjack')).toBeHidden();
  });

  test('deletes a preset by swipe, after confirmation', async ({ page }) => {
    await swipeLeft(page, getButton(page, 'Flapjack'));
    await getButton(page, 'Delete Flapjack').tap();
    await getButton(page.getByRole('dialog'), 'Delete').tap();
    await expect(getText(page, 'No presets of your own yet')).toBeVisible();
  });

  test('deletes a preset from its sheet', async ({ page }) => {
    await getButton(page, 'Flapjack').tap();
    await getButton(page, 'Delete').tap();
    await expect(getText(page, 'Delete “Flapjack”?')).toBeVisible();
    await getButton(page, 'Delete').last().tap();
    await expect(getText(page, 'No presets of your own yet')).toBeVisible();
  });

  test('copies a built-in preset', async ({ page }) => {
    await getButton(page, 'Copy Gel').tap();
    await getTextbox(page, 'Carbs in each').fill('40');
    await savePreset(page);
    await expect(getButton(page, 'Gel')).toContainText('Take 1 gel · 40 g carbs');
  });

  test('does not overwrite another preset with the same title', async ({ page }) => {
    await draftPreset(page, 'flapjack');
    await expect(getText(page, /already have a preset/)).toBeVisible();
    await expect(getButton(page, 'Save')).toBeDisabled();
  });

  test('keeps the draft when the save fails', async ({ page }) => {
    await draftPreset(page, 'Dates');
    await setDiskFull(page, true);
    await getButton(page, 'Save').tap();
    await expect(page.getByRole('dialog').getByRole('alert')).toContainText("Couldn't save");
    await expect(getTextbox(page, 'Title')).toHaveValue('Dates');
  });
});
