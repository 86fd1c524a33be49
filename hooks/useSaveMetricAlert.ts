import { useTranslation } from 'react-i18next';

import type { MetricRange } from '@/src/plan/metricAlert';
import { showToast } from '@/src/store/toastStore';

import { useEditPlan } from './usePlans';
import { useServices } from './useRuntime';

export function useSaveMetricAlert(planId: string) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { mutate, isPending, isSuccess } = useEditPlan(planId);

  /** A null `range` clears the alert. */
  function saveAlert(range: MetricRange | null): void {
    const message = t(range ? 'metricAlert.saved' : 'metricAlert.cleared');
    mutate(
      (plan) => ({
        ...plan,
        metricAlert: range && { ...range, id: plan.metricAlert?.id ?? createId() },
      }),
      { onSuccess: () => showToast('success', message) },
    );
  }

  return { saveAlert, isSaving: isPending, isSaved: isSuccess };
}
