import type { Route } from '@/src/route/route';

import { createCue, type Cue, type CueContent, cueContentSchema, MAX_TITLE_LENGTH } from '../cue';
import { getRemainingCueCapacity, replaceCues } from '../cueEdits';
import { MAX_CUE_COUNT, type Plan, type Series } from '../plan';
import { truncateText } from '../text';

import { layOutSeries, type SeriesLayout } from './seriesLayout';

export function listSeriesCues(plan: Plan, seriesId: string): Cue[] {
  return plan.cues.filter((cue) => cue.seriesId === seriesId);
}

export function listOtherCues(plan: Plan, seriesId: string): Cue[] {
  return plan.cues.filter((cue) => cue.seriesId !== seriesId);
}

/** The layout of `series` in the capacity that the plan's other cues leave. */
export function getSeriesLayout(
  plan: Plan,
  route: Route,
  series: Omit<Series, 'template'>,
): SeriesLayout {
  return layOutSeries(series, plan, route, MAX_CUE_COUNT - listOtherCues(plan, series.id).length);
}

function numberContent(template: CueContent, index: number): CueContent {
  const suffix = ` ${index + 1}`;
  return {
    ...template,
    title: truncateText(template.title, MAX_TITLE_LENGTH - suffix.length) + suffix,
  };
}

export function createNumberedCues(
  template: CueContent,
  route: Route,
  distancesM: readonly number[],
  getId: (index: number) => string,
): Cue[] {
  return distancesM.map((distanceM, index) =>
    createCue(getId(index), numberContent(template, index), route, distanceM),
  );
}

/**
 * For each distance, the id of a previous cue at that position. A running session records outcomes
 * by id, so a cue that stays must keep its id, and a cue elsewhere must not inherit one.
 */
function findReusableIds(
  previousCues: readonly Cue[],
  distancesM: readonly number[],
): (string | undefined)[] {
  const unmatchedCues = new Set(previousCues);
  return distancesM.map((distanceM) => {
    const cue = [...unmatchedCues].find(
      ({ distanceFromStartM, radiusM }) => Math.abs(distanceFromStartM - distanceM) <= radiusM,
    );
    if (cue) unmatchedCues.delete(cue);
    return cue?.id;
  });
}

/** Adds `series` with its numbered cues, replacing any series that has the same id. */
export function saveSeries(plan: Plan, route: Route, series: Series, createId: () => string): Plan {
  const { distancesM } = getSeriesLayout(plan, route, series);
  const reusedIds = findReusableIds(listSeriesCues(plan, series.id), distancesM);
  const getId = (index: number) => reusedIds[index] ?? createId();
  const cues = createNumberedCues(series.template, route, distancesM, getId);
  const otherSeries = plan.series.filter(({ id }) => id !== series.id);
  return replaceCues({ ...plan, series: [...otherSeries, series] }, [
    ...listOtherCues(plan, series.id),
    ...cues.map((cue) => ({ ...cue, seriesId: series.id })),
  ]);
}

/** Limits `series` to a route of `newDistanceM`. One that ran to the finish still does. */
export function fitSeries(series: Series, oldDistanceM: number, newDistanceM: number): Series {
  const toM = series.toM >= oldDistanceM ? newDistanceM : Math.min(series.toM, newDistanceM);
  return { ...series, fromM: Math.min(series.fromM, toM), toM };
}

export function removeSeries(plan: Plan, seriesId: string): Plan {
  return replaceCues(plan, listOtherCues(plan, seriesId));
}

/** Parsing drops the position fields and puts the keys in the schema's order. */
function serializeContent(content: CueContent): string {
  return JSON.stringify(cueContentSchema.parse(content));
}

function hasTemplateContent(plan: Plan, { id, template }: Series): boolean {
  return listSeriesCues(plan, id).every(
    (cue, index) => serializeContent(cue) === serializeContent(numberContent(template, index)),
  );
}

/** False once a cue was edited, moved or deleted alone, or the planned times have shifted. */
export function matchesSeriesRule(plan: Plan, route: Route, series: Series): boolean {
  const cues = listSeriesCues(plan, series.id);
  const { distancesM } = getSeriesLayout(plan, route, series);
  return (
    cues.length === distancesM.length &&
    cues.every((cue, index) => cue.distanceFromStartM === distancesM[index]) &&
    hasTemplateContent(plan, series)
  );
}

/**
 * The timed series that can follow the change of planned times from `previousPlan` to `plan`
 * without loss: they have no individual edits, and all of their cues still fit.
 */
export function listRetimableSeries(previousPlan: Plan, plan: Plan, route: Route): Series[] {
  const retimableSeries: Series[] = [];
  let spareCapacity = getRemainingCueCapacity(plan);
  for (const series of plan.series) {
    // Without a goal, a timed series has no positions to compare.
    const wasUntimed = series.interval.type === 'time' && previousPlan.goalTimeS === null;
    const wasUnedited = wasUntimed
      ? hasTemplateContent(previousPlan, series)
      : matchesSeriesRule(previousPlan, route, series);
    const isOutdated = wasUnedited && !matchesSeriesRule(plan, route, series);
    const { requestedCount } = getSeriesLayout(plan, route, series);
    const addedCount = requestedCount - listSeriesCues(plan, series.id).length;
    if (isOutdated && requestedCount > 0 && addedCount <= spareCapacity) {
      retimableSeries.push(series);
      spareCapacity -= addedCount;
    }
  }
  return retimableSeries;
}
