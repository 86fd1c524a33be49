import type { Clock } from '@/src/services/clock';

export const systemClock: Clock = {
  getNowMs: () => Date.now(),
  startTimer(delayMs, callback) {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },
};
