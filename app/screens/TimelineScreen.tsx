import type { LoadedPlan } from '@/components/plan/PlanLoader';

// SCAFFOLD
export function TimelineScreen(_props: LoadedPlan) {
  return null;
}
