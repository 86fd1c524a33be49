import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { RuntimeContext } from '@/hooks/useRuntime';
import { i18n } from '@/src/i18n';
import { createSettingsStore } from '@/src/storage/settingsStore';
import { createGuidanceStore } from '@/src/store/guidanceStore';
import { createMemoryKeyValueStore } from '@/test/fakes/memoryStorage';

export const LAYOUT = { width: 390, height: 600 };

/** Jest has no layout engine, so every view that measures itself is told LAYOUT. */
export function layOutViews(measuredViews = new Set()) {
  const views = screen.UNSAFE_root.findAll(
    (node) => node.type === 'View' && node.props.onLayout && !measuredViews.has(node),
  );
  if (views.length === 0) return;
  act(() =>
    views.forEach((view) => view.props.onLayout({ nativeEvent: { layout: LAYOUT }, persist() {} })),
  );
  layOutViews(new Set([...measuredViews, ...views]));
}

/** Renders and lays out `element` with default settings and the given `services`. */
export function renderWithRuntime(element, services = {}) {
  const runtime = {
    services,
    guidance: { state: createGuidanceStore() },
    settingsStore: createSettingsStore(createMemoryKeyValueStore()),
  };
  const queryClient = new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } });

  function Providers({ children }) {
    return (
      <RuntimeContext value={runtime}>
        <I18nextProvider i18n={i18n}>
          <QueryClientProvider client={queryClient}>
            <GestureHandlerRootView>{children}</GestureHandlerRootView>
          </QueryClientProvider>
        </I18nextProvider>
      </RuntimeContext>
    );
  }

  render(element, { wrapper: Providers });
  layOutViews();
  return runtime;
}
