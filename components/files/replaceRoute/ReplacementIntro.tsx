import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollContent } from '@/components/ui/ScrollContent';

export function ReplacementIntro({ onPickFile }: { onPickFile: () => void }) {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <EmptyState
        icon="swap-horizontal"
        title={t('replaceRoute.intro.title')}
        message={t('replaceRoute.intro.message')}
      >
        <Button
          label={t('replaceRoute.choose')}
          icon="folder-open"
          variant="filled"
          onPress={onPickFile}
        />
      </EmptyState>
    </ScrollContent>
  );
}
