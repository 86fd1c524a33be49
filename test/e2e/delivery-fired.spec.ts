import { buildCue, buildStraightRoute } from '@/test/support/builders';

import { readHapticPatterns, readNotifications, readSpokenTexts } from './support/alerts';
import { seedPlan, updateSettings } from './support/app';
import {
  expandDelivery,
  fillFields,
  getCheckbox,
  getNotificationPreview,
  getRadio,
  getWatchPreview,
  openNewCue,
  readLines,
} from './support/delivery';
import { expect, test } from './support/fixtures';
import { emitFixAt, getCueCard, moveAlongRoute, startGuidance } from './support/guidance';
import { saveCue } from './support/placing';

// Level for 3 km, then 10% uphill to the finish.
const route = buildStraightRoute(4999.9, {
  spacingM: 200,
  getElevationM: (distanceM) => 100 + Math.max(0, distanceM - 3000) / 10,
});

const SCENARIOS = [
  {
    kind: 'Nutrition',
    fields: {
      radios: ['Gel', 'Gentle'],
      checkboxes: ['Climb ahead', 'Carbs so far'],
      texts: { Amount: '2', 'Caffeine in each': '50' },
    },
    body: 'Take 2 gels. 50 g carbs, 100 mg caffeine. 4.0 km to go. Climb in 2.0 km: 200 m up over 2.0 km. 50 g carbs so far.',
    pattern: 'gentle',
  },
  {
    kind: 'Drink',
    fields: {
      radios: ['Urgent'],
      checkboxes: ['To go', 'Distance done'],
      texts: { Item: 'iced tea', Volume: '0,5 l', Carbs: '30' },
    },
    body: 'Drink 500 ml of iced tea. 30 g carbs. 1.0 km done.',
    pattern: 'urgent',
  },
  {
    kind: 'Aid station',
    fields: {
      radios: ['Race time'],
      checkboxes: ['Crew'],
      texts: { Checklist: 'Socks\nLamp', 'Planned stop': '5', 'Time since the start': '1h45' },
    },
    body: 'Water, crew. Stop 5 min, cutoff after 1 h 45 min. To do: Socks, Lamp. Next aid in 3.0 km, 100 m up.',
    pattern: 'standard',
  },
  {
    kind: 'Equipment',
    fields: { radios: ['Take off', 'Gentle'], checkboxes: ['To go'], texts: { Item: 'jacket' } },
    body: 'Take off jacket. Next: Hut in 3.0 km. 4.0 km to go.',
    pattern: 'gentle',
  },
  {
    kind: 'Hazard',
    fields: { radios: ['Slippery'], checkboxes: ['Next aid'], texts: { Advice: 'Keep left' } },
    body: 'Slippery. Keep left. Next aid in 3.0 km, 100 m up.',
    pattern: 'urgent',
  },
  {
    kind: 'Note',
    fields: {
      radios: ['Standard'],
      checkboxes: ['Distance done'],
      texts: { Note: 'Smile <b> & wave!' },
    },
    body: 'Smile <b> & wave! 1.0 km done.',
    pattern: 'standard',
  },
];

for (const { kind, fields, body, pattern } of SCENARIOS) {
  test(`${kind}: guidance delivers exactly the previewed words`, async ({ page }) => {
    const cues = [buildCue(route, 4000, { kind: 'aid_station', title: 'Hut' })];
    const plan = await openNewCue(page, route, 1000, { cues });
    const title = `${kind}: Bridge`;
    await expandDelivery(page, kind, 'Bridge');
    await fillFields(page, fields);
    await expect.poll(() => readLines(getNotificationPreview(page))).toEqual([title, body]);
    const previewedLines = await readLines(getWatchPreview(page));
    await saveCue(page);

    await startGuidance(page, plan);
    await emitFixAt(page, route, 990);

    await expect(getCueCard(page)).toBeVisible();
    expect(await readLines(getCueCard(page))).toEqual([kind, ...previewedLines, 'Got it']);
    expect(await readNotifications(page)).toMatchObject([{ title, body, pattern }]);
    expect(await readHapticPatterns(page)).toEqual([pattern]);
    expect(await readSpokenTexts(page)).toEqual([]);
  });
}

test('a spoken cue says imperial units in full', async ({ page }) => {
  await updateSettings(page, { units: 'imperial' });
  const plan = await openNewCue(page, route, 1000);
  await expandDelivery(page, 'Drink', 'Bottle');
  await fillFields(page, { switches: ['Speak it'], texts: { Volume: '12' } });
  await saveCue(page);

  await startGuidance(page, plan);
  await emitFixAt(page, route, 990);

  await expect
    .poll(() => readSpokenTexts(page))
    .toEqual(['Drink: Bottle. Drink 12 fluid ounces. 2.5 miles to go.']);
});

test("a hazard's reminder gives the true distance, with its own pattern", async ({ page }) => {
  const plan = await openNewCue(page, route, 1000);
  await expandDelivery(page, 'Hazard', 'Scree');
  await getRadio(page, 'Reminder').tap();
  await expect(getNotificationPreview(page)).toContainText('In 200 m: Scree');
  await saveCue(page);

  await startGuidance(page, plan);
  await moveAlongRoute(page, route, 600, 990, { spacingM: 30 });

  await expect
    .poll(() => readNotifications(page))
    .toMatchObject([
      { title: 'In 190 m: Scree', body: 'Take care.', pattern: 'reminder' },
      { title: 'Hazard: Scree', body: 'Take care.', pattern: 'urgent' },
    ]);
});

test('time facts are filled in when the cue fires', async ({ page }) => {
  await page.clock.setFixedTime(Date.now());
  const levelRoute = buildStraightRoute(5000);
  const cue = buildCue(levelRoute, 1000, {
    kind: 'aid_station',
    action: { cutoff: { type: 'elapsed', elapsedS: 20 * 60 } },
    facts: ['elapsed_time', 'plan_delta', 'cutoff_margin'],
    repeatReminder: false,
    radiusM: 20,
  });
  await startGuidance(page, await seedPlan(page, levelRoute, { cues: [cue], goalTimeS: 25 * 60 }));

  // 8 min/km against a planned 5 min/km.
  await moveAlongRoute(page, levelRoute, 0, 1000, { spacingM: 25, speedMps: 1000 / 480 });

  await expect
    .poll(() => readNotifications(page))
    .toMatchObject([
      {
        body: 'Water. Cutoff after 20 min. 8 min elapsed. 3 min behind plan. 12 min inside the cutoff.',
      },
    ]);
});

test("an aid station's checklist is ticked on its card", async ({ page }) => {
  const cue = buildCue(route, 1000, {
    kind: 'aid_station',
    action: { checklist: ['Socks', 'Lamp'] },
  });
  await startGuidance(page, await seedPlan(page, route, { cues: [cue] }));
  await emitFixAt(page, route, 990);

  await getCheckbox(page, 'Lamp').tap();

  await expect(getCheckbox(page, 'Lamp')).toBeChecked();
  await expect(getCheckbox(page, 'Socks')).not.toBeChecked();
});
