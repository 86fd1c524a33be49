import { i18n } from '@/src/i18n';
import { getPlannedMarginS, listCutoffs, type ResolvedCutoff } from '@/src/plan/cutoffs';

import { createArrivalCell, createTimeCell, type SheetContext } from './sheetContext';
import { type Cell, createLines, type Table } from './table';

function createMarginCell({ schedule, formatter }: SheetContext, cutoff: ResolvedCutoff): Cell {
  if (!schedule) return [];
  const marginS = getPlannedMarginS(cutoff, schedule);
  const duration = formatter.formatDuration(Math.abs(marginS));
  return marginS >= 0
    ? createLines('plain', i18n.t('export.sheet.inHand', { duration }))
    : createLines('warning', i18n.t('export.sheet.missed', { duration }));
}

export function buildCutoffTable(context: SheetContext): Table {
  const { plan, formatter } = context;
  return {
    title: i18n.t('export.sheet.cutoffs'),
    columns: ['distance', 'planned', 'aidStation', 'cutoff', 'margin'],
    rows: listCutoffs(plan).map(({ cue, cutoffS }) => ({
      marker: { number: plan.cues.indexOf(cue) + 1, kind: cue.kind },
      cells: [
        createLines('strong', formatter.formatDistance(cue.distanceFromStartM)),
        createArrivalCell(context, cue.distanceFromStartM),
        createLines('strong', cue.title),
        createTimeCell(context, cutoffS),
        createMarginCell(context, { cue, cutoffS }),
      ],
    })),
  };
}
