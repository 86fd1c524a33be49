import type { DeliveryContext } from '@/src/plan/delivery/composeDelivery';
import { createSchedule, type Schedule } from '@/src/plan/pacing/schedule';
import { formatPlannedTimeOfDay } from '@/src/plan/pacing/startTime';
import { createFormatter, type Formatter } from '@/src/plan/units/format';

import { type Cell, createLines } from './table';

export interface SheetContext extends DeliveryContext {
  readonly formatter: Formatter;
  readonly schedule: Schedule | null;
}

export function createSheetContext(context: DeliveryContext): SheetContext {
  return {
    ...context,
    formatter: createFormatter(context.units),
    schedule: createSchedule(context.plan, context.route),
  };
}

/** The time of day over the elapsed time, or the elapsed time alone without a start time. */
export function createTimeCell({ plan, formatter }: SheetContext, elapsedS: number): Cell {
  const elapsedTime = formatter.formatDuration(elapsedS);
  const timeOfDay = formatPlannedTimeOfDay(plan, elapsedS);
  if (timeOfDay === null) return createLines('strong', elapsedTime);
  return [...createLines('strong', timeOfDay), ...createLines('muted', elapsedTime)];
}

/** Empty without a goal time. */
export function createArrivalCell(context: SheetContext, distanceM: number): Cell {
  return context.schedule ? createTimeCell(context, context.schedule.getElapsedAt(distanceM)) : [];
}
