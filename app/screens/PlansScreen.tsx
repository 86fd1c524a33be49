import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RootNavigation } from '@/app/navigation/routes';
import { ReturnToGuidanceButton } from '@/components/guidance/ReturnToGuidanceButton';
import { PlanList } from '@/components/plan/PlanList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { LargeHeader } from '@/components/ui/LargeHeader';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useAddSamplePlan } from '@/hooks/useAddSamplePlan';
import { useStartImport } from '@/hooks/useIncomingFiles';
import { usePlanEntries } from '@/hooks/usePlans';
import { spacing } from '@/src/theme';

export function PlansScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { data: entries, isPending, isError, refetch } = usePlanEntries();
  const startImport = useStartImport(() => navigation.navigate('Import'));

  const openPlan = (planId: string) => navigation.navigate('PlanEditor', { planId });
  const addSamplePlan = useAddSamplePlan(openPlan);
  const isEmpty = entries?.length === 0;
  const importButton = (
    <Button
      label={t('plans.import')}
      icon="add-circle-outline"
      variant="filled"
      onPress={startImport}
    />
  );

  return (
    <Screen>
      <LargeHeader title={t('plans.title')} subtitle={t('plans.subtitle')} />
      <View style={styles.actions}>
        <ReturnToGuidanceButton onPress={() => navigation.navigate('Guidance')} />
        {entries && !isEmpty && importButton}
      </View>
      {isPending && <LoadingState />}
      {isError && (
        <ErrorState
          title={t('plans.loadFailed.title')}
          message={t('plans.loadFailed.message')}
          onRetry={refetch}
        />
      )}
      {entries && !isEmpty && <PlanList entries={entries} onOpenPlan={openPlan} />}
      {isEmpty && (
        <ScrollContent>
          <EmptyState icon="map" title={t('plans.empty.title')} message={t('plans.empty.message')}>
            {importButton}
            <Button
              label={t('plans.trySample')}
              isBusy={addSamplePlan.isPending}
              onPress={addSamplePlan.mutate}
            />
          </EmptyState>
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
