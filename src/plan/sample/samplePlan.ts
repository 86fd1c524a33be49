import { i18n } from '@/src/i18n';
import type { Route } from '@/src/route/route';

import { createCue, type CueContent } from '../cue';
import { createPlan, type Plan } from '../plan';
import { DEFAULT_SETTINGS } from '../settings';

const GOAL_TIME_S = 165 * 60;

type SampleCueName = 'firstGel' | 'jacket' | 'descent' | 'hut' | 'secondGel' | 'bottle' | 'finish';

function createBaseContent(name: SampleCueName) {
  return {
    title: i18n.t(`sample.${name}.title`),
    note: '',
    radiusM: DEFAULT_SETTINGS.defaultRadiusM,
    repeatReminder: false,
    alert: { strength: 'standard', isSpoken: false },
  } as const;
}

function listSampleCues(): [distanceM: number, content: CueContent][] {
  const gel = {
    item: i18n.t('sample.gel'),
    amount: 1,
    carbohydrateG: 40,
    caffeineMg: null,
    sodiumMg: 200,
  };
  return [
    [
      3200,
      { ...createBaseContent('firstGel'), kind: 'nutrition', action: gel, facts: ['climb_ahead'] },
    ],
    [
      6500,
      {
        ...createBaseContent('jacket'),
        kind: 'equipment',
        action: { operation: 'put_on', item: i18n.t('sample.jacket.item') },
        facts: ['next_aid_station'],
      },
    ],
    [
      8900,
      {
        ...createBaseContent('descent'),
        kind: 'hazard',
        action: { type: 'steep_descent', advice: i18n.t('sample.descent.advice') },
        facts: [],
        alert: { strength: 'urgent', isSpoken: true },
        repeatReminder: true,
      },
    ],
    [
      11_400,
      {
        ...createBaseContent('hut'),
        kind: 'aid_station',
        action: {
          services: ['water', 'food', 'toilets'],
          checklist: [i18n.t('sample.hut.fillBottle'), i18n.t('sample.hut.binWrappers')],
          plannedStopS: 120,
          cutoff: { type: 'elapsed', elapsedS: 135 * 60 },
        },
        facts: ['cutoff_margin', 'plan_delta'],
        repeatReminder: true,
      },
    ],
    [
      13_600,
      {
        ...createBaseContent('secondGel'),
        kind: 'nutrition',
        action: { ...gel, caffeineMg: 75 },
        facts: ['climb_ahead', 'distance_to_go'],
      },
    ],
    [
      16_400,
      {
        ...createBaseContent('bottle'),
        kind: 'drink',
        action: { item: i18n.t('sample.bottle.item'), volumeMl: 400, carbohydrateG: 30 },
        facts: ['distance_to_go'],
      },
    ],
    [
      19_200,
      {
        ...createBaseContent('finish'),
        kind: 'note',
        note: i18n.t('sample.finish.note'),
        action: null,
        facts: ['plan_delta'],
        alert: { strength: 'gentle', isSpoken: false },
      },
    ],
  ];
}

/** A plan with a cue of every kind, for the route from `createSampleRoute`. */
export function createSamplePlan(route: Route, createId: () => string, createdAt: string): Plan {
  const name = i18n.t('sample.name');
  return {
    ...createPlan(
      { id: createId(), routeId: createId(), name, activity: 'trail_run', createdAt },
      route,
    ),
    isSample: true,
    goalTimeS: GOAL_TIME_S,
    cues: listSampleCues().map(([distanceM, content]) =>
      createCue(createId(), content, route, distanceM),
    ),
  };
}
