import { type QueryClient, useMutation, useQuery } from '@tanstack/react-query';

import { copyPlan } from '@/src/plan/copyPlan';
import type { Plan } from '@/src/plan/plan';
import type { PlanChange, PlanEdit } from '@/src/plan/planRepository';
import { getIsoTimestamp } from '@/src/services/clock';
import type { PlanEntry, RouteKey } from '@/src/services/planStore';

import { useRuntime, useServices } from './useRuntime';
import { useSingleFlightMutation } from './useSingleFlightMutation';

const LIST_KEY = ['planList'];
const getPlanKey = (planId: string) => ['plan', planId];
const getRoutesKey = (planId: string) => ['route', planId];

export function usePlanEntries() {
  const { planStore } = useServices();
  return useQuery({ queryKey: LIST_KEY, queryFn: () => planStore.list() });
}

export function usePlan(planId: string) {
  const { planStore } = useServices();
  return useQuery({ queryKey: getPlanKey(planId), queryFn: () => planStore.get(planId) });
}

export function useRouteData({ id, routeId }: RouteKey) {
  const { planStore } = useServices();
  return useQuery({
    queryKey: [...getRoutesKey(id), routeId],
    queryFn: () => planStore.readRoute({ id, routeId }),
    structuralSharing: false,
  });
}

export function useEditPlan(planId: string) {
  const { planRepository } = useRuntime();
  return useMutation({ mutationFn: (edit: PlanEdit) => planRepository.update(planId, edit) });
}

/** `useEditPlan` for an edit that a double tap must not apply twice. */
export function useSingleFlightEditPlan(planId: string) {
  const { planRepository } = useRuntime();
  return useSingleFlightMutation({
    mutationFn: (edit: PlanEdit) => planRepository.update(planId, edit),
  });
}

export function useDeletePlan(onDeleted?: () => void) {
  const { planRepository } = useRuntime();
  return useMutation({
    mutationFn: (planId: string) => planRepository.delete(planId),
    onSuccess: onDeleted,
  });
}

export function useDuplicatePlan() {
  const { planRepository, services } = useRuntime();
  const { planStore, createId, clock } = services;
  return useSingleFlightMutation({
    async mutationFn(plan: Plan) {
      const source = {
        ...(await planStore.readRoute(plan)),
        gpxBytes: await planStore.readGpx(plan),
      };
      const copy = copyPlan(plan, createId, getIsoTimestamp(clock));
      await planRepository.add(copy, source);
      return copy;
    },
  });
}

/** Applies a committed change to the cache, so that saving one plan does not re-read all of them. */
export function applyPlanChange(queryClient: QueryClient, change: PlanChange): void {
  const updateList = (update: (entries: PlanEntry[]) => PlanEntry[]) =>
    queryClient.setQueryData<PlanEntry[]>(LIST_KEY, (entries) => entries && update(entries));

  if (change.type === 'deleted') {
    queryClient.setQueryData(getPlanKey(change.planId), null);
    queryClient.removeQueries({ queryKey: getRoutesKey(change.planId) });
    updateList((entries) => entries.filter(({ id }) => id !== change.planId));
    return;
  }

  const { plan } = change;
  const planEntry: PlanEntry = { status: 'readable', id: plan.id, plan };
  queryClient.setQueryData(getPlanKey(plan.id), plan);
  updateList((entries) =>
    change.type === 'added'
      ? [planEntry, ...entries]
      : entries.map((entry) => (entry.id === plan.id ? planEntry : entry)),
  );
}
