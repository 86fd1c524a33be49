import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { usePermissionState } from '@/hooks/useGuidance';
import { useRuntime } from '@/hooks/useRuntime';
import { isRequiredCheck, listReadinessChecks } from '@/src/guidance/view/readiness';

import { CheckActionButton } from '../CheckActionButton';

export function LocationNotices() {
  const { t } = useTranslation();
  const { locationManager } = useRuntime().guidance;
  const hasFailed = useStore(locationManager.state, (state) => state.hasFailed);
  const permissionState = usePermissionState();
  const checks = permissionState ? listReadinessChecks(permissionState) : [];

  return (
    <>
      {hasFailed && (
        <Notice
          tone="error"
          title={t('guidance.notice.locationFailed.title')}
          message={t('guidance.notice.locationFailed.message')}
        >
          <Button label={t('common.retry')} onPress={locationManager.syncTracking} />
        </Notice>
      )}
      {checks
        .filter(({ status }) => status !== 'granted')
        .map((check) => (
          <Notice
            key={check.name}
            tone={isRequiredCheck(check) ? 'error' : 'warning'}
            title={t(`readiness.checks.${check.name}.denied`)}
            message={t(`readiness.checks.${check.name}.explanation`)}
          >
            <CheckActionButton check={check} />
          </Notice>
        ))}
    </>
  );
}
