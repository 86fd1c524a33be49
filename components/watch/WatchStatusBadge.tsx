import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { useWatchStatus } from '@/hooks/useWatch';
import type { Plan } from '@/src/plan/plan';

import { watchStatusColors } from './watchStatusColors';

export function WatchStatusBadge({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const { type } = useWatchStatus(plan);
  return <Badge label={t(`watch.status.${type}`)} icon="watch" color={watchStatusColors[type]} />;
}
