import type { Plan } from '@/src/plan/plan';
import type { Route, Waypoint } from '@/src/route/route';

export type UnreadableReason = 'damaged' | 'newer_version';

export type PlanEntry =
  | { readonly status: 'readable'; readonly id: string; readonly plan: Plan }
  | { readonly status: UnreadableReason; readonly id: string };

export type RouteKey = Pick<Plan, 'id' | 'routeId'>;

export interface RouteData {
  readonly route: Route;
  readonly waypoints: readonly Waypoint[];
}

export interface RouteSource extends RouteData {
  readonly gpxBytes: Uint8Array;
}

/** Operations run one at a time, and each leaves a plan wholly old or wholly new. */
export interface PlanStore {
  /** Every plan record, newest first, including unreadable ones. Reads no route file. */
  list(): Promise<PlanEntry[]>;
  get(planId: string): Promise<Plan | null>;
  /** `source` is required when `plan.routeId` is new: on import, duplication or replacement. */
  save(plan: Plan, source?: RouteSource): Promise<void>;
  delete(planId: string): Promise<void>;
  readRoute(plan: RouteKey): Promise<RouteData>;
  readGpx(plan: RouteKey): Promise<Uint8Array>;
  /** Deletes files that an interrupted operation left unreferenced. */
  deleteOrphanedFiles(): Promise<void>;
}
