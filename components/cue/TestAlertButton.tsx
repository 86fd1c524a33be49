import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { useServices } from '@/hooks/useRuntime';
import { useTestAlert } from '@/hooks/useTestAlert';
import type { AlertContent } from '@/src/plan/delivery/deliverAlert';
import { TEST_ALERT_DELAY_S } from '@/src/plan/delivery/testAlert';
import { spacing } from '@/src/theme';

/** Delivers `alert`, or a generic one, now or after a delay long enough to lock the phone. */
export function TestAlertButton({ alert }: { alert?: AlertContent }) {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const content = alert ?? {
    notification: { title: t('alerts.test.title'), body: t('alerts.test.body') },
    speech: null,
    pattern: 'standard',
  };
  const { data: outcome, isPending, mutate } = useTestAlert(content);
  const isDisabled = isPending || outcome === 'scheduled';

  return (
    <View style={styles.container}>
      {outcome === 'scheduled' && (
        <Notice
          title={t('alerts.test.lockPhone')}
          message={t(content.speech ? 'alerts.test.scheduledSpoken' : 'alerts.test.scheduled', {
            seconds: TEST_ALERT_DELAY_S,
          })}
        />
      )}
      {outcome === 'permission_denied' && (
        <Notice
          tone="warning"
          title={t('alerts.denied.title')}
          message={t('alerts.denied.message')}
        >
          <Button label={t('alerts.denied.openSettings')} onPress={permissions.openSettings} />
        </Notice>
      )}
      <Row>
        <Button
          label={t('alerts.test.now')}
          icon="notifications"
          isDisabled={isDisabled}
          onPress={() => mutate('now')}
          style={layout.fill}
        />
        <Button
          label={t('alerts.test.delayed', { seconds: TEST_ALERT_DELAY_S })}
          icon="timer-outline"
          isDisabled={isDisabled}
          onPress={() => mutate('delayed')}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
