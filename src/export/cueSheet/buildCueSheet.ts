import { format } from 'date-fns/format';

import { i18n } from '@/src/i18n';
import type { DeliveryContext } from '@/src/plan/delivery/composeDelivery';
import { getTotalIntake } from '@/src/plan/fuel/intake';
import { getStartTimeMs } from '@/src/plan/pacing/startTime';
import type { Plan } from '@/src/plan/plan';
import { hasElevation } from '@/src/route/elevation';

import { buildCarryTable } from './carryTable';
import { buildCueTable } from './cueTable';
import { buildCutoffTable } from './cutoffTable';
import { createSheetContext, type SheetContext } from './sheetContext';
import { omitEmptyColumns, type Table } from './table';

/** The content that the PDF and the Markdown share, as unescaped text. */
interface CueSheet {
  readonly title: string;
  readonly subtitle: string;
  readonly figures: readonly { readonly label: string; readonly value: string }[];
  readonly tables: readonly Table[];
}

function formatSubtitle(plan: Plan): string {
  const activity = i18n.t(`common.activity.${plan.activity}`);
  const startTimeMs = getStartTimeMs(plan);
  if (startTimeMs === null) return activity;
  const start = format(startTimeMs, 'EEEE d MMMM yyyy, HH:mm');
  return i18n.t('export.sheet.subtitle', { activity, start });
}

function listFigures({ plan, route, schedule, formatter }: SheetContext): CueSheet['figures'] {
  const { carbohydrateG, fluidMl } = getTotalIntake(plan.cues);
  const figures = [
    ['common.distance', formatter.formatDistance(plan.distanceM)],
    ['common.ascent', hasElevation(route) && formatter.formatLength(plan.ascentM)],
    ['common.descent', hasElevation(route) && formatter.formatLength(plan.descentM)],
    ['export.sheet.goal', schedule && formatter.formatDuration(schedule.finishTimeS)],
    ['export.sheet.carbs', carbohydrateG > 0 && formatter.formatQuantity(carbohydrateG, 'g')],
    ['export.sheet.fluid', fluidMl > 0 && formatter.formatVolume(fluidMl)],
  ] as const;
  return figures.flatMap(([key, value]) => (value ? { label: i18n.t(key), value } : []));
}

export function buildCueSheet(deliveryContext: DeliveryContext): CueSheet {
  const context = createSheetContext(deliveryContext);
  return {
    title: context.plan.name,
    subtitle: formatSubtitle(context.plan),
    figures: listFigures(context),
    tables: [buildCueTable(context), buildCutoffTable(context), buildCarryTable(context)]
      .filter(({ rows }) => rows.length > 0)
      .map(omitEmptyColumns),
  };
}
