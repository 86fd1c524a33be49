import type { Clock } from '@/src/services/clock';
import type { WatchConnection, WatchLink } from '@/src/services/watchLink';
import type { PlanRevision, WatchAck, WatchReport } from '@/src/watch/messages';
import type { WatchPayload } from '@/src/watch/payload';
import type { StoreApi } from 'zustand/vanilla';

import { createPersistedStore } from '../persistedStore';

import { createMessageQueue } from './messageQueue';
import type { WatchSimulatorState } from './state';

export type WatchRequest =
  | { readonly type: 'install'; readonly plan: WatchPayload }
  | { readonly type: 'remove'; readonly plan: PlanRevision };

/** Connects the phone's WatchLink to `handleRequest`, which runs on the simulated watch. */
export function createSimulatedLink(
  clock: Clock,
  watchState: StoreApi<WatchSimulatorState>,
  initialReport: WatchReport,
  handleRequest: (request: WatchRequest) => WatchAck | null,
) {
  const received = createPersistedStore('watch-report', { report: initialReport });
  const ackListeners = new Set<(ack: WatchAck) => void>();
  const transferCallbacks = new WeakMap<WatchRequest, (isDelivered: boolean) => void>();

  const reports = createMessageQueue<WatchReport>('watch-reports', clock, watchState, (report) =>
    received.setState({ report }),
  );
  const acks = createMessageQueue<WatchAck>('watch-acks', clock, watchState, (ack) => {
    if (ackListeners.size === 0) acks.enqueueMessage(ack);
    ackListeners.forEach((listener) => listener(ack));
  });
  const requests = createMessageQueue('watch-requests', clock, watchState, deliverRequest);

  function deliverRequest(request: WatchRequest): void {
    const isDelivered = request.type === 'remove' || watchState.getState().response !== 'drop';
    transferCallbacks.get(request)?.(isDelivered);
    const ack = isDelivered && handleRequest(request);
    if (ack) acks.enqueueMessage(ack);
  }

  function sendRequest(request: WatchRequest): void {
    requests.enqueueMessage(request, (queued) => queued.plan.planId === request.plan.planId);
  }

  function getConnection(): WatchConnection {
    const { status, watchId } = watchState.getState();
    return status === 'ready' ? { status, watchId, ...received.getState() } : { status };
  }

  watchState.subscribe(({ watchId }, previousState) => {
    if (watchId !== previousState.watchId) received.setState({ report: initialReport });
  });

  const watchLink: WatchLink = {
    getConnection,

    install: (payload) =>
      new Promise((resolve, reject) => {
        // The JSON round trip leaves the watch with exactly what a file would carry.
        const request: WatchRequest = {
          type: 'install',
          plan: JSON.parse(JSON.stringify(payload)),
        };
        transferCallbacks.set(request, (isDelivered) =>
          isDelivered ? resolve() : reject(new Error('The simulated file transfer was dropped')),
        );
        sendRequest(request);
      }),

    remove: async (plan) => sendRequest({ type: 'remove', plan }),

    onAck(listener) {
      ackListeners.add(listener);
      return () => ackListeners.delete(listener);
    },

    onConnectionChange(listener) {
      const notifyListener = () => listener(getConnection());
      const unsubscribers = [
        watchState.subscribe(notifyListener),
        received.subscribe(notifyListener),
      ];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };

  return {
    watchLink,
    publishReport: (report: WatchReport) => reports.enqueueMessage(report, () => true),
  };
}
