import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { PlanLoader } from '@/components/plan/PlanLoader';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { Header } from '@/components/ui/Header';
import { layout } from '@/components/ui/layout';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { MetricAlertFields } from '@/components/watch/metricAlert/MetricAlertFields';
import { MetricAlertNotices } from '@/components/watch/metricAlert/MetricAlertNotices';
import { RangePreview } from '@/components/watch/metricAlert/RangePreview';
import { WatchHero } from '@/components/watch/WatchHero';
import { useMetricAlertForm } from '@/hooks/useMetricAlertForm';
import { useSaveMetricAlert } from '@/hooks/useSaveMetricAlert';
import { useWatchConnection } from '@/hooks/useWatch';
import type { Metric } from '@/src/plan/metricAlert';
import type { Plan } from '@/src/plan/plan';
import { colors } from '@/src/theme';
import { getMetricAvailability } from '@/src/watch/metricAlert/availability';

export function MetricAlertScreen({ route }: ScreenProps<'MetricAlert'>) {
  return (
    <PlanLoader planId={route.params.planId}>
      {({ plan }) => <MetricAlertContent plan={plan} />}
    </PlanLoader>
  );
}

function MetricAlertContent({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const availability = getMetricAvailability(plan.activity, useWatchConnection());
  return (
    <Screen>
      <Header title={t('metricAlert.title')} subtitle={plan.name} />
      {availability.isAvailable ? (
        // The key restarts the form if the watch reports different metrics while it is open.
        <MetricAlertEditor
          key={availability.metrics.join()}
          plan={plan}
          metrics={availability.metrics}
        />
      ) : (
        <ScrollContent>
          <WatchHero
            icon="pulse"
            title={t('metricAlert.unavailable.title')}
            message={t(`metricAlert.unavailable.${availability.reason}`)}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}

function MetricAlertEditor({ plan, metrics }: { plan: Plan; metrics: readonly Metric[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useMetricAlertForm(plan, metrics);
  const { saveAlert, isSaving, isSaved } = useSaveMetricAlert(plan.id);
  // Saving an unchanged alert would create a revision, and so outdate the watch's copy.
  const submitForm = form.handleSubmit((range) =>
    form.hasChanged ? saveAlert(range) : navigation.goBack(),
  );

  return (
    <>
      <ScrollContent>
        <MetricAlertFields form={form} metrics={metrics} />
        <RangePreview form={form} />
        <MetricAlertNotices plan={plan} metrics={metrics} selectedMetric={form.metric} />
      </ScrollContent>
      <Footer>
        <Row>
          {plan.metricAlert && (
            <Button
              label={t('metricAlert.clear')}
              color={colors.danger}
              isDisabled={isSaving || isSaved}
              onPress={() => saveAlert(null)}
              style={layout.fill}
            />
          )}
          <Button
            label={t('common.save')}
            variant="filled"
            isDisabled={isSaving || isSaved}
            onPress={submitForm}
            style={styles.saveButton}
          />
        </Row>
      </Footer>
      <UnsavedChangesGuard hasUnsavedChanges={form.hasChanged} isSaved={isSaved} />
    </>
  );
}

const styles = StyleSheet.create({
  saveButton: { flex: 2 },
});
