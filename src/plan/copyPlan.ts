import { i18n } from '@/src/i18n';

import { MAX_PLAN_NAME_LENGTH, type Plan } from './plan';
import { truncateText } from './text';

/** A new plan with the content of `plan`. Cue and series ids are scoped to a plan, so they stay. */
export function copyPlan(plan: Plan, createId: () => string, createdAt: string): Plan {
  const suffix = i18n.t('planEditor.copySuffix');
  const name = truncateText(plan.name, MAX_PLAN_NAME_LENGTH - suffix.length) + suffix;
  return {
    ...plan,
    id: createId(),
    routeId: createId(),
    name,
    revision: 1,
    createdAt,
    updatedAt: createdAt,
  };
}
