import { METRICS_BY_ACTIVITY } from '@/src/plan/metricAlert';
import type { Clock } from '@/src/services/clock';
import { PROTOCOL_VERSION, type WatchAck, type WatchReport } from '@/src/watch/messages';
import { randomUUID } from 'expo-crypto';

import type { GpsSimulator } from '../gps';
import { createPersistedStore } from '../persistedStore';

import { createSimulatedLink, type WatchRequest } from './link';
import { createPlanLibrary } from './planLibrary';
import { INITIAL_WATCH_STATE } from './state';
import { createWatchTracker } from './tracker';

const NO_METRICS = { road_run: [], trail_run: [], hike: [], cycle: [] };

const INITIAL_REPORT: WatchReport = {
  version: PROTOCOL_VERSION,
  reportedAtMs: 0,
  plans: [],
  supportedMetrics: METRICS_BY_ACTIVITY,
  session: null,
};

export type WatchSimulator = ReturnType<typeof createWatchSimulator>;

/** A watch with the Cueline app. It has no access to the phone's plans, only to what it is sent. */
export function createWatchSimulator(clock: Clock, gps: GpsSimulator) {
  const state = createPersistedStore('watch', INITIAL_WATCH_STATE);
  const library = createPlanLibrary();
  const tracker = createWatchTracker(clock, gps, library);
  const link = createSimulatedLink(clock, state, INITIAL_REPORT, handleRequest);

  function handleRequest({ type, plan }: WatchRequest): WatchAck | null {
    if (type === 'remove') return library.removePlan(plan);
    if (state.getState().response !== 'reject') return library.installPlan(plan, clock.getNowMs());
    const { planId, revision } = plan;
    return {
      version: PROTOCOL_VERSION,
      type: 'rejected',
      planId,
      revision,
      reason: 'storage_failed',
    };
  }

  function publishReport(): void {
    const session = tracker.getRunningSession();
    link.publishReport({
      version: PROTOCOL_VERSION,
      reportedAtMs: clock.getNowMs(),
      plans: library.listInstalledPlans(),
      supportedMetrics: state.getState().supportsMetricAlerts ? METRICS_BY_ACTIVITY : NO_METRICS,
      session: session && { planId: session.planId, startedAtMs: session.startedAtMs },
    });
  }

  state.subscribe(publishReport);
  library.state.subscribe(publishReport);
  tracker.state.subscribe(({ session }, previousState) => {
    if (session?.endedAtMs !== previousState.session?.endedAtMs) publishReport();
  });

  return {
    state,
    library,
    tracker,
    watchLink: link.watchLink,

    pairNewWatch(): void {
      library.clear();
      state.setState({ status: 'ready', watchId: randomUUID() });
    },
  };
}
