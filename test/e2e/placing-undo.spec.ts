import { buildStraightRoute } from '@/test/support/builders';

import { getButton, openSeededPlan } from './support/app';
import { expect, test } from './support/fixtures';
import { getProfilePins, readCueDistancesM, saveCue, tapProfileAt } from './support/placing';

test.beforeEach(async ({ page }) => {
  await openSeededPlan(page, buildStraightRoute(10_000));
  await tapProfileAt(page, 4000);
  await saveCue(page, { title: 'Gel' });
});

test('Undo removes a new cue', async ({ page }) => {
  await getButton(page, 'Undo').tap();

  await expect(getProfilePins(page)).toHaveCount(0);
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('Redo restores an undone cue', async ({ page }) => {
  await getButton(page, 'Undo').tap();
  await getButton(page, 'Redo').tap();

  await expect(getButton(page, 'Redo')).toBeDisabled();
  expect(await readCueDistancesM(page)).toEqual([4000]);
});
