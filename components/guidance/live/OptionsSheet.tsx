import { useTranslation } from 'react-i18next';

import { ScrollContent } from '@/components/ui/ScrollContent';
import { Sheet } from '@/components/ui/Sheet';
import { useRuntime } from '@/hooks/useRuntime';
import type { SessionOptions } from '@/src/guidance/session/session';

import { KeepScreenOnSwitch, SilentSwitch } from '../SessionSwitches';

export function OptionsSheet({
  options,
  onClose,
}: {
  options: SessionOptions;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { dispatchAction } = useRuntime().guidance;
  const setOptions = (changes: Partial<SessionOptions>) =>
    dispatchAction({ type: 'set_options', options: changes });

  return (
    <Sheet title={t('guidance.options.title')} onClose={onClose}>
      <ScrollContent>
        <KeepScreenOnSwitch
          value={options.keepsScreenOn}
          onValueChange={(keepsScreenOn) => setOptions({ keepsScreenOn })}
        />
        <SilentSwitch
          value={options.isSilent}
          onValueChange={(isSilent) => setOptions({ isSilent })}
        />
      </ScrollContent>
    </Sheet>
  );
}
