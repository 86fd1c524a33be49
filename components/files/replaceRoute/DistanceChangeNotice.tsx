import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useFormatter } from '@/hooks/useSettings';
import type { Plan } from '@/src/plan/plan';
import { MIN_SHIFT_M } from '@/src/plan/replaceRoute/cueTransfer';

export function DistanceChangeNotice({ plan, newDistanceM }: { plan: Plan; newDistanceM: number }) {
  const { t } = useTranslation();
  const { formatProximity, formatDuration } = useFormatter();
  const changeM = newDistanceM - plan.distanceM;
  if (Math.abs(changeM) < MIN_SHIFT_M) return null;

  const change = t(changeM > 0 ? 'replaceRoute.longer' : 'replaceRoute.shorter', {
    distance: formatProximity(Math.abs(changeM)),
  });
  if (plan.goalTimeS === null) return <Notice message={change} />;
  return (
    <Notice
      message={t('replaceRoute.goalKept', { change, duration: formatDuration(plan.goalTimeS) })}
    />
  );
}
