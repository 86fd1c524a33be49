import type { CueTransfer } from '@/src/plan/replaceRoute/cueTransfer';
import { replaceRoute } from '@/src/plan/replaceRoute/replaceRoute';
import type { RouteSource } from '@/src/services/planStore';

import { useRuntime } from './useRuntime';
import { useSingleFlightMutation } from './useSingleFlightMutation';

interface Replacement {
  readonly source: RouteSource;
  readonly transfers: readonly CueTransfer[];
}

export function useReplaceRoute(planId: string) {
  const { services, planRepository } = useRuntime();
  return useSingleFlightMutation({
    mutationFn({ source, transfers }: Replacement) {
      const target = { route: source.route, routeId: services.createId() };
      return planRepository.update(planId, (plan) => replaceRoute(plan, target, transfers), source);
    },
    gcTime: 0,
  });
}
