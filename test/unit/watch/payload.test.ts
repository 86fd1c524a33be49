import { generateCourse, generatePlan } from '@/dev/benchmarks/courses';
import { maximizeCue } from '@/dev/benchmarks/fullCues';
import { createPayloadFixture } from '@/dev/cli/payloadFixture';
import { composeDeliveryTemplate } from '@/src/plan/delivery/composeDelivery';
import { createPayload } from '@/src/watch/payload';
import { decodeRoute } from '@/src/watch/routeEncoding';
import payloadFixture from '@/test/fixtures/watch/payload.json';
import { buildCue, buildPlan, buildStraightRoute } from '@/test/support/builders';

const route = buildStraightRoute(5000.04);
const powerAlert = { id: 'alert-1', metric: 'power', low: 200, high: 250 };

const buildPayload = (overrides) => createPayload(buildPlan(route, overrides), route, 'metric');

test('the fixture for the Swift tests is current (rewrite it with npm run fixture:watch)', () => {
  expect(JSON.parse(JSON.stringify(createPayloadFixture()))).toEqual(payloadFixture);
});

test.each(['metric', 'imperial'])("carries the phone's own wording in %s units", (units) => {
  const cue = buildCue(route, 1000, { note: 'Small sips' });
  const plan = buildPlan(route, { cues: [cue] });

  expect(createPayload(plan, route, units).cues[0].delivery).toEqual(
    composeDeliveryTemplate({ plan, route, units }, cue),
  );
});

test('carries a metric alert with its description', () => {
  expect(buildPayload({ activity: 'cycle', metricAlert: powerAlert }).metricAlert).toEqual({
    metric: 'power',
    low: 200,
    high: 250,
    text: 'Power 200–250 W',
  });
});

test('omits a metric alert that does not fit the activity', () => {
  expect(buildPayload({ activity: 'hike', metricAlert: powerAlert }).metricAlert).toBeNull();
});

test('keeps a cue at the finish on the rounded route', () => {
  const payload = buildPayload({ cues: [buildCue(route, route.distanceM)] });

  expect(payload.cues[0].distanceFromStartM).toBe(decodeRoute(payload.route).distanceM);
});

describe('with the longest cue', () => {
  const cue = maximizeCue(buildCue(route, 1000));

  test("keeps the card's checklist and note whole", () => {
    expect(buildPayload({ cues: [cue] }).cues[0].delivery).toMatchObject({
      checklist: cue.action.checklist,
      note: cue.note,
    });
  });

  test('shortens the notification without splitting an emoji', () => {
    const checklist = Array(12).fill('🍌'.repeat(20));
    const payload = buildPayload({ cues: [{ ...cue, action: { ...cue.action, checklist } }] });

    expect(payload.cues[0].delivery.notificationLead).toMatch(/ (🍌){20},…$/u);
  });
});

test('stays under 300 KB for 170 km, 50,000 points and 100 of the longest cues', () => {
  const longRoute = generateCourse(50_000, { spacingM: 3.4 });
  const plan = generatePlan(longRoute, 100);
  const payload = createPayload({ ...plan, cues: plan.cues.map(maximizeCue) }, longRoute, 'metric');

  expect(Buffer.byteLength(JSON.stringify(payload))).toBeLessThan(300_000);
});
