import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/ui/SwitchRow';
import { usePermissionState } from '@/hooks/useGuidance';

interface SwitchProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function KeepScreenOnSwitch({ value, onValueChange }: SwitchProps) {
  const { t } = useTranslation();
  const isRequired = usePermissionState()?.backgroundLocation !== 'granted';
  return (
    <SwitchRow
      label={t('guidance.options.keepScreenOn')}
      description={t(
        `guidance.options.${isRequired ? 'keepScreenOnRequired' : 'keepScreenOnHint'}`,
      )}
      value={value || isRequired}
      onValueChange={onValueChange}
      isDisabled={isRequired}
    />
  );
}

export function SilentSwitch(props: SwitchProps) {
  const { t } = useTranslation();
  return (
    <SwitchRow
      label={t('guidance.options.silent')}
      description={t('guidance.options.silentHint')}
      {...props}
    />
  );
}
