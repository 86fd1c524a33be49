import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { StatRow } from '@/components/ui/StatRow';
import { useFormatter } from '@/hooks/useSettings';
import { useWatchConnection } from '@/hooks/useWatch';
import { getActiveMetricAlert } from '@/src/plan/metricAlert';
import type { Plan } from '@/src/plan/plan';
import { getMetricAvailability } from '@/src/watch/metricAlert/availability';
import { describeMetricAlert } from '@/src/watch/metricAlert/notation';

interface PayloadSummaryProps {
  plan: Plan;
  onEditMetricAlert: () => void;
}

/** What the watch receives for `plan`. */
export function PayloadSummary({ plan, onEditMetricAlert }: PayloadSummaryProps) {
  const { t } = useTranslation();
  const { units, formatDistance } = useFormatter();
  const availability = getMetricAvailability(plan.activity, useWatchConnection());

  function describeAlert(): string {
    const alert = getActiveMetricAlert(plan);
    if (!alert) return t('watch.noMetricAlert');
    return availability.isAvailable && availability.metrics.includes(alert.metric)
      ? describeMetricAlert(alert, plan.activity, units)
      : t('metricAlert.unavailable.title');
  }

  return (
    <Card>
      <StatRow
        stats={[
          { label: t('common.activityLabel'), value: t(`common.activity.${plan.activity}`) },
          { label: t('common.distance'), value: formatDistance(plan.distanceM) },
          { label: t('common.cues'), value: String(plan.cues.length) },
        ]}
      />
      <ListRow
        label={t('metricAlert.title')}
        description={describeAlert()}
        icon="pulse"
        onPress={onEditMetricAlert}
      />
    </Card>
  );
}
