import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { describeImportError } from '@/src/route/gpx/describeError';
import { colors } from '@/src/theme';

export function GpxErrorState({ error, onPickFile }: { error: Error; onPickFile: () => void }) {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <EmptyState icon="alert-circle" color={colors.danger} {...describeImportError(error)}>
        <Button
          label={t('import.chooseAnother')}
          icon="folder-open"
          variant="filled"
          onPress={onPickFile}
        />
      </EmptyState>
    </ScrollContent>
  );
}
