import { format } from 'date-fns/format';
import { z } from 'zod';

import { CUE_KINDS } from '@/src/plan/cue';
import { createSchedule } from '@/src/plan/pacing/schedule';
import { planSchema } from '@/src/plan/plan';

import { getCueOutcome } from '../engine';
import { getRaceClock } from '../session/raceClock';
import type { ActiveSession } from '../session/session';

/** When the athlete reached a distance. */
const splitSchema = z.object({
  timeMs: z.number(),
  raceTimeS: z.number().nullable(),
  /** Seconds behind the goal time's schedule; negative when ahead. */
  planDeltaS: z.number().nullable(),
});

const cueResultSchema = z.object({
  id: z.string(),
  kind: z.enum(CUE_KINDS),
  title: z.string(),
  distanceFromStartM: z.number(),
  outcome: z.enum(['fired', 'passed', 'pending']),
  /** Null for a cue that was not reached, or that lies before the distance of joining. */
  split: splitSchema.nullable(),
});

/** Self-contained, so that it outlives its plan. It holds no coordinates. */
export const historyEntrySchema = z.object({
  id: z.string().min(1),
  plan: planSchema.pick({
    name: true,
    activity: true,
    distanceM: true,
    thumbnailElevationsM: true,
  }),
  startedAtMs: z.number(),
  endReason: z.enum(['finished', 'stopped', 'plan_deleted']),
  endSplit: splitSchema,
  coveredM: z.number().min(0),
  cues: z.array(cueResultSchema),
});

export type HistoryEntry = z.infer<typeof historyEntrySchema>;
export type CueResult = z.infer<typeof cueResultSchema>;
export type EndReason = HistoryEntry['endReason'];

export function createHistoryEntry(
  active: ActiveSession,
  endReason: EndReason,
  endedAtMs: number,
): HistoryEntry {
  const { session, plan, route } = active;
  const { engine } = session;
  const { name, activity, distanceM, thumbnailElevationsM } = plan;
  const schedule = createSchedule(plan, route);
  const endM = endReason === 'finished' ? distanceM : engine.progressM;
  const startM = engine.startCrossedAtMs === null ? (engine.joinedAtM ?? endM) : 0;

  function createSplit(timeMs: number, reachedM: number) {
    const { raceTimeS } = getRaceClock(active, timeMs);
    const planDeltaS =
      schedule && raceTimeS !== null
        ? Math.round(raceTimeS - schedule.getElapsedAt(reachedM))
        : null;
    return { timeMs, raceTimeS, planDeltaS };
  }

  const cues = plan.cues.map((cue): CueResult => {
    const { id, kind, title, distanceFromStartM } = cue;
    const outcome = getCueOutcome(engine, cue);
    const wasReached =
      outcome.type === 'fired' || (outcome.type === 'passed' && distanceFromStartM >= startM);
    const split = wasReached ? createSplit(outcome.timeMs, distanceFromStartM) : null;
    return { id, kind, title, distanceFromStartM, outcome: outcome.type, split };
  });

  return {
    id: session.id,
    plan: { name, activity, distanceM, thumbnailElevationsM },
    startedAtMs: session.startedAtMs,
    endReason,
    endSplit: createSplit(endedAtMs, endM),
    coveredM: Math.max(0, endM - startM),
    cues,
  };
}

/** The race time, or the session's duration if it had no race time. */
export function getEntryTimeS({ startedAtMs, endSplit }: HistoryEntry): number {
  return endSplit.raceTimeS ?? (endSplit.timeMs - startedAtMs) / 1000;
}

/** "5 Jun 2027, 08:00". */
export function formatEntryDate({ startedAtMs }: HistoryEntry): string {
  return format(startedAtMs, 'd MMM yyyy, HH:mm');
}

export function listFiredCues({ cues }: HistoryEntry): CueResult[] {
  return cues.filter((cue) => cue.outcome === 'fired');
}
