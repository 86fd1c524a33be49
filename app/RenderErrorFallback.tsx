import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';

/** An uncaught render error would end the process, and a running session's cues with it. */
export function RenderErrorFallback({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ErrorState
        title={t('common.renderFailed.title')}
        message={t('common.renderFailed.message')}
        onRetry={resetErrorBoundary}
      />
    </Screen>
  );
}
