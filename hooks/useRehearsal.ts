import { useEffect, useEffectEvent, useState } from 'react';

import {
  advanceRehearsal,
  createRehearsal,
  isRehearsalComplete,
  type Rehearsal,
} from '@/src/guidance/rehearsal';
import type { Plan } from '@/src/plan/plan';
import type { Route } from '@/src/route/route';

import { useServices } from './useRuntime';
import { useSettings } from './useSettings';

const TICK_INTERVAL_MS = 100;
/** Playback covers any course in this time, not counting the pauses at alerts. */
const TRAVEL_DURATION_MS = 15_000;
const ALERT_PAUSE_MS = 2500;
const SPEECH_MS_PER_CHARACTER = 75;

function getTickDelayMs({ alert }: Rehearsal): number {
  if (!alert) return TICK_INTERVAL_MS;
  return Math.max(ALERT_PAUSE_MS, (alert.delivery.speech?.length ?? 0) * SPEECH_MS_PER_CHARACTER);
}

export function useRehearsal(plan: Plan, route: Route) {
  const { clock, haptics, speaker } = useServices();
  const context = { plan, route, units: useSettings().units };
  const [rehearsal, setRehearsal] = useState(createRehearsal);
  /** The state at each alert so far. */
  const [checkpoints, setCheckpoints] = useState<readonly Rehearsal[]>([]);
  const [isPlaying, setIsPlaying] = useState(false);
  const isComplete = isRehearsalComplete(context, rehearsal);

  function showState(nextRehearsal: Rehearsal, earlierCheckpoints: readonly Rehearsal[]) {
    const { alert } = nextRehearsal;
    setRehearsal(nextRehearsal);
    setCheckpoints(alert ? [...earlierCheckpoints, nextRehearsal] : earlierCheckpoints);
    if (isRehearsalComplete(context, nextRehearsal)) setIsPlaying(false);
    if (!alert) return;

    const { pattern, speech } = alert.delivery;
    const replaceSpeech = async () => {
      await speaker.stop();
      if (speech !== null) await speaker.speak(speech);
    };
    void Promise.allSettled([haptics.play(pattern), replaceSpeech()]);
  }

  function stepBack() {
    const earlierCheckpoints = checkpoints.filter((checkpoint) => checkpoint !== rehearsal);
    showState(earlierCheckpoints.at(-1) ?? createRehearsal(), earlierCheckpoints.slice(0, -1));
  }

  function togglePlayback() {
    if (isComplete) showState(createRehearsal(), []);
    setIsPlaying(!isPlaying);
  }

  const handleTick = useEffectEvent(() => {
    const tickDistanceM = (route.distanceM * TICK_INTERVAL_MS) / TRAVEL_DURATION_MS;
    showState(advanceRehearsal(context, rehearsal, tickDistanceM), checkpoints);
  });

  useEffect(() => {
    if (isPlaying) return clock.startTimer(getTickDelayMs(rehearsal), () => handleTick());
  }, [clock, isPlaying, rehearsal]);

  useEffect(() => () => void Promise.allSettled([speaker.stop()]), [speaker]);

  return {
    distanceM: rehearsal.distanceM,
    lastAlert: checkpoints.at(-1)?.alert ?? null,
    canStepBack: checkpoints.length > 0 || rehearsal.distanceM > 0,
    isPlaying,
    isComplete,
    togglePlayback,
    stepBack,
    stepForward: () => showState(advanceRehearsal(context, rehearsal), checkpoints),
  };
}
