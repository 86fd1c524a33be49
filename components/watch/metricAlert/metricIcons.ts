import type { IconName } from '@/components/ui/Icon';
import type { Metric } from '@/src/plan/metricAlert';

export const metricIcons: Record<Metric, IconName> = {
  heart_rate: 'heart',
  pace: 'stopwatch',
  speed: 'speedometer',
  power: 'flash',
  cadence: 'sync',
};
