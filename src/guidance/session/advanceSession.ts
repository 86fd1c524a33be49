import { type Cue, sortCues } from '@/src/plan/cue';
import type { LocationFix } from '@/src/services/location';

import {
  type EngineEvent,
  type EngineState,
  getCueOutcome,
  markCuePassed,
  stepBatch,
} from '../engine';

import { type ActiveSession, type Announcement, findCues, type Session } from './session';

/** Beyond this distance behind the athlete, a cue is no longer presented as "here". */
const MAX_BEHIND_M = 200;

function isFarBehind(engine: EngineState, cue: Cue): boolean {
  return engine.progressM - cue.distanceFromStartM > MAX_BEHIND_M;
}

/** Hazards sort first. Other cards keep their order. */
function compareCardPriority(a: Cue, b: Cue): number {
  return Number(b.kind === 'hazard') - Number(a.kind === 'hazard');
}

function listCueIds(events: readonly EngineEvent[], type: 'cue' | 'reminder'): string[] {
  return events.flatMap((event) => (event.type === type ? event.cueId : []));
}

function listPassedCueIds(events: readonly EngineEvent[]): string[] {
  return events.flatMap((event) =>
    event.type === 'passed' && !event.isBeforeJoin ? event.cueId : [],
  );
}

/** One notice for all of `cues`. A hazard that is behind the athlete needs none. */
function announcePassedCues(engine: EngineState, cues: readonly Cue[]): Announcement[] {
  const cueIds = sortCues([...new Set(cues)])
    .filter((cue) => cue.kind !== 'hazard' && getCueOutcome(engine, cue).type === 'passed')
    .map((cue) => cue.id);
  return cueIds.length > 0 ? [{ type: 'passed', cueIds }] : [];
}

function announceReminders(engine: EngineState, cues: readonly Cue[]): Announcement[] {
  return cues
    .filter((cue) => getCueOutcome(engine, cue).type === 'pending')
    .filter((cue) => cue.distanceFromStartM > engine.progressM)
    .map((cue) => ({ type: 'reminder', cueId: cue.id }));
}

function announceStatus({ status }: EngineState, events: readonly EngineEvent[]): Announcement[] {
  if (status.type !== 'off_course' && status.type !== 'finished') return [];
  const event = events.findLast(({ type }) => type === status.type);
  return event ? [{ type: status.type, timeMs: event.timeMs }] : [];
}

/**
 * Applies a batch of fixes and queues its alerts and cards. A batch can be minutes long, so only
 * what still holds at its end is announced.
 */
export function advanceSession(
  { session, plan, route }: ActiveSession,
  fixes: readonly LocationFix[],
): Session {
  if (session.isPaused) return session;
  const { state, events } = stepBatch({ route, cues: plan.cues }, session.engine, fixes);

  const triggeredCues = findCues(plan, listCueIds(events, 'cue'));
  const dueCues = triggeredCues.filter((cue) => !isFarBehind(state, cue));
  const lateCues = triggeredCues.filter((cue) => isFarBehind(state, cue));
  const engine = lateCues.reduce(markCuePassed, state);
  const retainedCards = findCues(plan, session.cardCueIds).filter(
    (cue) => !isFarBehind(engine, cue),
  );

  return {
    ...session,
    engine,
    cardCueIds: [...retainedCards, ...dueCues].sort(compareCardPriority).map((cue) => cue.id),
    outbox: [
      ...session.outbox,
      ...announcePassedCues(engine, [...lateCues, ...findCues(plan, listPassedCueIds(events))]),
      ...dueCues.map((cue): Announcement => ({ type: 'cue', cueId: cue.id })),
      ...announceReminders(engine, findCues(plan, listCueIds(events, 'reminder'))),
      ...announceStatus(engine, events),
    ],
  };
}
