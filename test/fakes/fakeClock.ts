/** A Clock that moves only through `advanceBy`. */
export function createFakeClock(initialMs = Date.parse('2027-06-05T06:00:00Z')) {
  const timers = new Set();
  let nowMs = initialMs;

  return {
    getNowMs: () => nowMs,
    startTimer(delayMs, callback) {
      const timer = { dueAtMs: nowMs + delayMs, callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    advanceBy(durationMs) {
      nowMs += durationMs;
      for (const timer of [...timers]) {
        if (timer.dueAtMs <= nowMs && timers.delete(timer)) timer.callback();
      }
    },
  };
}
