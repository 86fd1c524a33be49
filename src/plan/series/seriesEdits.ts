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

/** Adds `series` with its numbered cues, replacing any series that has the same id. */
export function saveSeries(plan: Plan, route: Route, series: Series, createId: () => string): Plan {
  // Reused ids keep a running guidance session from firing these cues again.
  const previousIds = listSeriesCues(plan, series.id).map(({ id }) => id);
  const getId = (index: number) => previousIds[index] ?? createId();
  const { distancesM } = getSeriesLayout(plan, route, series);
  const cues = createNumberedCues(series.template, route, distancesM, getId);
  const otherSeries = plan.series.filter(({ id }) => id !== series.id);
  return replaceCues({ ...plan, series: [...otherSeries, series] }, [
    ...listOtherCues(plan, series.id),
    ...cues.map((cue) => ({ ...cue, seriesId: series.id })),
  ]);
}

export function removeSeries(plan: Plan, seriesId: string): Plan {
  return replaceCues(plan, listOtherCues(plan, seriesId));
}

/** Parsing drops the position fields and puts the keys in the schema's order. */
function serializeContent(content: CueContent): string {
  return JSON.stringify(cueContentSchema.parse(content));
}

/** False once a cue was edited, moved or deleted alone, or the planned times have shifted. */
export function matchesSeriesRule(plan: Plan, route: Route, series: Series): boolean {
  const cues = listSeriesCues(plan, series.id);
  const { distancesM } = getSeriesLayout(plan, route, series);
  return (
    cues.length === distancesM.length &&
    cues.every(
      (cue, index) =>
        cue.distanceFromStartM === distancesM[index] &&
        serializeContent(cue) === serializeContent(numberContent(series.template, index)),
    )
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
    const isOutdated =
      matchesSeriesRule(previousPlan, route, series) && !matchesSeriesRule(plan, route, series);
    const { requestedCount } = getSeriesLayout(plan, route, series);
    const addedCount = requestedCount - listSeriesCues(plan, series.id).length;
    if (isOutdated && requestedCount > 0 && addedCount <= spareCapacity) {
      retimableSeries.push(series);
      spareCapacity -= addedCount;
    }
  }
  return retimableSeries;
}
