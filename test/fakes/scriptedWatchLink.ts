import { METRICS_BY_ACTIVITY } from '@/src/plan/metricAlert';

/** A ready connection. `reportOverrides` are fields of the watch's report. */
export function buildConnection({ watchId = 'watch-1', ...reportOverrides } = {}) {
  const report = { version: 1, reportedAtMs: 0, plans: [], supportedMetrics: METRICS_BY_ACTIVITY };
  return { status: 'ready', watchId, report: { ...report, ...reportOverrides } };
}

/** A WatchLink that records requests, and stays silent until the test makes it answer. */
export function createScriptedWatchLink(initialConnection = buildConnection()) {
  const ackListeners = new Set();
  const connectionListeners = new Set();
  const transfers = [];
  const removals = [];
  let connection = initialConnection;

  const subscribeTo = (listeners) => (listener) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };

  return {
    transfers,
    removals,
    getConnection: () => connection,
    install: (payload) =>
      new Promise((resolve, reject) => transfers.push({ payload, resolve, reject })),
    remove: async (plan) => void removals.push(plan),
    onAck: subscribeTo(ackListeners),
    onConnectionChange: subscribeTo(connectionListeners),

    emitAck: (ack) => ackListeners.forEach((listener) => listener({ version: 1, ...ack })),
    setConnection(nextConnection) {
      connection = nextConnection;
      connectionListeners.forEach((listener) => listener(connection));
    },
  };
}
