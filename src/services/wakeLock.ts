export interface WakeLock {
  /** Keeps the screen on until `release`. Idempotent. */
  acquire(): Promise<void>;
  release(): Promise<void>;
}
