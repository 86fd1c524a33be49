import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useRequestPermission } from '@/hooks/useGuidance';
import { useServices } from '@/hooks/useRuntime';
import type { ReadinessCheck } from '@/src/guidance/view/readiness';

/** Resolves a failing check: by the system prompt while there is one, and in Settings after that. */
export function CheckActionButton({ check }: { check: ReadinessCheck }) {
  const { t } = useTranslation();
  const { openSettings, openLocationSettings } = useServices().permissions;
  const { mutate: requestPermission } = useRequestPermission();

  if (check.status === 'undetermined')
    return <Button label={t('readiness.allow')} onPress={() => requestPermission(check.name)} />;
  return (
    <Button
      label={t('readiness.openSettings')}
      icon="settings"
      onPress={check.name === 'locationServices' ? openLocationSettings : openSettings}
    />
  );
}
