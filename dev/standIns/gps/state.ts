export interface GpsState {
  /** When true, the only fixes are those passed to `emitFixes`. */
  readonly isManual: boolean;
  /** The plan whose course the athlete follows, unless a recording is loaded. */
  readonly planId: string | null;
  readonly isMoving: boolean;
  /** The athlete's position, as seconds from the start of the track. */
  readonly trackTimeS: number;
  /** Virtual seconds per real second while moving. */
  readonly speedUp: number | 'auto';
  /** Maximum position error on each axis. */
  readonly noiseM: number;
  readonly signal: 'good' | 'weak' | 'none';
  readonly isLeavingCourse: boolean;
  /** Distance to the right of the track. */
  readonly lateralOffsetM: number;
  /** How long the phone holds fixes back before it delivers them as one batch. */
  readonly batchIntervalS: number;
}

export const INITIAL_GPS_STATE: GpsState = {
  isManual: false,
  planId: null,
  isMoving: false,
  trackTimeS: 0,
  speedUp: 'auto',
  noiseM: 3,
  signal: 'good',
  isLeavingCourse: false,
  lateralOffsetM: 0,
  batchIntervalS: 0,
};
