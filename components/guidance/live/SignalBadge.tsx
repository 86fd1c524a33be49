import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { useFormatter } from '@/hooks/useSettings';
import type { GpsSignal } from '@/src/guidance/view/gpsSignal';
import { colors } from '@/src/theme';

export function SignalBadge({ signal, isOnCourse }: { signal: GpsSignal; isOnCourse: boolean }) {
  const { t } = useTranslation();
  const accuracy = useFormatter().formatLength(signal.accuracyM ?? 0);

  if (isOnCourse) {
    const label = t('guidance.badge.onCourse', { accuracy });
    return <Badge label={label} icon="navigate" color={colors.success} />;
  }
  return (
    <Badge
      label={t(`guidance.badge.${signal.quality}`, { accuracy })}
      icon="locate"
      color={signal.quality === 'good' ? colors.muted : colors.warning}
    />
  );
}
