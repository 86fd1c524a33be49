import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import type { HistoryEntry } from '@/src/guidance/history/historyEntry';
import { spacing } from '@/src/theme';

import { DeleteEntriesDialog } from './DeleteEntriesDialog';
import { EntryCard } from './EntryCard';

interface HistoryListProps {
  entries: readonly HistoryEntry[];
  unreadableIds: readonly string[];
  onOpen: (entryId: string) => void;
}

export function HistoryList({ entries, unreadableIds, onOpen }: HistoryListProps) {
  const { t } = useTranslation();
  const [idsToDelete, setIdsToDelete] = useState<readonly string[] | null>(null);

  return (
    <>
      <FlashList
        data={entries}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <EntryCard
              key={item.id}
              entry={item}
              onPress={() => onOpen(item.id)}
              onDelete={() => setIdsToDelete([item.id])}
            />
          </View>
        )}
        ListFooterComponent={
          unreadableIds.length > 0 ? (
            <Notice
              tone="warning"
              message={t('history.unreadable', { count: unreadableIds.length })}
            >
              <Button
                label={t('history.deleteUnreadable')}
                onPress={() => setIdsToDelete(unreadableIds)}
              />
            </Notice>
          ) : null
        }
        // A new entry is inserted at the top, and must not be scrolled out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={layout.listContent}
      />
      {idsToDelete && (
        <DeleteEntriesDialog entryIds={idsToDelete} onClose={() => setIdsToDelete(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.md },
});
