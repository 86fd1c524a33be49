import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useDeleteAllData } from '@/hooks/useDeleteAllData';
import { colors } from '@/src/theme';

export function DataSection({ onOpenPrivacy }: { onOpenPrivacy: () => void }) {
  const { t } = useTranslation();
  const deleteAllData = useDeleteAllData();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm() {
    setIsConfirming(false);
    deleteAllData.mutate();
  }

  return (
    <Section title={t('settings.data')} icon="lock-closed">
      <Card>
        <ListRow
          label={t('settings.privacy.label')}
          description={t('settings.privacy.description')}
          icon="shield-checkmark"
          onPress={onOpenPrivacy}
        />
        <Button
          label={t('settings.deleteAll.label')}
          icon="trash"
          color={colors.danger}
          isBusy={deleteAllData.isPending}
          onPress={() => setIsConfirming(true)}
        />
      </Card>
      {isConfirming && (
        <ConfirmDialog
          title={t('settings.deleteAll.title')}
          message={t('settings.deleteAll.message')}
          confirmLabel={t('settings.deleteAll.confirm')}
          onConfirm={handleConfirm}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Section>
  );
}
