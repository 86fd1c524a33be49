import { persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** Stand-in state that outlives a page reload, as a device's state outlives the app's process. */
export function createPersistedStore<State>(name: string, initialState: State): StoreApi<State> {
  return createStore<State>()(persist(() => initialState, { name: `stand-in:${name}` }));
}
