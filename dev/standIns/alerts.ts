import type {
  AlertPattern,
  Haptics,
  NotificationRequest,
  Notifier,
  Speaker,
} from '@/src/services/alerts';
import type { CancelTimer, Clock } from '@/src/services/clock';
import type { Permissions } from '@/src/services/permissions';

import { createPersistedStore } from './persistedStore';

const MAX_LOG_LENGTH = 1000;

type AlertOutput =
  | ({ channel: 'notification' } & NotificationRequest)
  | { channel: 'haptics'; pattern: AlertPattern }
  | { channel: 'speech'; text: string };

export type AlertLogEntry = AlertOutput & { timestampMs: number };

interface AlertsState {
  /** Oldest first. */
  log: AlertLogEntry[];
  presentedIds: string[];
  failingChannel: AlertOutput['channel'] | null;
}

export function createAlertStandIns(clock: Clock, permissions: Permissions) {
  const state = createPersistedStore<AlertsState>('alerts', {
    log: [],
    presentedIds: [],
    failingChannel: null,
  });
  const scheduledTimers = new Map<string, CancelTimer>();

  function recordOutput(output: AlertOutput): void {
    const { log, failingChannel } = state.getState();
    if (output.channel === failingChannel) throw new Error(`Simulated ${output.channel} failure`);
    const entry = { ...output, timestampMs: clock.getNowMs() };
    state.setState({ log: [...log, entry].slice(-MAX_LOG_LENGTH) });
  }

  async function presentNotification(request: NotificationRequest): Promise<void> {
    // Without permission, a phone drops the notification and reports no error.
    if ((await permissions.getState()).notifications !== 'granted') return;
    recordOutput({ channel: 'notification', ...request });
    state.setState(({ presentedIds }) => ({
      presentedIds: [...new Set([...presentedIds, request.id])],
    }));
  }

  const notifier: Notifier = {
    async post({ delayS, ...request }) {
      scheduledTimers.get(request.id)?.();
      if (!delayS) return presentNotification(request);
      const onTimeout = () => void presentNotification(request).catch(console.info);
      scheduledTimers.set(request.id, clock.startTimer(delayS * 1000, onTimeout));
    },
    getPresentedIds: async () => state.getState().presentedIds,
    async clearAll() {
      scheduledTimers.forEach((cancelTimer) => cancelTimer());
      state.setState({ presentedIds: [] });
    },
  };

  const haptics: Haptics = {
    play: async (pattern) => recordOutput({ channel: 'haptics', pattern }),
  };

  const speaker: Speaker = {
    async speak(text) {
      recordOutput({ channel: 'speech', text });
      speechSynthesis.speak(new SpeechSynthesisUtterance(text));
    },
    stop: async () => speechSynthesis.cancel(),
  };

  return { notifier, haptics, speaker, state };
}
