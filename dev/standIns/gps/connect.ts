import { navigationRef } from '@/app/navigation/routes';
import type { Runtime } from '@/src/runtime';
import type { ExtractState } from 'zustand';

import type { GpsSimulator } from './simulator';
import { createPlanTrack } from './track';

function findOpenPlanId(): string | null {
  const routes = navigationRef.getRootState()?.routes ?? [];
  const planIds = routes.flatMap(({ params }) =>
    params && 'planId' in params ? String(params.planId) : [],
  );
  return planIds.at(-1) ?? null;
}

function hasWatchSession({ connection }: ExtractState<Runtime['watchSync']['state']>): boolean {
  return connection.status === 'ready' && Boolean(connection.report?.session);
}

/** Keeps `gps` on the running session's course, or else on the one that is open in the app. */
export function connectGpsSimulator(gps: GpsSimulator, runtime: Runtime): void {
  const { guidance, planRepository, services, watchSync } = runtime;

  async function loadCourse(): Promise<void> {
    const { planId } = gps.state.getState();
    const plan = planId === null ? null : await services.planStore.get(planId);
    const routeData = plan && (await services.planStore.readRoute(plan).catch(() => null));
    if (planId !== gps.state.getState().planId) return;
    gps.tracks.setState({ course: plan && routeData && createPlanTrack(plan, routeData.route) });
  }

  void loadCourse();
  planRepository.subscribe(() => void loadCourse());
  gps.state.subscribe(({ planId }, previousState) => {
    if (planId === previousState.planId) return;
    gps.tracks.setState({ course: null });
    void loadCourse();
  });

  navigationRef.addListener('state', () => {
    const planId = findOpenPlanId();
    const isIdle = !gps.state.getState().isMoving && !guidance.state.getState().active;
    if (planId !== null && isIdle) gps.selectPlan(planId);
  });

  watchSync.state.subscribe((state, previousState) => {
    const hasEnded =
      hasWatchSession(previousState) &&
      !hasWatchSession(state) &&
      state.connection.status === 'ready';
    if (hasEnded && !guidance.state.getState().active) gps.returnToStart();
  });

  guidance.state.subscribe(({ active, lastEntry }, previousState) => {
    const wasStopped = !active && previousState.active && lastEntry?.endReason !== 'finished';
    if (wasStopped && !hasWatchSession(watchSync.state.getState())) gps.returnToStart();

    const isNewSession = active && !previousState.active && !active.session.engine.lastFix;
    if (!isNewSession) return;
    const { planId, engine } = active.session;
    gps.startMoving(planId);
    if (engine.progressM > 0) gps.jumpToDistance(engine.progressM);
  });
}
