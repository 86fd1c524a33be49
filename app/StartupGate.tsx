import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { useStartup } from '@/hooks/useStartup';

export function StartupGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { isPending, isError, refetch } = useStartup();

  useEffect(() => {
    if (!isPending) hideSplashScreen();
  }, [isPending]);

  if (isPending) return null;
  if (!isError) return children;
  return (
    <Screen>
      <ErrorState
        title={t('common.startupFailed.title')}
        message={t('common.startupFailed.message')}
        onRetry={refetch}
      />
    </Screen>
  );
}
