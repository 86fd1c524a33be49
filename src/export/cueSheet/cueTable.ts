import { i18n } from '@/src/i18n';
import type { Cue } from '@/src/plan/cue';
import { composeDelivery } from '@/src/plan/delivery/composeDelivery';
import { getElevationChange } from '@/src/route/elevation';

import { createArrivalCell, type SheetContext } from './sheetContext';
import { type Cell, createLines, type Table } from './table';

/** The distance from the start, over the length and ascent of the leg from `fromM`. */
function createDistanceCell({ route, formatter }: SheetContext, fromM: number, toM: number): Cell {
  const { ascentM } = getElevationChange(route, fromM, toM);
  const leg = i18n.t(ascentM >= 1 ? 'export.sheet.legWithAscent' : 'export.sheet.leg', {
    distance: formatter.formatDistance(toM - fromM),
    ascent: formatter.formatLength(ascentM),
  });
  return [...createLines('strong', formatter.formatDistance(toM)), ...createLines('muted', leg)];
}

function createCueCells(context: SheetContext, cue: Cue, previousM: number): Cell[] {
  const { title, action, detail, checklist, note, facts } = composeDelivery(context, cue);
  return [
    createDistanceCell(context, previousM, cue.distanceFromStartM),
    createArrivalCell(context, cue.distanceFromStartM),
    [
      ...createLines('strong', title),
      ...createLines('muted', i18n.t(`common.cueKind.${cue.kind}`)),
    ],
    [
      ...createLines('plain', action, detail),
      ...createLines('task', ...checklist),
      ...createLines('note', note),
      ...createLines('muted', facts.join(' · ')),
    ],
    createLines(
      'muted',
      i18n.t('export.sheet.radius', { radius: context.formatter.formatLength(cue.radiusM) }),
      cue.repeatReminder && i18n.t('export.sheet.reminder'),
    ),
  ];
}

export function buildCueTable(context: SheetContext): Table {
  const { cues, distanceM } = context.plan;
  const legStartsM = [0, ...cues.map((cue) => cue.distanceFromStartM)];
  const cueRows = cues.map((cue, index) => ({
    marker: { number: index + 1, kind: cue.kind },
    cells: createCueCells(context, cue, legStartsM[index]),
  }));
  const finishCells = [
    createDistanceCell(context, legStartsM[cues.length], distanceM),
    createArrivalCell(context, distanceM),
    createLines('strong', i18n.t('export.sheet.finish')),
    [],
    [],
  ];
  return {
    title: i18n.t('common.cues'),
    columns: ['distance', 'planned', 'cue', 'action', 'alert'],
    rows: [...cueRows, { cells: finishCells }],
  };
}
