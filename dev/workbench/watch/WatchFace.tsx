import { useState } from 'react';
import { useStore } from 'zustand';

import type { WatchSimulator } from '../../standIns/watch';

import { ActiveFace } from './ActiveFace';
import { CardFace } from './CardFace';
import { FinishedFace } from './FinishedFace';
import { MessageFace } from './MessageFace';
import { PlansFace } from './PlansFace';
import { ReadyFace } from './ReadyFace';

export function WatchFace({ watch: { state, library, tracker } }: { watch: WatchSimulator }) {
  const [selectedPlanId, setSelectedPlanId] = useState<string | null>(null);
  const { status, supportsMetricAlerts } = useStore(state);
  const { session, cards } = useStore(tracker.state);
  const payloads = useStore(library.state).plans.map((plan) => plan.payload);
  const payload = payloads.find(({ planId }) => planId === (session?.planId ?? selectedPlanId));

  if (!session && status !== 'ready') {
    const title = status === 'app_not_installed' ? 'No Cueline app' : 'Not paired';
    return <MessageFace icon="unlink" title={title} message="Set the link to Paired." />;
  }
  if (!payload) return <PlansFace payloads={payloads} onSelect={setSelectedPlanId} />;
  if (!session) {
    return (
      <ReadyFace
        payload={payload}
        supportsMetricAlerts={supportsMetricAlerts}
        onBack={() => setSelectedPlanId(null)}
        onStart={() => {
          tracker.startSession(payload.planId);
          setSelectedPlanId(null);
        }}
      />
    );
  }
  if (cards.length > 0) {
    return (
      <CardFace
        delivery={cards[0].delivery}
        waitingCount={cards.length - 1}
        onDismiss={tracker.dismissCard}
      />
    );
  }
  if (session.endedAtMs === null) {
    return (
      <ActiveFace
        payload={payload}
        engineState={session.engineState}
        onStop={tracker.stopSession}
      />
    );
  }
  return (
    <FinishedFace
      payload={payload}
      session={session}
      endedAtMs={session.endedAtMs}
      onDone={tracker.dismissSummary}
    />
  );
}
