const GRANTED_PERMISSIONS = {
  foregroundLocation: 'granted',
  backgroundLocation: 'granted',
  notifications: 'granted',
  isLocationPrecise: true,
  isLocationEnabled: true,
};

/** Everything is granted unless `overrides` says otherwise. Prompts are answered with `promptAnswer`. */
export function createFakePermissions({ promptAnswer = 'granted', ...overrides } = {}) {
  const listeners = new Set();
  const requestedKinds = [];
  let state = { ...GRANTED_PERMISSIONS, ...overrides };

  return {
    requestedKinds,
    getState: async () => state,
    async request(kind) {
      requestedKinds.push(kind);
      state = { ...state, [kind]: promptAnswer };
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    returnFromSettings(changes) {
      state = { ...state, ...changes };
      listeners.forEach((listener) => listener());
    },
  };
}
