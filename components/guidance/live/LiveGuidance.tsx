import { useState } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import { type ActiveSession, findCues } from '@/src/guidance/session/session';
import { hasElevation } from '@/src/route/elevation';

import { GuidanceControls } from './GuidanceControls';
import { GuidanceDashboard } from './GuidanceDashboard';
import { GuidanceOverlay, type OverlayName } from './GuidanceOverlay';
import { SessionCueCard } from './SessionCueCard';

export function LiveGuidance({ active }: { active: ActiveSession }) {
  const { dispatchAction } = useRuntime().guidance;
  const { session, plan, route } = active;
  const [showsMap, setShowsMap] = useState(() => !hasElevation(route));
  const [overlayName, setOverlayName] = useState<OverlayName | null>(null);
  const [recalledCueId, setRecalledCueId] = useState<string | null>(null);
  const cardCue = findCues(plan, session.cardCueIds.concat(recalledCueId ?? [])).at(0);

  function recallCue(cueId: string) {
    setRecalledCueId(cueId);
    setOverlayName(null);
  }

  function dismissCard(cueId: string) {
    setRecalledCueId(null);
    void dispatchAction({ type: 'dismiss_card', cueId });
  }

  return (
    <>
      {cardCue ? (
        <SessionCueCard
          key={cardCue.id}
          active={active}
          cue={cardCue}
          onDismiss={() => dismissCard(cardCue.id)}
        />
      ) : (
        <>
          <GuidanceDashboard active={active} showsMap={showsMap} />
          <GuidanceControls
            isPaused={session.isPaused}
            showsMap={showsMap}
            onToggleMap={() => setShowsMap(!showsMap)}
            onOpen={setOverlayName}
          />
        </>
      )}
      {overlayName && !cardCue && (
        <GuidanceOverlay
          name={overlayName}
          active={active}
          onRecallCue={recallCue}
          onClose={() => setOverlayName(null)}
        />
      )}
    </>
  );
}
