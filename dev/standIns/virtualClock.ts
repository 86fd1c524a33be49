import type { Clock } from '@/src/services/clock';

import { createPersistedStore } from './persistedStore';

const TIMER_RESOLUTION_MS = 25;

export interface VirtualClock extends Clock {
  advanceBy(durationMs: number): void;
}

interface Timer {
  readonly dueAtMs: number;
  readonly callback: () => void;
}

/** A clock that runs in real time and can jump ahead. It is monotonic across page reloads. */
export function createVirtualClock(): VirtualClock {
  const state = createPersistedStore('clock', { offsetMs: 0 });
  const timers = new Set<Timer>();

  const getNowMs = () => Date.now() + state.getState().offsetMs;

  function advanceBy(durationMs: number): void {
    state.setState(({ offsetMs }) => ({ offsetMs: offsetMs + Math.round(durationMs) }));
    runDueTimers();
  }

  function runDueTimers(): void {
    for (const timer of [...timers]) {
      if (timer.dueAtMs <= getNowMs() && timers.delete(timer)) timer.callback();
    }
  }

  setInterval(runDueTimers, TIMER_RESOLUTION_MS);

  return {
    getNowMs,
    advanceBy,

    startTimer(delayMs, callback) {
      const timer = { dueAtMs: getNowMs() + delayMs, callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },
  };
}
