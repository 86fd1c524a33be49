import { z } from 'zod';

import type { Cue } from '@/src/plan/cue';
import type { Plan } from '@/src/plan/plan';
import type { Route } from '@/src/route/route';

import { createEngineState, engineStateSchema, relocateProgress } from '../engine';

/** Identifies one alert. Its text is composed on delivery, which keeps the stored session small. */
const announcementSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['cue', 'reminder']), cueId: z.string() }),
  z.object({ type: z.literal('passed'), cueIds: z.array(z.string()).min(1) }),
  z.object({ type: z.enum(['off_course', 'finished']), timeMs: z.number() }),
]);

export const sessionSchema = z.object({
  id: z.string().min(1),
  planId: z.string().min(1),
  /** The route that the distances in `engine` refer to. */
  routeId: z.string().min(1),
  /** The plan's revision at the start, or when the athlete last dismissed the edit notice. */
  acknowledgedRevision: z.int(),
  startedAtMs: z.number(),
  isPaused: z.boolean(),
  /** Shows cues on the screen only: no notification, haptic or speech. */
  isSilent: z.boolean(),
  keepsScreenOn: z.boolean(),
  engine: engineStateSchema,
  /** Stored before delivery and cleared after it, so that a killed process loses no alert. */
  outbox: z.array(announcementSchema),
  /** Cues whose cards are queued. The first is on screen. */
  cardCueIds: z.array(z.string()),
  checkedIndexesByCueId: z.record(z.string(), z.array(z.int())),
});

export type Announcement = z.infer<typeof announcementSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type SessionOptions = Pick<Session, 'isSilent' | 'keepsScreenOn'>;

export interface StartOptions extends SessionOptions {
  readonly startM: number;
}

/** A session with the current version of its plan. */
export interface ActiveSession {
  readonly session: Session;
  readonly plan: Plan;
  readonly route: Route;
}

export function createSession(
  id: string,
  plan: Plan,
  startedAtMs: number,
  { startM, ...options }: StartOptions,
): Session {
  return {
    ...options,
    id,
    planId: plan.id,
    routeId: plan.routeId,
    acknowledgedRevision: plan.revision,
    startedAtMs,
    isPaused: false,
    engine: createEngineState({ startedAtMs, startM }),
    outbox: [],
    cardCueIds: [],
    checkedIndexesByCueId: {},
  };
}

/** Pairs `session` with `plan`. On a replaced route, tracking restarts and cue outcomes are kept. */
export function attachPlan(session: Session, plan: Plan, route: Route): ActiveSession {
  if (session.routeId === plan.routeId) return { session, plan, route };
  const engine = relocateProgress(
    session.engine,
    Math.min(session.engine.progressM, route.distanceM),
  );
  return { session: { ...session, engine, routeId: plan.routeId }, plan, route };
}

/** The cues of `plan` with these ids, in the order of `cueIds`. Deleted cues are omitted. */
export function findCues(plan: Plan, cueIds: readonly string[]): Cue[] {
  return cueIds.flatMap((cueId) => plan.cues.find((cue) => cue.id === cueId) ?? []);
}
