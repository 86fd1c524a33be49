import { createSamplePlan } from '@/src/plan/sample/samplePlan';
import { createSampleRoute } from '@/src/plan/sample/sampleRoute';
import { createPayload, type WatchPayload } from '@/src/watch/payload';

/** The sample plan, which has every cue kind and time fact form, with a start time and an alert. */
export function createPayloadFixture(): WatchPayload {
  const route = createSampleRoute();
  const samplePlan = createSamplePlan(route, () => 'plan-1', '2027-01-01T08:00:00.000Z');
  return createPayload(
    {
      ...samplePlan,
      revision: 7,
      startLocalTime: '2027-06-05T08:00',
      metricAlert: { id: 'alert-1', metric: 'pace', low: 270, high: 300 },
      cues: samplePlan.cues.map((cue, index) => ({ ...cue, id: `cue-${index + 1}` })),
    },
    route,
    'metric',
  );
}
