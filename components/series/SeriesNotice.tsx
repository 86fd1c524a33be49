import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { MAX_CUE_COUNT } from '@/src/plan/plan';
import type { SeriesLayout } from '@/src/plan/series/seriesLayout';

interface SeriesNoticeProps {
  seriesLayout: SeriesLayout;
  needsGoal: boolean;
}

/** Explains a layout that is empty or truncated. */
export function SeriesNotice({ seriesLayout, needsGoal }: SeriesNoticeProps) {
  const { t } = useTranslation();
  const { distancesM, requestedCount } = seriesLayout;
  const count = distancesM.length;

  if (needsGoal) return <Notice message={t('series.needsGoal')} />;
  if (requestedCount === 0) return <Notice tone="warning" message={t('series.noCues')} />;
  if (requestedCount === count) return null;
  return (
    <Notice
      tone="warning"
      title={t('series.overLimitTitle', { count, requestedCount })}
      message={t('series.overLimit', { count, max: MAX_CUE_COUNT })}
    />
  );
}
