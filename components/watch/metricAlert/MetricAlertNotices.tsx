import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { getActiveMetricAlert, type Metric, requiresSensor } from '@/src/plan/metricAlert';
import type { Plan } from '@/src/plan/plan';

interface MetricAlertNoticesProps {
  plan: Plan;
  metrics: readonly Metric[];
  selectedMetric: Metric;
}

export function MetricAlertNotices({ plan, metrics, selectedMetric }: MetricAlertNoticesProps) {
  const { t } = useTranslation();
  const hasHiddenAlert = plan.metricAlert !== null && !metrics.includes(plan.metricAlert.metric);
  return (
    <>
      {hasHiddenAlert && (
        <Notice
          title={t('metricAlert.inactive.title')}
          message={t(`metricAlert.inactive.${getActiveMetricAlert(plan) ? 'watch' : 'activity'}`)}
        />
      )}
      {requiresSensor(selectedMetric, plan.activity) && (
        <Notice message={t('metricAlert.needsSensor')} />
      )}
    </>
  );
}
