import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { ChooseFileButton } from '@/components/files/ChooseFileButton';
import { GpxErrorState } from '@/components/files/GpxErrorState';
import { ImportForm } from '@/components/files/ImportForm';
import { Header } from '@/components/ui/Header';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { usePendingGpxFile } from '@/hooks/useGpxFile';
import { useFilePicker } from '@/hooks/useIncomingFiles';

export function ImportScreen({ navigation }: ScreenProps<'Import'>) {
  const { t } = useTranslation();
  const { data: gpxFile, error, variables: incomingFile, mutate: readFile } = usePendingGpxFile();
  const pickFile = useFilePicker(readFile);

  return (
    <Screen>
      <Header title={t('import.title')} subtitle={incomingFile?.name}>
        {gpxFile && <ChooseFileButton onPress={pickFile} />}
      </Header>
      {!gpxFile && !error && <LoadingState message={t('import.reading')} />}
      {error && <GpxErrorState error={error} onPickFile={pickFile} />}
      {gpxFile && (
        <ImportForm
          file={gpxFile}
          onSaved={(planId) => navigation.replace('PlanEditor', { planId })}
        />
      )}
    </Screen>
  );
}
