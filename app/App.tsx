import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createQueryClient } from '@/hooks/queryClient';
import { applyPlanChange } from '@/hooks/usePlans';
import { RuntimeContext } from '@/hooks/useRuntime';
import { i18n } from '@/src/i18n';
import type { Runtime } from '@/src/runtime';
import { dismissErrorToast } from '@/src/store/toastStore';
import { colors } from '@/src/theme';

import { RootStack } from './navigation/RootStack';
import { navigationRef } from './navigation/routes';
import { RenderErrorFallback } from './RenderErrorFallback';
import { StartupGate } from './StartupGate';

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.background,
    border: colors.border,
    text: colors.text,
  },
};

export function App({ runtime }: { runtime: Runtime }) {
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () => runtime.planRepository.subscribe((change) => applyPlanChange(queryClient, change)),
    [runtime, queryClient],
  );

  return (
    <RuntimeContext value={runtime}>
      <I18nextProvider i18n={i18n}>
        <QueryClientProvider client={queryClient}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <StatusBar style="light" />
              <ErrorBoundary FallbackComponent={RenderErrorFallback}>
                <StartupGate>
                  <NavigationContainer
                    ref={navigationRef}
                    theme={NAVIGATION_THEME}
                    onStateChange={dismissErrorToast}
                    documentTitle={{ enabled: false }}
                  >
                    <RootStack />
                  </NavigationContainer>
                </StartupGate>
              </ErrorBoundary>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </I18nextProvider>
    </RuntimeContext>
  );
}
