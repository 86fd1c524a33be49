import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { RootNavigation } from '@/app/navigation/routes';
import { HistoryList } from '@/components/guidance/history/HistoryList';
import { HistoryLoader } from '@/components/guidance/history/HistoryLoader';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LargeHeader } from '@/components/ui/LargeHeader';
import { Screen } from '@/components/ui/Screen';

export function HistoryScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();

  return (
    <Screen>
      <LargeHeader title={t('history.title')} subtitle={t('history.subtitle')} />
      <HistoryLoader>
        {({ entries, unreadableIds }) =>
          entries.length + unreadableIds.length > 0 ? (
            <HistoryList
              entries={entries}
              unreadableIds={unreadableIds}
              onOpen={(entryId) => navigation.navigate('HistoryEntry', { entryId })}
            />
          ) : (
            <EmptyState
              icon="time"
              title={t('history.empty.title')}
              message={t('history.empty.message')}
            >
              <Button
                label={t('history.empty.action')}
                icon="map"
                onPress={() => navigation.navigate('Home', { screen: 'Plans' })}
              />
            </EmptyState>
          )
        }
      </HistoryLoader>
    </Screen>
  );
}
