import { type PortablePlan, restorePlan } from '@/src/export/gpx/planExtension';
import type { Cue } from '@/src/plan/cue';
import { replaceCues } from '@/src/plan/cueEdits';
import { createPlan, type Plan } from '@/src/plan/plan';
import { getIsoTimestamp } from '@/src/services/clock';
import type { RouteSource } from '@/src/services/planStore';

import { useRuntime } from './useRuntime';
import { useSingleFlightMutation } from './useSingleFlightMutation';

interface ImportChoices extends Pick<Plan, 'name' | 'activity'> {
  readonly waypointCues: readonly Cue[];
}

/** Saves `source` as a new plan, restoring `portablePlan` if there is one. */
export function useImportPlan(source: RouteSource, portablePlan: PortablePlan | null) {
  const { services, planRepository } = useRuntime();
  const { clock, createId } = services;

  return useSingleFlightMutation({
    async mutationFn({ name, activity, waypointCues }: ImportChoices) {
      const createdAt = getIsoTimestamp(clock);
      const emptyPlan = createPlan(
        { id: createId(), routeId: createId(), name, activity, createdAt },
        source.route,
      );
      const plan = portablePlan
        ? restorePlan(emptyPlan, { ...portablePlan, name, activity }, source.route, createId)
        : replaceCues(emptyPlan, waypointCues);
      await planRepository.add(plan, source);
      return plan;
    },
    gcTime: 0,
  });
}
