import type { Route } from '@/src/route/route';

import type { Plan } from '../plan';
import type { Formatter } from '../units/format';

import type { FactTemplate } from './deliveryTemplate';

export interface FactInput {
  readonly plan: Plan;
  readonly route: Route;
  /** The cue's distance from the start. */
  readonly distanceM: number;
  readonly formatter: Formatter;
}

export type FactRequirement =
  'elevation' | 'goal_time' | 'start_time' | 'later_cue' | 'aid_station' | 'cutoff';

/** A fact's template, or the data that the plan lacks to compute it. */
export type FactResult =
  FactTemplate | { readonly type: 'unavailable'; readonly requirement: FactRequirement };

export function createTextFact(text: string): FactResult {
  return { type: 'text', text };
}

export function createUnavailableFact(requirement: FactRequirement): FactResult {
  return { type: 'unavailable', requirement };
}
