import { i18n } from '@/src/i18n';
import type { Cue } from '@/src/plan/cue';
import { summarizeAction } from '@/src/plan/delivery/actionText';
import { composeDelivery, type Delivery } from '@/src/plan/delivery/composeDelivery';
import type { AlertContent } from '@/src/plan/delivery/deliverAlert';
import type { UnitSystem } from '@/src/plan/settings';
import { createFormatter, formatHoursMinutesSeconds } from '@/src/plan/units/format';

import { getCueOutcome } from '../engine';
import { getDirectionToRoute } from '../view/directions';

import { getRaceClock } from './raceClock';
import { type ActiveSession, type Announcement, findCues } from './session';

/** The delivery of `cue` with the facts about time as of the moment that it fired. */
export function composeFiredCue(active: ActiveSession, cue: Cue, units: UnitSystem): Delivery {
  const { session, plan, route } = active;
  const outcome = getCueOutcome(session.engine, cue);
  const timing = outcome.type === 'pending' ? undefined : getRaceClock(active, outcome.timeMs);
  return composeDelivery({ plan, route, units }, cue, timing);
}

function composeReminder(active: ActiveSession, cue: Cue, units: UnitSystem): Delivery {
  const { session, plan, route } = active;
  const { lastFix, progressM } = session.engine;
  return composeDelivery({ plan, route, units }, cue, {
    ...getRaceClock(active, lastFix?.timeMs ?? session.startedAtMs),
    reminderDistanceM: cue.distanceFromStartM - progressM,
  });
}

function composePassedNotice(
  { session }: ActiveSession,
  cues: readonly Cue[],
  units: UnitSystem,
): AlertContent {
  const formatter = createFormatter(units);
  const [cue] = cues;
  const title = i18n.t('guidance.alert.passed', {
    count: cues.length,
    title: cue.title,
    distance: formatter.formatProximity(
      Math.max(0, session.engine.progressM - cue.distanceFromStartM),
    ),
  });
  const body =
    cues.length === 1
      ? summarizeAction(cue, formatter)
      : cues.map((passedCue) => passedCue.title).join(', ');
  return { notification: { title, body }, speech: null, pattern: 'notice' };
}

function composeOffCourseAlert(active: ActiveSession, units: UnitSystem): AlertContent | null {
  const direction = getDirectionToRoute(active);
  if (!direction) return null;
  const body = i18n.t('guidance.alert.offCourse', {
    distance: createFormatter(units).formatProximity(direction.distanceM),
    direction: i18n.t(`guidance.compass.${direction.compassPoint}`),
  });
  const title = i18n.t('guidance.status.off_course');
  return { notification: { title, body }, speech: null, pattern: 'urgent' };
}

function composeFinishAlert(active: ActiveSession, timeMs: number): AlertContent {
  const { raceTimeS } = getRaceClock(active, timeMs);
  const title =
    raceTimeS === null
      ? i18n.t('guidance.alert.finished')
      : i18n.t('guidance.alert.finishedIn', { time: formatHoursMinutesSeconds(raceTimeS) });
  return { notification: { title, body: active.plan.name }, speech: null, pattern: 'notice' };
}

/** Null if the announcement's cues have been deleted from the plan. */
export function composeAlert(
  active: ActiveSession,
  announcement: Announcement,
  units: UnitSystem,
): AlertContent | null {
  switch (announcement.type) {
    case 'cue':
    case 'reminder': {
      const [cue] = findCues(active.plan, [announcement.cueId]);
      const composeCueAlert = announcement.type === 'cue' ? composeFiredCue : composeReminder;
      return cue ? composeCueAlert(active, cue, units) : null;
    }
    case 'passed': {
      const cues = findCues(active.plan, announcement.cueIds);
      return cues.length > 0 ? composePassedNotice(active, cues, units) : null;
    }
    case 'off_course':
      return composeOffCourseAlert(active, units);
    case 'finished':
      return composeFinishAlert(active, announcement.timeMs);
  }
}
