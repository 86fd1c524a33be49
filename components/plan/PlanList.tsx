import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/ui/layout';
import { useDeletePlan } from '@/hooks/usePlans';
import type { PlanEntry } from '@/src/services/planStore';

import { DeletePlanDialog } from './DeletePlanDialog';
import { PlanCard } from './PlanCard';
import { UnreadablePlanCard } from './UnreadablePlanCard';

interface PlanListProps {
  entries: readonly PlanEntry[];
  onOpenPlan: (planId: string) => void;
}

export function PlanList({ entries, onOpenPlan }: PlanListProps) {
  const { t } = useTranslation();
  const deletePlan = useDeletePlan();
  const [entryToDelete, setEntryToDelete] = useState<PlanEntry | null>(null);

  const getName = (entry: PlanEntry) =>
    entry.status === 'readable' ? entry.plan.name : t(`plans.unreadable.${entry.status}.title`);

  function confirmDeletion(planId: string) {
    setEntryToDelete(null);
    deletePlan.mutate(planId);
  }

  const renderEntry = ({ item: entry }: { item: PlanEntry }) => (
    <View key={entry.id} style={styles.item}>
      {entry.status === 'readable' ? (
        <PlanCard
          plan={entry.plan}
          onPress={() => onOpenPlan(entry.id)}
          onDelete={() => setEntryToDelete(entry)}
        />
      ) : (
        <UnreadablePlanCard reason={entry.status} onDelete={() => setEntryToDelete(entry)} />
      )}
    </View>
  );

  return (
    <>
      <FlashList
        data={entries}
        keyExtractor={(entry) => entry.id}
        renderItem={renderEntry}
        contentContainerStyle={layout.listContent}
        // With anchoring, a plan inserted at index 0 would be scrolled out of view.
        maintainVisibleContentPosition={{ disabled: true }}
      />
      {entryToDelete && (
        <DeletePlanDialog
          planId={entryToDelete.id}
          planName={getName(entryToDelete)}
          onConfirm={() => confirmDeletion(entryToDelete.id)}
          onCancel={() => setEntryToDelete(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: 12 },
});
