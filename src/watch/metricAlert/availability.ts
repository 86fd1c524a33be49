import { type Metric, METRICS_BY_ACTIVITY } from '@/src/plan/metricAlert';
import type { Activity } from '@/src/plan/plan';
import type { UnavailableStatus, WatchConnection } from '@/src/services/watchLink';

type MetricUnavailableReason = UnavailableStatus | 'no_report' | 'no_metrics';

type MetricAvailability =
  | { readonly isAvailable: true; readonly metrics: readonly Metric[] }
  | { readonly isAvailable: false; readonly reason: MetricUnavailableReason };

/** The metrics that both fit `activity` and are supported for it by the watch's own report. */
export function getMetricAvailability(
  activity: Activity,
  connection: WatchConnection,
): MetricAvailability {
  if (connection.status !== 'ready') return { isAvailable: false, reason: connection.status };
  if (!connection.report) return { isAvailable: false, reason: 'no_report' };

  const supportedMetrics = connection.report.supportedMetrics[activity];
  const metrics = METRICS_BY_ACTIVITY[activity].filter((metric) =>
    supportedMetrics.includes(metric),
  );
  return metrics.length > 0
    ? { isAvailable: true, metrics }
    : { isAvailable: false, reason: 'no_metrics' };
}
