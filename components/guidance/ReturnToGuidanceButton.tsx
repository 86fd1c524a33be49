import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { useRuntime } from '@/hooks/useRuntime';
import { colors } from '@/src/theme';

/** Renders nothing unless a session is running. */
export function ReturnToGuidanceButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const hasSession = useStore(useRuntime().guidance.state, (state) => state.active !== null);
  if (!hasSession) return null;
  return (
    <Button
      label={t('guidance.returnToGuidance')}
      icon="navigate"
      color={colors.success}
      onPress={onPress}
    />
  );
}
