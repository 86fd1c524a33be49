import { createStore } from 'zustand/vanilla';

interface CursorState {
  readonly distanceM: number;
  /** Equal to `distanceM`, except that it keeps its value for the length of a drag. */
  readonly settledM: number;
}

export type RouteCursor = ReturnType<typeof createRouteCursor>;

/** A distance along the route that the map and the profile share. It changes on every frame of a drag. */
export function createRouteCursor(initialM: number) {
  const state = createStore<CursorState>(() => ({ distanceM: initialM, settledM: initialM }));
  return {
    state,
    moveTo: (distanceM: number) => state.setState({ distanceM, settledM: distanceM }),
    dragTo: (distanceM: number) => state.setState({ distanceM }),
    endDrag: () => state.setState(({ distanceM }) => ({ settledM: distanceM })),
  };
}
