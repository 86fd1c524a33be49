import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { AlertContent } from '@/src/plan/delivery/deliverAlert';
import { sendTestAlert, TEST_ALERT_DELAY_S } from '@/src/plan/delivery/testAlert';

import { useServices } from './useRuntime';
import { useSingleFlightMutation } from './useSingleFlightMutation';

/** The mutation's `data` is the last outcome, and resets once that no longer holds. */
export function useTestAlert(alert: AlertContent) {
  const { t } = useTranslation();
  const services = useServices();
  const mutation = useSingleFlightMutation({
    mutationFn: (timing: 'now' | 'delayed') => sendTestAlert(services, alert, timing),
    meta: { errorMessage: t('alerts.test.failed') },
  });
  const { data: outcome, reset } = mutation;

  useEffect(() => {
    if (outcome === 'scheduled') return services.clock.startTimer(TEST_ALERT_DELAY_S * 1000, reset);
    if (outcome !== 'permission_denied') return;
    return services.permissions.subscribe(async () => {
      if ((await services.permissions.getState()).notifications === 'granted') reset();
    });
  }, [outcome, reset, services]);

  return mutation;
}
