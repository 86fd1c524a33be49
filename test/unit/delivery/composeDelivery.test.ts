import fc from 'fast-check';

import { CUE_KINDS, cueContentSchema } from '@/src/plan/cue';
import { createDefaultContent } from '@/src/plan/cueDefaults';
import { summarizeAction } from '@/src/plan/delivery/actionText';
import { composeDelivery } from '@/src/plan/delivery/composeDelivery';
import { previewDelivery } from '@/src/plan/delivery/preview';
import { createFormatter } from '@/src/plan/units/format';
import { buildCue, buildPlan, buildStraightRoute } from '@/test/support/builders';

const route = buildStraightRoute(10_000, { spacingM: 100 });
const formatter = createFormatter('metric');

function composeCue(cueOverrides, { units = 'metric', laterCues = [], ...timing } = {}) {
  const cue = buildCue(route, 4000, { title: 'Stop', facts: [], ...cueOverrides });
  const plan = buildPlan(route, { cues: [cue, ...laterCues] });
  return composeDelivery({ plan, route, units }, cue, {
    raceTimeS: null,
    cutoffClockS: null,
    ...timing,
  });
}

describe('the action', () => {
  test.each([
    ['nutrition', {}, 'Take 1 serving. 25 g carbs.'],
    [
      'nutrition',
      { item: 'Gel', amount: 2, caffeineMg: 50, sodiumMg: 600 },
      'Take 2 gels. 50 g carbs, 100 mg caffeine, 1,200 mg sodium.',
    ],
    [
      'nutrition',
      { item: 'rice cake', amount: 0.5, carbohydrateG: 30 },
      'Take 0.5 × rice cake. 15 g carbs.',
    ],
    ['nutrition', { item: 'salt tablet', carbohydrateG: 0 }, 'Take 1 salt tablet.'],
    ['drink', {}, 'Drink 250 ml.'],
    [
      'drink',
      { item: 'cola', volumeMl: 330, carbohydrateG: 35 },
      'Drink 330 ml of cola. 35 g carbs.',
    ],
    [
      'aid_station',
      {
        services: ['food', 'drop_bag'],
        checklist: ['Socks', 'Lamp'],
        plannedStopS: 90,
        cutoff: { type: 'elapsed', elapsedS: 16_200 },
      },
      'Food, drop bag. Stop 1 min 30 s, cutoff after 4 h 30 min. To do: Socks, Lamp.',
    ],
    [
      'aid_station',
      { services: [], cutoff: { type: 'clock', dayOffset: 1, minuteOfDay: 130 } },
      'Cutoff at 02:10 on day 2.',
    ],
    ['equipment', { operation: 'take_off', item: 'jacket' }, 'Take off jacket.'],
    ['equipment', { operation: 'swap' }, 'Swap it.'],
    ['hazard', {}, 'Take care.'],
    ['hazard', { type: 'road_crossing', advice: 'Look left!' }, 'Road crossing. Look left!'],
    ['note', {}, ''],
  ])('of a %s cue with %j reads "%s"', (kind, action, expected) => {
    expect(composeCue({ kind, action }).notification.body).toBe(expected);
  });

  test('gives volumes in fluid ounces in imperial units', () => {
    expect(composeCue({ action: { volumeMl: 473 } }, { units: 'imperial' }).action).toBe(
      'Drink 16 fl oz',
    );
  });

  test('is summarized by the note when there is none', () => {
    const cue = buildCue(route, 0, { kind: 'note', note: 'Relax\nyour arms' });
    expect(summarizeAction(cue, formatter)).toBe('Relax your arms');
  });
});

