import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/useSettings';
import { ON_TIME_TOLERANCE_S } from '@/src/plan/delivery/deliveryTemplate';
import { colors } from '@/src/theme';

/** "4 min ahead" with its color; null for an outing that had no schedule or no race time. */
export function usePlanDelta(planDeltaS: number | null) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();

  if (planDeltaS === null) return null;
  if (Math.abs(planDeltaS) < ON_TIME_TOLERANCE_S)
    return { text: t('history.planDelta.onPlan'), color: colors.muted };
  const duration = formatDuration(Math.abs(planDeltaS));
  return planDeltaS < 0
    ? { text: t('history.planDelta.ahead', { duration }), color: colors.success }
    : { text: t('history.planDelta.behind', { duration }), color: colors.warning };
}
