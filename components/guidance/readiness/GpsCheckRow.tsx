import { useTranslation } from 'react-i18next';

import { useGpsSignal } from '@/hooks/useGuidance';
import { useFormatter } from '@/hooks/useSettings';

import { CheckRow } from './CheckRow';

export function GpsCheckRow() {
  const { t } = useTranslation();
  const { formatLength } = useFormatter();
  const { quality, accuracyM } = useGpsSignal();

  if (accuracyM !== null) {
    const title = t('readiness.gps.good', { accuracy: formatLength(accuracyM) });
    return <CheckRow tone="success" title={title} />;
  }
  const isWeak = quality === 'weak';
  return (
    <CheckRow
      tone={isWeak ? 'warning' : 'pending'}
      title={t(isWeak ? 'guidance.status.weak_gps' : 'guidance.status.waiting_for_gps')}
      explanation={t('readiness.gps.hint')}
    />
  );
}
