import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { ChooseFileButton } from '@/components/files/ChooseFileButton';
import { GpxErrorState } from '@/components/files/GpxErrorState';
import { ReplacementIntro } from '@/components/files/replaceRoute/ReplacementIntro';
import { ReplacementReview } from '@/components/files/replaceRoute/ReplacementReview';
import { PlanLoader } from '@/components/plan/PlanLoader';
import { Header } from '@/components/ui/Header';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { useGpxFile } from '@/hooks/useGpxFile';
import { useFilePicker } from '@/hooks/useIncomingFiles';
import { useReplaceRoute } from '@/hooks/useReplaceRoute';
import { showToast } from '@/src/store/toastStore';

export function ReplaceRouteScreen({ navigation, route: { params } }: ScreenProps<'ReplaceRoute'>) {
  const { t } = useTranslation();
  const { status, data: gpxFile, error, mutate: readFile } = useGpxFile();
  const pickFile = useFilePicker(readFile);
  const { mutate: replaceRoute, isPending: isSaving } = useReplaceRoute(params.planId);

  function closeScreen() {
    showToast('success', t('replaceRoute.replaced'));
    navigation.goBack();
  }

  return (
    <PlanLoader planId={params.planId}>
      {({ plan, route }) => (
        <Screen>
          <Header title={t('replaceRoute.title')} subtitle={gpxFile?.fileName ?? plan.name}>
            {gpxFile && <ChooseFileButton onPress={pickFile} />}
          </Header>
          {status === 'idle' && <ReplacementIntro onPickFile={pickFile} />}
          {status === 'pending' && <LoadingState message={t('import.reading')} />}
          {status === 'error' && <GpxErrorState error={error} onPickFile={pickFile} />}
          {status === 'success' && (
            <ReplacementReview
              plan={plan}
              oldRoute={route}
              document={gpxFile}
              isSaving={isSaving}
              onConfirm={(transfers) =>
                replaceRoute({ source: gpxFile, transfers }, { onSuccess: closeScreen })
              }
            />
          )}
        </Screen>
      )}
    </PlanLoader>
  );
}
