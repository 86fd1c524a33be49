import {
  composeDelivery,
  type Delivery,
  type DeliveryContext,
} from '@/src/plan/delivery/composeDelivery';
import { getPlannedTiming } from '@/src/plan/delivery/plannedTiming';
import { REMINDER_DISTANCE_M } from '@/src/plan/delivery/reminder';
import { clamp } from '@/src/route/math';
import { getPositionAt } from '@/src/route/route';

import { createEngineState, type EngineEvent, type EngineState, stepEngine } from './engine';

/** Only the engine sees this speed; the facts about time come from the plan's schedule. */
const SIMULATED_SPEED_MPS = 5;
const SIMULATED_ACCURACY_M = 5;
/** Fixes are dense around a cue, for a true trigger point, and sparse elsewhere, for speed. */
const MIN_FIX_SPACING_M = 10;
const MAX_FIX_SPACING_M = 100;

export interface RehearsalAlert {
  readonly cueId: string;
  readonly delivery: Delivery;
}

/** A simulated athlete who follows the route exactly, tracked by the real engine. */
export interface Rehearsal {
  readonly engineState: EngineState;
  readonly distanceM: number;
  /** The alert at which the last advance stopped; null if it reached its limit instead. */
  readonly alert: RehearsalAlert | null;
  /** Further alerts of the same fix. */
  readonly queuedAlerts: readonly RehearsalAlert[];
}

export function createRehearsal(): Rehearsal {
  return {
    engineState: createEngineState({ startedAtMs: 0 }),
    distanceM: 0,
    alert: null,
    queuedAlerts: [],
  };
}

export function isRehearsalComplete({ route }: DeliveryContext, rehearsal: Rehearsal): boolean {
  return rehearsal.distanceM >= route.distanceM && rehearsal.queuedAlerts.length === 0;
}

function getFixSpacingM({ plan }: DeliveryContext, distanceM: number): number {
  const nextCue = plan.cues.find((cue) => cue.distanceFromStartM + cue.radiusM > distanceM);
  const reminderM = (nextCue?.distanceFromStartM ?? Infinity) - REMINDER_DISTANCE_M;
  return clamp(reminderM - distanceM, MIN_FIX_SPACING_M, MAX_FIX_SPACING_M);
}

function composeAlerts(context: DeliveryContext, event: EngineEvent): RehearsalAlert[] {
  if (event.type !== 'cue' && event.type !== 'reminder') return [];
  const { plan, route } = context;
  const cue = plan.cues.find(({ id }) => id === event.cueId);
  if (!cue) return [];
  const reminderDistanceM = event.type === 'reminder' ? event.aheadM : undefined;
  const timing = { ...getPlannedTiming(plan, route, cue.distanceFromStartM), reminderDistanceM };
  return [{ cueId: cue.id, delivery: composeDelivery(context, cue, timing) }];
}

/** Advances to the next alert, by at most `maxAdvanceM`. */
export function advanceRehearsal(
  context: DeliveryContext,
  rehearsal: Rehearsal,
  maxAdvanceM = Infinity,
): Rehearsal {
  const { plan, route } = context;
  const limitM = Math.min(route.distanceM, rehearsal.distanceM + maxAdvanceM);
  let { engineState, distanceM, queuedAlerts } = rehearsal;

  while (queuedAlerts.length === 0 && distanceM < limitM) {
    if (engineState.lastFix)
      distanceM = Math.min(limitM, distanceM + getFixSpacingM(context, distanceM));
    const { lat, lon } = getPositionAt(route, distanceM);
    const timeMs = (distanceM / SIMULATED_SPEED_MPS) * 1000;
    const fix = { timeMs, lat, lon, accuracyM: SIMULATED_ACCURACY_M };
    const { state, events } = stepEngine({ route, cues: plan.cues }, engineState, fix);
    engineState = state;
    queuedAlerts = events.flatMap((event) => composeAlerts(context, event));
  }

  return {
    engineState,
    distanceM,
    alert: queuedAlerts.at(0) ?? null,
    queuedAlerts: queuedAlerts.slice(1),
  };
}
