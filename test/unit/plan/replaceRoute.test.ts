import { planSchema } from '@/src/plan/plan';
import { toggleKept, transferCues } from '@/src/plan/replaceRoute/cueTransfer';
import { replaceRoute } from '@/src/plan/replaceRoute/replaceRoute';
import { buildRoute, buildStraightRoute } from '@/test/support/builders';
import { buildDetailedPlan } from '@/test/support/detailedPlan';

function replaceWith(newRoute, { keptCueId, ...overrides } = {}) {
  const { plan, route: oldRoute } = buildDetailedPlan(overrides);
  const transfers = toggleKept(transferCues(plan.cues, { oldRoute, newRoute }), keptCueId);
  return planSchema.parse(replaceRoute(plan, { route: newRoute, routeId: 'route-2' }, transfers));
}

const listTitles = ({ cues }) => cues.map(({ title }) => title);

test("takes the new route's id and figures, and keeps the plan's own settings", () => {
  expect(replaceWith(buildStraightRoute(12_000))).toMatchObject({
    routeId: 'route-2',
    distanceM: expect.closeTo(12_000),
    name: 'Lakeside 10K',
    goalTimeS: 4200,
  });
});

test('sorts the cues along the new route', () => {
  const reversed = buildRoute([
    [0, 10_000],
    [0, 0],
  ]);
  expect(listTitles(replaceWith(reversed))).toEqual(['Gel 2', 'Boathouse', 'Gel 1']);
});

test('removes the unmatched cues that are not kept', () => {
  expect(listTitles(replaceWith(buildStraightRoute(4000), { keptCueId: 'cue-5000' }))).toEqual([
    'Gel 1',
    'Boathouse',
  ]);
});

test('ends a series at the finish of a shorter route', () => {
  expect(replaceWith(buildStraightRoute(4000)).series[0].toM).toBeCloseTo(4000);
});

test('extends a series that ran to the finish', () => {
  const { plan } = buildDetailedPlan();
  const series = [{ ...plan.series[0], toM: plan.distanceM }];
  expect(replaceWith(buildStraightRoute(12_000), { series }).series[0].toM).toBeCloseTo(12_000);
});
