import { writeGpx } from '@/src/export/gpx/writeGpx';
import { createSamplePlan } from '@/src/plan/sample/samplePlan';
import { createSampleRoute } from '@/src/plan/sample/sampleRoute';
import { getIsoTimestamp } from '@/src/services/clock';

import { useRuntime } from './useRuntime';
import { useSingleFlightMutation } from './useSingleFlightMutation';

export function useAddSamplePlan(onAdded: (planId: string) => void) {
  const { planRepository, services } = useRuntime();
  return useSingleFlightMutation({
    async mutationFn() {
      const route = createSampleRoute();
      const plan = createSamplePlan(route, services.createId, getIsoTimestamp(services.clock));
      const gpx = writeGpx({ plan: { ...plan, cues: [] }, route, units: 'metric' });
      await planRepository.add(plan, {
        route,
        waypoints: [],
        gpxBytes: new TextEncoder().encode(gpx),
      });
      return plan.id;
    },
    onSuccess: onAdded,
  });
}
