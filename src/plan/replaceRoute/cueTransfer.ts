import { SAME_PATH_WIDTH_M } from '@/src/route/approaches';
import { getDistanceM } from '@/src/route/geo';

import { type Cue, type CueKind, moveCue } from '../cue';

import { matchPass, type RouteChange } from './matchPass';

/** A smaller change of distance along the route is not reported. */
export const MIN_SHIFT_M = 50;
/** These kinds describe their location, so they would mislead anywhere else. */
const LOCATION_BOUND_KINDS: readonly CueKind[] = ['aid_station', 'hazard'];

/**
 * - `unmatched`: the new route does not have the cue's coordinate or pass.
 * - `moved`: the new route passes nearby, and the cue moves onto it.
 * - `shifted`: the coordinate is the same, and its distance from the start differs.
 */
export const TRANSFER_STATUSES = ['unmatched', 'moved', 'shifted', 'unchanged'] as const;
export type TransferStatus = (typeof TRANSFER_STATUSES)[number];

export interface CueTransfer {
  readonly status: TransferStatus;
  readonly oldCue: Cue;
  /** An unmatched cue keeps its distance from the last matched cue before it. */
  readonly newCue: Cue;
  /** Straight-line distance between `oldCue` and `newCue`. */
  readonly offsetM: number;
  readonly isKept: boolean;
}

function getMatchedStatus(offsetM: number, shiftM: number): TransferStatus {
  if (offsetM > SAME_PATH_WIDTH_M) return 'moved';
  return Math.abs(shiftM) >= MIN_SHIFT_M ? 'shifted' : 'unchanged';
}

/** Proposes a position on the new route for each of `cues`, which are in course order. */
export function transferCues(cues: readonly Cue[], change: RouteChange): CueTransfer[] {
  const transfers: CueTransfer[] = [];
  let shiftM = 0;

  for (const oldCue of cues) {
    const matchedM = matchPass(change, oldCue, shiftM);
    const distanceM = matchedM ?? oldCue.distanceFromStartM + shiftM;
    const newCue = moveCue(oldCue, change.newRoute, distanceM);
    const offsetM = getDistanceM(oldCue, newCue);

    if (matchedM === null) {
      const isInRange = newCue.distanceFromStartM === distanceM;
      const isKept = isInRange && !LOCATION_BOUND_KINDS.includes(oldCue.kind);
      transfers.push({ status: 'unmatched', oldCue, newCue, offsetM, isKept });
    } else {
      shiftM = matchedM - oldCue.distanceFromStartM;
      const status = getMatchedStatus(offsetM, shiftM);
      transfers.push({ status, oldCue, newCue, offsetM, isKept: true });
    }
  }
  return transfers;
}

export function toggleKept(transfers: readonly CueTransfer[], cueId: string): CueTransfer[] {
  return transfers.map((transfer) =>
    transfer.oldCue.id === cueId ? { ...transfer, isKept: !transfer.isKept } : transfer,
  );
}
