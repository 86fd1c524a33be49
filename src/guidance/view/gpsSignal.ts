import type { LocationFix } from '@/src/services/location';

import { isUsableFix } from '../engine';

/** Fixes arrive every second, so a bridge or a few poor fixes stay within this time. */
const SIGNAL_TIMEOUT_MS = 20_000;

export interface Reception {
  readonly lastFix: LocationFix | null;
  readonly lastUsableFix: LocationFix | null;
}

export interface GpsSignal {
  /** `weak`: fixes arrive, but none is accurate enough to trigger a cue. */
  readonly quality: 'good' | 'weak' | 'none';
  readonly accuracyM: number | null;
}

export const NO_RECEPTION: Reception = { lastFix: null, lastUsableFix: null };

export function updateReception(reception: Reception, fix: LocationFix): Reception {
  const selectNewer = (other: LocationFix | null) =>
    other && other.timeMs > fix.timeMs ? other : fix;
  const { lastFix, lastUsableFix } = reception;
  return {
    lastFix: selectNewer(lastFix),
    lastUsableFix: isUsableFix(fix) ? selectNewer(lastUsableFix) : lastUsableFix,
  };
}

export function getGpsSignal({ lastFix, lastUsableFix }: Reception, nowMs: number): GpsSignal {
  const minTimeMs = nowMs - SIGNAL_TIMEOUT_MS;
  if (lastUsableFix && lastUsableFix.timeMs >= minTimeMs)
    return { quality: 'good', accuracyM: lastUsableFix.accuracyM };
  return { quality: lastFix && lastFix.timeMs >= minTimeMs ? 'weak' : 'none', accuracyM: null };
}
