import { createDefaultContent } from '@/src/plan/cueDefaults';

import { buildCue, buildPlan, buildStraightRoute } from './builders';

/** Text that is syntax in XML, HTML or Markdown. */
export const MARKUP_TEXT = '<b>&"|';

/** A level 10 km plan that uses every field, at 6 min/km with a 10 min stop at 5 km. */
export function buildDetailedPlan(overrides = {}) {
  const route = buildStraightRoute(10_000, { spacingM: 500 });
  const gel = { kind: 'nutrition', action: { item: 'gel' }, seriesId: 'series-1' };
  const plan = buildPlan(route, {
    name: 'Lakeside 10K',
    activity: 'trail_run',
    goalTimeS: 4200,
    startLocalTime: '2027-06-12T23:40',
    fuelTargets: { carbohydrateG: 60, fluidMl: 500, sodiumMg: null, caffeineMg: null },
    metricAlert: { id: 'alert-1', metric: 'heart_rate', low: 120, high: 160 },
    cues: [
      buildCue(route, 3000, { ...gel, title: 'Gel 1', note: 'Left pocket', radiusM: 80 }),
      buildCue(route, 5000, {
        kind: 'aid_station',
        title: 'Boathouse',
        action: {
          services: ['water', 'crew'],
          checklist: ['Swap flask'],
          plannedStopS: 600,
          cutoff: { type: 'elapsed', elapsedS: 2700 },
        },
      }),
      buildCue(route, 6000, { ...gel, title: 'Gel 2' }),
    ],
    series: [
      {
        id: 'series-1',
        interval: { type: 'distance', distanceM: 3000 },
        fromM: 0,
        toM: 8000,
        avoidsSteepGrades: false,
        template: { ...createDefaultContent('nutrition', 50), title: 'Gel' },
      },
    ],
    ...overrides,
  });
  return { plan, route, units: 'metric' };
}

/** A plan with `text` in every field that the athlete can type into. */
export function buildPlanWithText(text) {
  const { route } = buildDetailedPlan();
  const action = {
    services: ['crew'],
    checklist: [text],
    cutoff: { type: 'elapsed', elapsedS: 900 },
  };
  return buildDetailedPlan({
    name: text,
    series: [],
    cues: [
      buildCue(route, 1000, { kind: 'aid_station', title: text, note: text, action }),
      buildCue(route, 2000, { kind: 'equipment', title: text, action: { item: text } }),
      buildCue(route, 3000, { kind: 'hazard', title: text, action: { advice: text } }),
    ],
  });
}

/** `plan` without the ids and timestamps that differ between two copies of it. */
export function omitIdentity(plan) {
  const identityKeys = ['id', 'routeId', 'seriesId', 'createdAt', 'updatedAt'];
  return JSON.parse(
    JSON.stringify(plan, (key, value) => (identityKeys.includes(key) ? undefined : value)),
  );
}
