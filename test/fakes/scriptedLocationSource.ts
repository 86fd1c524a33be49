/** A LocationSource that emits the scripted fixes of test/support/fixes.ts, advancing `clock`. */
export function createScriptedLocationSource(clock) {
  const listeners = new Set();

  const source = {
    trackingMode: null,
    async start(trackingMode) {
      source.trackingMode = trackingMode;
    },
    async stop() {
      source.trackingMode = null;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    addTimestamps: (scriptedFixes) =>
      scriptedFixes.map(({ delayMs, ...fix }) => {
        clock.advanceBy(delayMs);
        return { ...fix, timeMs: clock.getNowMs() };
      }),
    async emitBatch(fixes) {
      await Promise.all(Array.from(listeners, (listener) => listener(fixes)));
    },
    async playFixes(scriptedFixes) {
      for (const fix of scriptedFixes) await source.emitBatch(source.addTimestamps([fix]));
    },
  };
  return source;
}
