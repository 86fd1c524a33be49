import { useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';

import { useIsInBackground } from './useIsInBackground';

const skipSubscription = () => () => {};

/** Like `useStore`, but a change renders nothing in the background, where fixes arrive for hours. */
export function useForegroundStore<State, Slice>(
  store: StoreApi<State>,
  select: (state: State) => Slice,
): Slice {
  const subscribe = useIsInBackground() ? skipSubscription : store.subscribe;
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
