import type { LocationFix } from '@/src/services/location';
import type { Permissions } from '@/src/services/permissions';
import type { Unsubscribe } from '@/src/services/subscription';
import { get as readStoredValue, set as writeStoredValue } from 'idb-keyval';
import { createStore } from 'zustand/vanilla';

import { createPersistedStore } from '../persistedStore';
import type { VirtualClock } from '../virtualClock';

import { createFix, getSpeedUp, moveAthlete } from './athlete';
import { createPhoneReceiver } from './phoneReceiver';
import { INITIAL_GPS_STATE } from './state';
import { getTrackDurationS, getTrackTimeS, type Track } from './track';

const TICK_INTERVAL_MS = 100;
const MIN_FIX_INTERVAL_MS = 1000;
/** At a high speed-up, fixes are spaced further apart so that a tick stays within this count. */
const MAX_FIXES_PER_TICK = 100;
const RECORDING_KEY = 'gps-recording';

const START_POSITION = { trackTimeS: 0, isLeavingCourse: false, lateralOffsetM: 0 };

interface Tracks {
  readonly course: Track | null;
  readonly recording: Track | null;
}

export type GpsSimulator = ReturnType<typeof createGpsSimulator>;

export function createGpsSimulator(clock: VirtualClock, permissions: Permissions) {
  const state = createPersistedStore('gps', INITIAL_GPS_STATE);
  const tracks = createStore<Tracks>(() => ({ course: null, recording: null }));
  const phone = createPhoneReceiver(permissions);
  const rawListeners = new Set<(fix: LocationFix) => void>();
  let lastFixTimeMs = clock.getNowMs();

  const getTrack = () => tracks.getState().recording ?? tracks.getState().course;

  async function emitFixes(fixes: readonly LocationFix[]): Promise<void> {
    for (const fix of fixes) rawListeners.forEach((listener) => listener(fix));
    await phone.receiveFixes(fixes, state.getState().batchIntervalS);
  }

  function runTick(): void {
    const track = getTrack();
    if (!track || state.getState().isManual) {
      lastFixTimeMs = clock.getNowMs();
      return;
    }

    // The clock gains a fixed step per tick, so a stalled page cannot overshoot a cue.
    clock.advanceBy((getSpeedUp(track, state.getState()) - 1) * TICK_INTERVAL_MS);
    const nowMs = clock.getNowMs();
    const intervalMs = Math.max(
      MIN_FIX_INTERVAL_MS,
      Math.ceil((nowMs - lastFixTimeMs) / MAX_FIXES_PER_TICK),
    );
    const fixes: LocationFix[] = [];
    let nextState = state.getState();
    while (lastFixTimeMs + intervalMs <= nowMs) {
      lastFixTimeMs += intervalMs;
      nextState = moveAthlete(track, nextState, intervalMs / 1000);
      fixes.push(createFix(track, nextState, lastFixTimeMs));
    }
    state.setState(nextState);
    if (nextState.signal !== 'none') void emitFixes(fixes);
  }

  function selectPlan(planId: string | null): void {
    if (planId !== state.getState().planId) state.setState({ ...START_POSITION, planId });
  }

  setInterval(runTick, TICK_INTERVAL_MS);
  void readStoredValue<Track | null>(RECORDING_KEY).then((recording = null) =>
    tracks.setState({ recording }),
  );

  return {
    state,
    tracks,
    phoneState: phone.state,
    locationSource: phone.locationSource,
    emitFixes,
    selectPlan,

    /** Reports every fix, whatever the phone's permissions, tracking mode and batching. */
    subscribeToFixes(listener: (fix: LocationFix) => void): Unsubscribe {
      rawListeners.add(listener);
      return () => rawListeners.delete(listener);
    },

    /** Continues from the current position, or from the start on a new or completed track. */
    startMoving(planId: string | null): void {
      selectPlan(planId);
      const track = getTrack();
      if (track && state.getState().trackTimeS >= getTrackDurationS(track))
        state.setState(START_POSITION);
      state.setState({ isMoving: true });
    },

    returnToStart(): void {
      state.setState({ ...START_POSITION, isMoving: false });
    },

    jumpToDistance(distanceM: number): void {
      const track = getTrack();
      if (!track) return;
      const trackTimeS = getTrackTimeS(track, distanceM);
      // The skipped time elapses too, so that the engine can infer the lap as it does after a tunnel.
      clock.advanceBy(Math.max(0, trackTimeS - state.getState().trackTimeS) * 1000);
      lastFixTimeMs = clock.getNowMs();
      state.setState({ trackTimeS });
    },

    /** Plays `recording` in place of the open course; null returns to the course. */
    async setRecording(recording: Track | null): Promise<void> {
      await writeStoredValue(RECORDING_KEY, recording);
      tracks.setState({ recording });
      state.setState(START_POSITION);
    },
  };
}
