import { buildCue, buildStraightRoute } from '@/test/support/builders';

import { getButton, getText, getTextbox } from './support/app';
import { expect, test } from './support/fixtures';
import { saveCue } from './support/placing';
import { expectStoredCues, HILLY_ROUTE, openPlanTool } from './support/planning';

const getClimb = (page, name) => page.getByRole('group', { name });

test('climbs are listed with their start, length, gain and grade', async ({ page }) => {
  await openPlanTool(page, 'Climbs', HILLY_ROUTE);

  await expect(getClimb(page, /^Climb \d/)).toContainText(
    [
      'Start 2.0 km Length 4.0 km Gain 400 m Grade +10%',
      'Start 12.0 km Length 4.0 km Gain 240 m Grade +6%',
    ],
    { useInnerText: true },
  );
});

test('a cue is added 200 m before a climb', async ({ page }) => {
  await openPlanTool(page, 'Climbs', HILLY_ROUTE);
  await getButton(getClimb(page, 'Climb 2'), 'Cue before this climb').tap();
  await saveCue(page);

  await expectStoredCues(page, ['Climb 2 at 11800 m']);
});

test('a cue is added at the top of a climb', async ({ page }) => {
  await openPlanTool(page, 'Climbs', HILLY_ROUTE);
  await getButton(getClimb(page, 'Climb 1'), 'Cue at the top').tap();
  await saveCue(page);

  await expectStoredCues(page, ['Top of climb 1 at 6000 m']);
});

test('a cue that is already at the top is edited instead of added again', async ({ page }) => {
  await openPlanTool(page, 'Climbs', HILLY_ROUTE, {
    cues: [buildCue(HILLY_ROUTE, 6000, { title: 'Col hut' })],
  });
  await getButton(page, 'Top: Col hut').tap();

  await expect(getTextbox(page, 'Title')).toHaveValue('Col hut');
});

test('a course without elevation names that as the cause', async ({ page }) => {
  await openPlanTool(page, 'Climbs', buildStraightRoute(5000, { getElevationM: () => NaN }));

  await expect(getText(page, 'No elevation in this file')).toBeVisible();
});
