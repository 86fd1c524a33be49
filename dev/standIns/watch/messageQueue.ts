import type { CancelTimer, Clock } from '@/src/services/clock';
import type { StoreApi } from 'zustand/vanilla';

import { createPersistedStore } from '../persistedStore';

import type { WatchSimulatorState } from './state';

/** One direction of the link. Like the system's queue, it is ordered and outlives the app. */
export function createMessageQueue<Message>(
  name: string,
  clock: Clock,
  watchState: StoreApi<WatchSimulatorState>,
  deliverMessage: (message: Message) => void,
) {
  const queue = createPersistedStore<{ messages: readonly Message[] }>(name, { messages: [] });
  let cancelFlush: CancelTimer | undefined;

  function flushMessages(): void {
    const { status, response } = watchState.getState();
    const { messages } = queue.getState();
    if (status !== 'ready' || response === 'silent' || messages.length === 0) return;
    queue.setState({ messages: [] });
    messages.forEach(deliverMessage);
  }

  function scheduleFlush(): void {
    cancelFlush?.();
    cancelFlush = clock.startTimer(watchState.getState().roundTripMs / 2, flushMessages);
  }

  scheduleFlush();
  watchState.subscribe(({ watchId }, previousState) => {
    if (watchId !== previousState.watchId) queue.setState({ messages: [] });
    scheduleFlush();
  });

  return {
    /** `isSuperseded` selects the queued messages that `message` cancels. */
    enqueueMessage(message: Message, isSuperseded: (queued: Message) => boolean = () => false) {
      queue.setState(({ messages }) => ({
        messages: [...messages.filter((queued) => !isSuperseded(queued)), message],
      }));
      scheduleFlush();
    },
  };
}
