import type { WatchConnection } from '@/src/services/watchLink';

export interface WatchSimulatorState {
  readonly status: WatchConnection['status'];
  readonly watchId: string;
  /**
   * `silent` is a watch out of range: messages stay queued in both directions until it returns.
   * `reject` is a watch with a full disk, and `drop` a file transfer that the system gives up on.
   */
  readonly response: 'acknowledge' | 'silent' | 'reject' | 'drop';
  /** Time from sending a request to receiving its acknowledgement. */
  readonly roundTripMs: number;
  readonly supportsMetricAlerts: boolean;
}

export const INITIAL_WATCH_STATE: WatchSimulatorState = {
  status: 'ready',
  watchId: 'first-watch',
  response: 'acknowledge',
  roundTripMs: 2000,
  supportsMetricAlerts: true,
};
