import { useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { CueCard } from '@/components/cue/CueCard';
import { useIsInBackground } from '@/hooks/useIsInBackground';
import { useRuntime } from '@/hooks/useRuntime';
import { useSettings } from '@/hooks/useSettings';
import { composeFiredCue } from '@/src/guidance/session/composeAlert';
import type { ActiveSession } from '@/src/guidance/session/session';
import type { Cue } from '@/src/plan/cue';

const DISMISS_TIMEOUT_MS = 20_000;
const QUEUED_DISMISS_TIMEOUT_MS = 8000;

interface SessionCueCardProps {
  active: ActiveSession;
  cue: Cue;
  onDismiss: () => void;
}

/** Key it by the cue's id, so that each card gets its own timeout. */
export function SessionCueCard({ active, cue, onDismiss }: SessionCueCardProps) {
  const { dispatchAction } = useRuntime().guidance;
  const { units } = useSettings();
  const isInBackground = useIsInBackground();
  const [touchCount, setTouchCount] = useState(0);
  const handleTimeout = useEffectEvent(onDismiss);

  const { cardCueIds, checkedIndexesByCueId } = active.session;
  const delivery = composeFiredCue(active, cue, units);
  const checkedIndexes = checkedIndexesByCueId[cue.id] ?? [];
  const queuedCount = cardCueIds.filter((cueId) => cueId !== cue.id).length;
  // An unfinished checklist stays until the athlete leaves the cue, unless it would hide another.
  const isPinned =
    cardCueIds.at(-1) === cue.id && checkedIndexes.length < delivery.checklist.length;

  const { title, body } = delivery.notification;
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${body}`);
  }, [title, body]);

  const timeoutMs = queuedCount > 0 ? QUEUED_DISMISS_TIMEOUT_MS : DISMISS_TIMEOUT_MS;
  useEffect(() => {
    if (isPinned || isInBackground) return;
    const timeoutId = setTimeout(() => handleTimeout(), timeoutMs);
    return () => clearTimeout(timeoutId);
  }, [isPinned, isInBackground, timeoutMs, touchCount]);

  return (
    <CueCard
      delivery={delivery}
      checkedIndexes={checkedIndexes}
      queuedCount={queuedCount}
      onToggleItem={(itemIndex) =>
        dispatchAction({ type: 'toggle_checklist_item', cueId: cue.id, itemIndex })
      }
      onInteract={() => setTouchCount(touchCount + 1)}
      onDismiss={onDismiss}
    />
  );
}
