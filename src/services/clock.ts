export type CancelTimer = () => void;

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getNowMs(): number;
  /** Calls `callback` once, after `delayMs` have elapsed on this clock. */
  startTimer(delayMs: number, callback: () => void): CancelTimer;
}

export function getIsoTimestamp(clock: Clock): string {
  return new Date(clock.getNowMs()).toISOString();
}
