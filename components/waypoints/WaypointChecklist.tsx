import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/ui/layout';
import type { WaypointSelection } from '@/hooks/useWaypointSelection';
import { spacing } from '@/src/theme';

import { WaypointRow } from './WaypointRow';
import { WaypointToolbar } from './WaypointToolbar';

interface WaypointChecklistProps {
  selection: WaypointSelection;
  /** Scrolls with the list, above it. */
  header: ReactNode;
}

/** The scrolling body of a screen. Without candidates it shows only `header`. */
export function WaypointChecklist({ selection, header }: WaypointChecklistProps) {
  const { candidates, isFull, isSelected, toggleGroup } = selection;
  return (
    <FlashList
      data={candidates}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layout.listContent}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {candidates.length > 0 && <WaypointToolbar selection={selection} />}
        </View>
      }
      renderItem={({ item }) => (
        <WaypointRow
          candidate={item}
          isSelected={isSelected(item)}
          isDisabled={isFull && !isSelected(item)}
          onToggle={() => toggleGroup([item])}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.sm, paddingBottom: 12 },
});