describe('the notification', () => {
  test('names the kind in its title', () => {
    expect(composeCue({ kind: 'hazard', title: 'Scree' }).notification.title).toBe('Hazard: Scree');
  });

  test('does not repeat a kind that the title begins with', () => {
    expect(composeCue({ title: 'Drink 3' }).notification.title).toBe('Drink 3');
  });

  test("has the action, the note on one line, then the facts in the athlete's order", () => {
    const { notification } = composeCue({
      note: 'Walk\nif needed',
      facts: ['distance_to_go', 'distance_done'],
    });
    expect(notification.body).toBe('Drink 250 ml. Walk if needed. 6.0 km to go. 4.0 km done.');
  });

  test('omits a fact that the plan cannot give', () => {
    const { facts } = composeCue({ facts: ['plan_delta', 'distance_done'] }, { raceTimeS: 600 });
    expect(facts).toEqual(['4.0 km done']);
  });

  test("keeps the athlete's text literal, whatever placeholders it resembles", () => {
    const token = fc.constantFrom(
      '{{distance}}',
      '{{title}}',
      '{{item}}',
      '{duration}',
      '{distance}',
      '$t(common.save)',
      '$&',
      '<b>',
      'x',
    );
    const text = fc.array(token, { minLength: 1, maxLength: 3 }).map((tokens) => tokens.join(''));
    fc.assert(
      fc.property(text, (title) => {
        const laterCues = [buildCue(route, 5000, { title })];
        const { notification } = composeCue(
          { title, action: { item: title }, facts: ['next_cue'] },
          { laterCues },
        );
        expect(notification).toEqual({
          title: `Drink: ${title}`,
          body: `Drink 250 ml of ${title}. Next: ${title} in 1.0 km.`,
        });
      }),
    );
  });
});

describe('the reminder', () => {
  const cue = { kind: 'hazard', title: 'Scree', facts: ['distance_done'] };

  test.each([
    ['metric', 'In 190 m: Scree'],
    ['imperial', 'In 620 ft: Scree'],
  ])('gives the true distance and no facts in %s units', (units, title) => {
    const { notification } = composeCue(cue, { units, reminderDistanceM: 188 });
    expect(notification).toEqual({ title, body: 'Take care.' });
  });

  test('has a different pattern from the cue', () => {
    expect(composeCue(cue).pattern).toBe('urgent');
    expect(composeCue(cue, { reminderDistanceM: 188 }).pattern).toBe('reminder');
  });
});

describe('speech', () => {
  const alert = { strength: 'standard', isSpoken: true };

  test('is off by default', () => {
    expect(composeCue({}).speech).toBeNull();
  });

  test.each([
    ['metric', 'Drink 250 millilitres. 1 gram carbs. 6 kilometres to go.'],
    ['imperial', 'Drink 8 fluid ounces. 1 gram carbs. 3.7 miles to go.'],
  ])('says %s units in full', (units, expected) => {
    const cue = {
      title: 'Bottle',
      alert,
      action: { carbohydrateG: 1 },
      facts: ['distance_to_go', 'elapsed_time'],
    };
    expect(composeCue(cue, { units, raceTimeS: 3720 }).speech).toBe(
      `Drink: Bottle. ${expected} 1 hour 2 minutes elapsed.`,
    );
  });

  test("says a reminder's distance in full", () => {
    const { speech } = composeCue(
      { kind: 'hazard', title: 'Scree', alert },
      { reminderDistanceM: 200 },
    );
    expect(speech).toBe('In 200 metres: Scree. Take care.');
  });
});

describe('the preview', () => {
  test('counts a moved cue once, at its new position', () => {
    const cue = buildCue(route, 2000, {
      kind: 'nutrition',
      facts: ['carbohydrate_total', 'distance_done'],
    });
    const placement = {
      plan: buildPlan(route, { cues: [cue] }),
      route,
      distanceM: 6000,
      cueId: cue.id,
    };
    expect(previewDelivery(cue, placement, formatter).facts).toEqual([
      '25 g carbs so far',
      '6.0 km done',
    ]);
  });

  test('shows time facts for an arrival on schedule', () => {
    const content = { ...createDefaultContent('note', 50), facts: ['elapsed_time', 'plan_delta'] };
    const placement = { plan: buildPlan(route, { goalTimeS: 3000 }), route, distanceM: 4000 };
    expect(previewDelivery(content, placement, formatter).facts).toEqual([
      '20 min elapsed',
      'On plan',
    ]);
  });
});

test.each(CUE_KINDS)('a default %s cue needs only a title', (kind) => {
  const content = { ...createDefaultContent(kind, 50), title: 'Cue' };
  expect(cueContentSchema.parse(content)).toEqual(content);
});
