import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useFormatter } from '@/hooks/useSettings';
import { MIN_CUE_SPACING_M } from '@/src/plan/placing';
import { MAX_CUE_COUNT } from '@/src/plan/plan';

import type { CueDraft } from './useCueDraft';

export function DraftNotices({
  draft: { isOverLimit, capacity, crowdedCue },
}: {
  draft: CueDraft;
}) {
  const { t } = useTranslation();
  const { formatLength } = useFormatter();

  if (isOverLimit) {
    return (
      <Notice
        tone="error"
        title={t('cueEditor.limit.title', { max: MAX_CUE_COUNT })}
        message={t('cueEditor.limit.message', { count: capacity })}
      />
    );
  }
  if (!crowdedCue) return null;
  const spacing = formatLength(MIN_CUE_SPACING_M);
  return (
    <Notice tone="warning" message={t('cueEditor.crowded', { spacing, title: crowdedCue.title })} />
  );
}
