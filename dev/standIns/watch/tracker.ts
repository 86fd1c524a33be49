import {
  createEngineState,
  type EngineEvent,
  type EngineState,
  stepEngine,
} from '@/src/guidance/engine';
import { getRaceClock } from '@/src/guidance/session/raceClock';
import { type DeliveryText, fillDeliveryTemplate } from '@/src/plan/delivery/deliveryTemplate';
import { createFormatter } from '@/src/plan/units/format';
import type { Route } from '@/src/route/route';
import type { AlertPattern } from '@/src/services/alerts';
import type { Clock } from '@/src/services/clock';
import type { LocationFix } from '@/src/services/location';
import type { WatchPayload } from '@/src/watch/payload';
import { decodeRoute } from '@/src/watch/routeEncoding';

import type { GpsSimulator } from '../gps';
import { createPersistedStore } from '../persistedStore';

import type { PlanLibrary } from './planLibrary';

/** Cards clear by distance, since the bench's clock runs too fast for a timeout to be readable. */
const CARD_RANGE_M = 300;

export interface WatchSession {
  readonly planId: string;
  readonly startedAtMs: number;
  readonly endedAtMs: number | null;
  readonly engineState: EngineState;
}

interface TrackerState {
  readonly session: WatchSession | null;
  /** The first card is on screen. */
  readonly cards: readonly { cueId: string; clearsAtM: number; delivery: DeliveryText }[];
  /** Every haptic of the session, oldest first. */
  readonly haptics: readonly (AlertPattern | 'off course')[];
}

const IDLE_STATE: TrackerState = { session: null, cards: [], haptics: [] };

/** Follows a plan on the simulated watch, from its payload and the bench's GPS alone. */
export function createWatchTracker(clock: Clock, gps: GpsSimulator, library: PlanLibrary) {
  const state = createPersistedStore('watch-session', IDLE_STATE);
  const routesByPayload = new WeakMap<WatchPayload, Route>();

  function getRunningSession(): WatchSession | null {
    const { session } = state.getState();
    return session?.endedAtMs === null ? session : null;
  }

  function stopSession(): void {
    const session = getRunningSession();
    if (!session) return;
    state.setState({ session: { ...session, endedAtMs: clock.getNowMs() }, cards: [] });
  }

  function announceEvent(
    payload: WatchPayload,
    engineState: EngineState,
    event: EngineEvent,
  ): void {
    const { cards, haptics } = state.getState();
    if (event.type === 'off_course') state.setState({ haptics: [...haptics, 'off course'] });
    if (event.type !== 'cue' && event.type !== 'reminder') return;

    const cue = payload.cues.find(({ id }) => id === event.cueId);
    if (!cue) throw new Error(`The payload has no cue with cueId ${event.cueId}`);
    const reminderDistanceM = event.type === 'reminder' ? event.aheadM : undefined;
    const raceClock = getRaceClock(
      { session: { engine: engineState }, plan: payload },
      event.timeMs,
    );
    const moment = { ...raceClock, reminderDistanceM };
    const delivery = fillDeliveryTemplate(cue.delivery, moment, createFormatter(payload.units));
    const card = { cueId: cue.id, clearsAtM: cue.distanceFromStartM + CARD_RANGE_M, delivery };
    state.setState({
      cards: [...cards.filter(({ cueId }) => cueId !== cue.id), card],
      haptics: [...haptics, delivery.pattern],
    });
  }

  function handleFix(fix: LocationFix): void {
    const session = getRunningSession();
    const payload = session && library.findPayload(session.planId);
    if (!payload) return;

    const route = routesByPayload.get(payload) ?? decodeRoute(payload.route);
    routesByPayload.set(payload, route);
    const { state: engineState, events } = stepEngine(
      { route, cues: payload.cues },
      session.engineState,
      fix,
    );
    const endedAtMs = engineState.status.type === 'finished' ? fix.timeMs : null;
    state.setState(({ cards }) => ({
      session: { ...session, engineState, endedAtMs },
      cards: cards.filter(({ clearsAtM }) => engineState.progressM < clearsAtM),
    }));
    for (const event of events) announceEvent(payload, engineState, event);
  }

  gps.subscribeToFixes(handleFix);
  library.state.subscribe(() => {
    const { session } = state.getState();
    if (!session || library.findPayload(session.planId)) return;
    stopSession();
    state.setState(IDLE_STATE);
  });

  return {
    state,
    getRunningSession,
    stopSession,
    dismissCard: () => state.setState(({ cards }) => ({ cards: cards.slice(1) })),
    dismissSummary: () => state.setState(IDLE_STATE),

    startSession(planId: string): void {
      const startedAtMs = clock.getNowMs();
      const engineState = createEngineState({ startedAtMs });
      state.setState({
        ...IDLE_STATE,
        session: { planId, startedAtMs, endedAtMs: null, engineState },
      });
      gps.startMoving(planId);
    },
  };
}
