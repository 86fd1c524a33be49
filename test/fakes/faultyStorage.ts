/**
 * Wraps the stores so that storage call number `faultIndex` fails. A failing file write leaves half
 * of the file. What follows depends on `mode`:
 * - `error`: later calls succeed.
 * - `disk full`: later writes fail too; reads and deletions always succeed.
 * - `kill`: no later call has any effect.
 */
export function injectStorageFault({ keyValueStore, fileStore }, mode, faultIndex) {
  let callCount = 0;

  function shouldFail(methodName) {
    const callIndex = callCount++;
    if (mode === 'error') return callIndex === faultIndex;
    const isAffected = mode === 'kill' || ['setItem', 'writeFile'].includes(methodName);
    return isAffected && callIndex >= faultIndex;
  }

  function wrapStore(store) {
    return new Proxy(store, {
      get:
        (_, methodName) =>
        async (...args) => {
          if (!shouldFail(methodName)) return store[methodName](...args);
          if (methodName === 'writeFile')
            await store.writeFile(args[0], args[1].slice(0, args[1].length / 2));
          throw new Error(`Injected ${mode} in ${methodName}`);
        },
    });
  }

  return {
    keyValueStore: wrapStore(keyValueStore),
    fileStore: wrapStore(fileStore),
    getCallCount: () => callCount,
  };
}
