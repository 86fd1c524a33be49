import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Plan } from '@/src/plan/plan';
import type { Route } from '@/src/route/route';
import type { WatchConnection } from '@/src/services/watchLink';
import { getWatchStatus, type WatchStatus } from '@/src/watch/watchStatus';

import { useRuntime } from './useRuntime';
import { useSettings } from './useSettings';

export function useWatchConnection(): WatchConnection {
  return useStore(useRuntime().watchSync.state, (state) => state.connection);
}

export function useWatchStatus(plan: Plan): WatchStatus {
  const { units } = useSettings();
  return useStore(
    useRuntime().watchSync.state,
    useShallow((state) => getWatchStatus(state, plan, units)),
  );
}

/** The session that the watch last reported as running, or null. */
export function useWatchSession() {
  const connection = useWatchConnection();
  return connection.status === 'ready' ? (connection.report?.session ?? null) : null;
}

/** Sends the plan on mount, or as soon as a watch is ready. Returns a function that sends it again. */
export function useSendToWatch(plan: Plan, route: Route): () => void {
  const { watchSync } = useRuntime();
  const isWatchReady = useWatchConnection().status === 'ready';
  const sendPlan = () => void watchSync.sendPlan(plan, route);
  const onWatchReady = useEffectEvent(sendPlan);

  useEffect(() => {
    if (isWatchReady) onWatchReady();
  }, [isWatchReady]);

  return sendPlan;
}
