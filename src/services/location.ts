import type { Unsubscribe } from './subscription';

export interface LocationFix {
  readonly timeMs: number;
  readonly lat: number;
  readonly lon: number;
  /** Horizontal accuracy as the platform reports it; null, zero or negative when unknown. */
  readonly accuracyM: number | null;
}

/** `background` keeps delivering with the screen locked, and needs the Always permission. */
export type TrackingMode = 'foreground' | 'background';

/** Batches may be late, unsorted or overlapping. A background task awaits the returned promise. */
export type FixListener = (fixes: readonly LocationFix[]) => Promise<void> | void;

export interface LocationSource {
  /** Starts updates, or switches their mode. Idempotent. */
  start(mode: TrackingMode): Promise<void>;
  /** Stops updates, including those that an earlier process started. Idempotent. */
  stop(): Promise<void>;
  subscribe(listener: FixListener): Unsubscribe;
}
