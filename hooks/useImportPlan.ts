import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { type PortablePlan, restorePlan } from '@/src/export/gpx/planExtension';
import type { Cue } from '@/src/plan/cue';
import { replaceCues } from '@/src/plan/cueEdits';
import { createPlan, type Plan } from '@/src/plan/plan';
import type { RouteSource } from '@/src/services/planStore';

import { useRuntime } from './useRuntime';

interface ImportChoices extends Pick<Plan, 'name' | 'activity'> {
  readonly waypointCues: readonly Cue[];
}

/** Saves `source` as a new plan, restoring `portablePlan` if there is one. */
export function useImportPlan(source: RouteSource, portablePlan: PortablePlan | null) {
  const { services, planRepository } = useRuntime();
  const { clock, createId, planStore } = services;
  const [planId] = useState(createId);

  const mutation = useMutation({
    // Calls in one scope run in turn, so the second call of a double tap finds the plan saved.
    scope: { id: planId },
    async mutationFn({ name, activity, waypointCues }: ImportChoices) {
      if (await planStore.get(planId)) return;
      const createdAt = new Date(clock.getNowMs()).toISOString();
      const emptyPlan = createPlan(
        { id: planId, routeId: createId(), name, activity, createdAt },
        source.route,
      );
      const plan = portablePlan
        ? restorePlan(emptyPlan, { ...portablePlan, name, activity }, source.route, createId)
        : replaceCues(emptyPlan, waypointCues);
      await planRepository.add(plan, source);
    },
    gcTime: 0,
  });

  return {
    planId,
    savePlan: mutation.mutate,
    isSaving: mutation.isPending,
    isSaved: mutation.isSuccess,
  };
}
