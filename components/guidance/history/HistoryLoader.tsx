import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { useHistory } from '@/hooks/useHistory';
import type { HistoryListing } from '@/src/storage/historyStore';

/** Loads the history, and renders a loading or an error state until then. */
export function HistoryLoader({ children }: { children: (listing: HistoryListing) => ReactNode }) {
  const { t } = useTranslation();
  const { data: listing, isError, refetch } = useHistory();

  if (listing) return children(listing);
  if (!isError) return <LoadingState />;
  return (
    <ErrorState
      title={t('history.loadFailed.title')}
      message={t('history.loadFailed.message')}
      onRetry={refetch}
    />
  );
}
