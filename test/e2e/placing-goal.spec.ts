import { buildCue, buildStraightRoute } from '@/test/support/builders';

import {
  getButton,
  getText,
  getTextbox,
  openTab,
  readStoredPlans,
  setDiskFull,
  updateSettings,
} from './support/app';
import { expect, test } from './support/fixtures';
import { HILLY_ROUTE, openPlanTool, setStartTime } from './support/planning';

const ROUTE = buildStraightRoute(21_000);
const BOTTLE = buildCue(ROUTE, 10_000, { title: 'Bottle' });

async function saveAndOpenTimeline(page) {
  await getButton(page, 'Save').tap();
  await openTab(page, 'Cues');
}

test('a finish time is read back with its pace', async ({ page }) => {
  await openPlanTool(page, 'Goal time', ROUTE);
  await getTextbox(page, 'Finish time').fill('1h45');

  await expect(page.getByText('Finish in 1 h 45 min')).toBeVisible();
  await expect(getTextbox(page, 'Average pace')).toHaveValue('5:00');
});

test('a pace per mile yields the finish time', async ({ page }) => {
  await updateSettings(page, { units: 'imperial' });
  await openPlanTool(page, 'Goal time', ROUTE);
  await getTextbox(page, 'Average pace').pressSequentially('8:00');

  await expect(getTextbox(page, 'Finish time')).toHaveValue('1:44:23');
});

test('a cycling plan takes an average speed', async ({ page }) => {
  await openPlanTool(page, 'Goal time', ROUTE, { activity: 'cycle' });
  await getTextbox(page, 'Average speed').fill('28');

  await expect(getTextbox(page, 'Finish time')).toHaveValue('0:45:00');
});

test('the timeline and the cue editor show the planned time and time of day', async ({ page }) => {
  await openPlanTool(page, 'Goal time', ROUTE, { cues: [BOTTLE] });
  await getTextbox(page, 'Finish time').fill('1:45');
  await setStartTime(page, '2027-06-11', '23:30');
  await saveAndOpenTimeline(page);

  const row = getButton(page, 'Bottle, 10.0 km');
  await expect(row).toContainText(/0:50\s*Sat 00:20/);
  await row.tap();
  await expect(getText(page, /0:50.*Sat 00:20/)).toBeVisible();
});

test('a climb delays the planned time', async ({ page }) => {
  const cues = [buildCue(HILLY_ROUTE, 6000, { title: 'Col' })];
  await openPlanTool(page, 'Goal time', HILLY_ROUTE, { cues });
  await getTextbox(page, 'Finish time').fill('2:06');
  await saveAndOpenTimeline(page);

  // 8.63 of the course's 24.2 level-equivalent kilometers. An even pace would give 0:36.
  await expect(getButton(page, 'Col, 6.0 km')).toContainText('0:45');
});

test('a stop at each aid station delays the later cues', async ({ page }) => {
  const aidStations = [3000, 7000].map((distanceM) =>
    buildCue(ROUTE, distanceM, { kind: 'aid_station' }),
  );
  await openPlanTool(page, 'Goal time', ROUTE, { cues: [...aidStations, BOTTLE] });
  await getTextbox(page, 'Average pace').fill('5:00');
  await getTextbox(page, 'Stop at each aid station').fill('4');
  await saveAndOpenTimeline(page);

  await expect(getButton(page, 'Bottle, 10.0 km')).toContainText('0:58');
});

test('an ambiguous time is refused with both readings', async ({ page }) => {
  await openPlanTool(page, 'Goal time', ROUTE);
  await getTextbox(page, 'Finish time').fill('1.45');
  await getButton(page, 'Save').tap();

  await expect(page.getByRole('alert')).toContainText('Do you mean 1:45 or 1:27?');
  await expect(getTextbox(page, 'Finish time')).toHaveValue('1.45');
});

test('Clear goal removes the goal time', async ({ page }) => {
  await openPlanTool(page, 'Goal time', ROUTE, { goalTimeS: 6300 });
  await getButton(page, 'Clear goal').tap();

  await expect.poll(() => readStoredPlans(page)).toMatchObject([{ goalTimeS: null }]);
});

test('leaving with a typed goal asks first', async ({ page }) => {
  await openPlanTool(page, 'Goal time', ROUTE);
  await getTextbox(page, 'Finish time').fill('1:45');
  await getButton(page, 'Back').tap();

  await expect(getText(page, 'Discard changes?')).toBeVisible();
});

test('a failed save keeps the typed goal', async ({ page }) => {
  await openPlanTool(page, 'Goal time', ROUTE);
  await getTextbox(page, 'Finish time').fill('1:45');
  await setDiskFull(page, true);
  await getButton(page, 'Save').tap();

  await expect(page.getByRole('alert')).toContainText("Couldn't save");
  await expect(getTextbox(page, 'Finish time')).toHaveValue('1:45');
});
