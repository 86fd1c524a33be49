import { StyleSheet, View } from 'react-native';

import { Header } from '@/components/ui/Header';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useGpsSignal } from '@/hooks/useGuidance';
import type { ActiveSession } from '@/src/guidance/session/session';
import { getGuidanceStatus } from '@/src/guidance/view/guidanceStatus';
import { getOutlook } from '@/src/guidance/view/outlook';
import { spacing } from '@/src/theme';

import { GuidanceHero } from './GuidanceHero';
import { LocationNotices } from './LocationNotices';
import { ProgressCard } from './ProgressCard';
import { SessionNotices } from './SessionNotices';
import { SignalBadge } from './SignalBadge';
import { UpAheadList } from './UpAheadList';

const MAX_UPCOMING_CUE_COUNT = 8;

export function GuidanceDashboard({
  active,
  showsMap,
}: {
  active: ActiveSession;
  showsMap: boolean;
}) {
  const signal = useGpsSignal();
  const status = getGuidanceStatus(active.session, signal);
  const outlook = getOutlook(active, MAX_UPCOMING_CUE_COUNT);
  // On course, the hero shows the first leg, so the list starts at the second.
  const firstListedIndex = status === 'on_course' ? 1 : 0;

  return (
    <>
      <Header title={active.plan.name} isModal>
        <View style={styles.badge}>
          <SignalBadge signal={signal} isOnCourse={status === 'on_course'} />
        </View>
      </Header>
      <ScrollContent>
        <GuidanceHero active={active} status={status} outlook={outlook} />
        <LocationNotices />
        <SessionNotices active={active} />
        <ProgressCard active={active} showsMap={showsMap} />
        {outlook.upcomingCues.length >= firstListedIndex && (
          <UpAheadList
            upcomingCues={outlook.upcomingCues.slice(firstListedIndex)}
            finish={outlook.finish}
          />
        )}
      </ScrollContent>
    </>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '55%', marginHorizontal: spacing.sm },
});
