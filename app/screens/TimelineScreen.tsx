import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTimelineActions } from '@/app/navigation/useTimelineActions';
import type { LoadedPlan } from '@/components/plan/PlanLoader';
import { CueActionsSheet } from '@/components/timeline/CueActionsSheet';
import { CueRow } from '@/components/timeline/CueRow';
import { EndpointRow } from '@/components/timeline/EndpointRow';
import { GoalOverrunNotice } from '@/components/timeline/GoalOverrunNotice';
import { KindFilter } from '@/components/timeline/KindFilter';
import { LegRow } from '@/components/timeline/LegRow';
import { PlanningTools } from '@/components/timeline/PlanningTools';
import { SeriesList } from '@/components/timeline/SeriesList';
import { EmptyState } from '@/components/ui/EmptyState';
import { layout } from '@/components/ui/layout';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Section } from '@/components/ui/Section';
import type { Cue, CueKind } from '@/src/plan/cue';
import { getRemainingCueCapacity } from '@/src/plan/cueEdits';
import { formatStartDate } from '@/src/plan/pacing/startTime';
import { buildTimeline } from '@/src/plan/timeline/timeline';
import { spacing } from '@/src/theme';

export function TimelineScreen(loadedPlan: LoadedPlan) {
  const { plan, route } = loadedPlan;
  const { t } = useTranslation();
  const actions = useTimelineActions(plan);
  const [selectedKind, setSelectedKind] = useState<CueKind | null>(null);
  const [menuCue, setMenuCue] = useState<Cue | null>(null);

  const tools = (
    <PlanningTools {...loadedPlan} onAddCue={actions.addCue} onOpenTool={actions.openTool} />
  );

  if (plan.cues.length === 0) {
    return (
      <View style={[layout.fill, layout.column]}>
        <ScrollContent>
          <View style={styles.emptyContent}>
            <EmptyState
              icon="list"
              title={t('timeline.empty.title')}
              message={t('timeline.empty.message')}
            />
            {tools}
          </View>
        </ScrollContent>
      </View>
    );
  }

  // The filter lapses when the last cue of its kind is deleted.
  const kindFilter = plan.cues.some(({ kind }) => kind === selectedKind) ? selectedKind : null;
  const { start, entries, finish } = buildTimeline(plan, route, kindFilter);

  return (
    <View style={[layout.fill, layout.column]}>
      <KindFilter cues={plan.cues} value={kindFilter} onChange={setSelectedKind} />
      <FlashList
        key={kindFilter}
        data={entries}
        keyExtractor={({ cue }) => cue.id}
        // FlashList anchors the first visible row by default, which would hide a restored first cue.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={layout.listContent}
        ListHeaderComponent={
          <View style={styles.header}>
            <GoalOverrunNotice
              plan={plan}
              route={route}
              onEditGoal={() => actions.openTool('Goal')}
            />
            <EndpointRow type="start" point={start} description={formatStartDate(plan)} />
          </View>
        }
        renderItem={({ item }) => (
          <>
            <LegRow leg={item.leg} isCrowded={item.isCrowded} />
            <CueRow
              entry={item}
              onPress={() => actions.editCue(item.cue)}
              onDelete={() => actions.deleteCue(item.cue)}
              onOpenActions={() => setMenuCue(item.cue)}
            />
          </>
        )}
        ListFooterComponent={
          <>
            <LegRow leg={finish.leg} />
            <View style={styles.footer}>
              <EndpointRow type="finish" point={finish} />
              <SeriesList plan={plan} onEdit={actions.editSeries} />
              <Section title={t('timeline.tools')}>{tools}</Section>
            </View>
          </>
        }
      />
      {menuCue && (
        <CueActionsSheet
          cue={menuCue}
          isPlanFull={getRemainingCueCapacity(plan) === 0}
          actions={actions}
          onClose={() => setMenuCue(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.sm },
  footer: { gap: spacing.lg },
  emptyContent: { marginVertical: 'auto' },
});
