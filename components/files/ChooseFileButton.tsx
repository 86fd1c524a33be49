import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';

export function ChooseFileButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <IconButton label={t('import.chooseAnother')} icon="folder-open-outline" onPress={onPress} />
  );
}
