import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { ExportCard } from '@/components/files/ExportCard';
import { type LoadedPlan, PlanLoader } from '@/components/plan/PlanLoader';
import { ElevationProfile } from '@/components/route/ElevationProfile';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useExport } from '@/hooks/useExport';

export function ExportScreen({ navigation, route: { params } }: ScreenProps<'Export'>) {
  return (
    <PlanLoader planId={params.planId}>
      {(loadedPlan) => (
        <ExportOptions {...loadedPlan} onSetGoal={() => navigation.navigate('Goal', params)} />
      )}
    </PlanLoader>
  );
}

function ExportOptions({ plan, route, onSetGoal }: LoadedPlan & { onSetGoal: () => void }) {
  const { t } = useTranslation();
  const { pendingFormat, shareFile, copyMarkdown } = useExport(plan, route);

  return (
    <Screen>
      <Header title={t('export.title')} subtitle={plan.name} />
      <ScrollContent>
        <ExportCard
          icon="document-text"
          title={t('export.cueSheet.title')}
          tagline={t('export.cueSheet.tagline')}
          description={t('export.cueSheet.description')}
        >
          <ElevationProfile route={route} cues={plan.cues} height={120} />
          {plan.goalTimeS === null && (
            <ListRow
              icon="stopwatch-outline"
              label={t('export.cueSheet.setGoal')}
              description={t('export.cueSheet.noGoal')}
              onPress={onSetGoal}
            />
          )}
          <Button
            label={t('export.cueSheet.sharePdf')}
            icon="share-outline"
            variant="filled"
            isBusy={pendingFormat === 'pdf'}
            isDisabled={pendingFormat !== null}
            onPress={() => shareFile('pdf')}
          />
          <Button
            label={t('export.cueSheet.copyMarkdown')}
            icon="copy-outline"
            onPress={copyMarkdown}
          />
        </ExportCard>
        <ExportCard
          icon="map"
          title={t('export.gpx.title')}
          tagline={t('export.gpx.tagline')}
          description={t('export.gpx.description')}
        >
          <Button
            label={t('export.gpx.share')}
            icon="share-outline"
            isBusy={pendingFormat === 'gpx'}
            isDisabled={pendingFormat !== null}
            onPress={() => shareFile('gpx')}
          />
        </ExportCard>
      </ScrollContent>
    </Screen>
  );
}
