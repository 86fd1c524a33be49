import type { LoadedPlan } from '@/components/plan/PlanLoader';

// SCAFFOLD
export function PlanMapScreen(_props: LoadedPlan) {
  return null;
}
