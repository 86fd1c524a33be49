import { CUE_KINDS } from '@/src/plan/cue';
import { planSchema } from '@/src/plan/plan';
import { createSamplePlan } from '@/src/plan/sample/samplePlan';
import { createSampleRoute } from '@/src/plan/sample/sampleRoute';
import { createIdSequence } from '@/test/fakes/sequentialIds';

const plan = createSamplePlan(createSampleRoute(), createIdSequence(), '2027-01-01T08:00:00.000Z');

test('is a valid plan', () => {
  expect(planSchema.parse(plan)).toEqual(plan);
});

test('is a half marathon', () => {
  expect(plan.distanceM).toBeCloseTo(21_100, -1);
});

test('has a cue of every kind', () => {
  expect(new Set(plan.cues.map((cue) => cue.kind))).toEqual(new Set(CUE_KINDS));
});
