import type { Clock } from '@/src/services/clock';

import { createPersistedStore } from './persistedStore';

const TIMER_RESOLUTION_MS = 25;

export interface VirtualClock extends Clock {
  /** Sets how many virtual milliseconds pass per real millisecond. */
  setRate(rate: number): void;
  advanceBy(durationMs: number): void;
}

interface Timer {
  readonly dueAtMs: number;
  readonly callback: () => void;
}

/** A clock that can run fast or jump ahead. It is monotonic across page reloads. */
export function createVirtualClock(): VirtualClock {
  const state = createPersistedStore('clock', { offsetMs: 0 });
  const timers = new Set<Timer>();
  let rate = 1;
  let lastTickMs = Date.now();

  const getNowMs = () => Date.now() + state.getState().offsetMs;

  function advanceBy(durationMs: number): void {
    if (durationMs > 0)
      state.setState(({ offsetMs }) => ({ offsetMs: offsetMs + Math.round(durationMs) }));
    for (const timer of [...timers]) {
      if (timer.dueAtMs <= getNowMs() && timers.delete(timer)) timer.callback();
    }
  }

  setInterval(() => {
    const elapsedMs = Date.now() - lastTickMs;
    lastTickMs += elapsedMs;
    advanceBy(elapsedMs * (rate - 1));
  }, TIMER_RESOLUTION_MS);

  return {
    getNowMs,
    advanceBy,
    setRate(nextRate) {
      rate = nextRate;
    },
    startTimer(delayMs, callback) {
      const timer = { dueAtMs: getNowMs() + delayMs, callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },
  };
}
