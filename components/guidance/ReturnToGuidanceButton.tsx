import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useGuidanceState } from '@/hooks/useGuidance';
import { colors } from '@/src/theme';

/** Renders nothing unless a session is running. */
export function ReturnToGuidanceButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const hasSession = useGuidanceState(({ active }) => active !== null);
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
