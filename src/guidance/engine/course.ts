import type { Coordinate } from '@/src/route/geo';
import type { Route } from '@/src/route/route';

export interface EngineCue extends Coordinate {
  readonly id: string;
  readonly distanceFromStartM: number;
  readonly radiusM: number;
  readonly repeatReminder: boolean;
}

export interface Course {
  readonly route: Route;
  /** Sorted by `distanceFromStartM`, which is then the order of the events of one fix. */
  readonly cues: readonly EngineCue[];
}
