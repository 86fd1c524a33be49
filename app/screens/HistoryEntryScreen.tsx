import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { DeleteEntriesDialog } from '@/components/guidance/history/DeleteEntriesDialog';
import { EntrySummary } from '@/components/guidance/history/EntrySummary';
import { HistoryLoader } from '@/components/guidance/history/HistoryLoader';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useHistory } from '@/hooks/useHistory';
import { formatEntryDate } from '@/src/guidance/history/historyEntry';
import { colors } from '@/src/theme';

export function HistoryEntryScreen({ navigation, route }: ScreenProps<'HistoryEntry'>) {
  const { t } = useTranslation();
  const { entryId } = route.params;
  const entry = useHistory().data?.entries.find(({ id }) => id === entryId);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen>
      <Header
        title={entry?.plan.name ?? t('history.title')}
        subtitle={entry && formatEntryDate(entry)}
      >
        {entry && (
          <IconButton
            label={t('history.deleteEntry')}
            icon="trash-outline"
            color={colors.danger}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </Header>
      <HistoryLoader>
        {() =>
          entry ? (
            <EntrySummary entry={entry} />
          ) : (
            <EmptyState
              icon="time"
              title={t('history.missing.title')}
              message={t('history.missing.message')}
            />
          )
        }
      </HistoryLoader>
      {isConfirming && (
        <DeleteEntriesDialog
          entryIds={[entryId]}
          onDeleted={navigation.goBack}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
