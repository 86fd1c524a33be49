import { createStore } from 'zustand/vanilla';

import type { Plan } from '@/src/plan/plan';
import type { PlanRepository } from '@/src/plan/planRepository';
import { clamp } from '@/src/route/math';
import type { Route } from '@/src/route/route';
import type { Services } from '@/src/services';
import type { WatchConnection } from '@/src/services/watchLink';
import type { SettingsStore } from '@/src/storage/settingsStore';
import { createWatchSyncStore } from '@/src/storage/watchSyncStore';

import type { WatchAck } from './messages';
import { createPayload } from './payload';
import {
  addRemoval,
  addTransfer,
  advanceTransfer,
  applyAck,
  type CopyRef,
  EMPTY_SYNC_LOG,
  type SyncLog,
  type Transfer,
  type TransferState,
} from './syncLog';
import { getWatchStatus, type WatchSyncState } from './watchStatus';

const ACK_TIMEOUT_MS = 60_000;

interface Dependencies {
  services: Pick<Services, 'clock' | 'createId' | 'keyValueStore' | 'planStore' | 'watchLink'>;
  planRepository: PlanRepository;
  settingsStore: SettingsStore;
}

const getWatchId = (connection: WatchConnection) =>
  connection.status === 'ready' ? connection.watchId : null;

/** Every copy that a watch holds or may yet receive. */
function listCopies({ connection, log }: WatchSyncState): CopyRef[] {
  if (connection.status !== 'ready' || !connection.report) return log.transfers;
  const { watchId, report } = connection;
  return [...log.transfers, ...report.plans.map((plan) => ({ ...plan, watchId }))];
}

/** Sends plans to the watch, and removes the copies of deleted plans from it. */
export function createWatchSync({ services, planRepository, settingsStore }: Dependencies) {
  const { clock, createId, keyValueStore, planStore, watchLink } = services;
  const store = createWatchSyncStore(keyValueStore);
  const state = createStore<WatchSyncState>(() => ({
    connection: { status: 'activating' },
    log: EMPTY_SYNC_LOG,
  }));
  let isRestored = false;

  async function updateLog(update: (log: SyncLog) => SyncLog): Promise<void> {
    const log = update(state.getState().log);
    if (log === state.getState().log) return;
    state.setState({ log });
    // A full disk must not stop a transfer. After a relaunch the watch's report fills the gap.
    await store.save(log).catch(() => {});
  }

  function updateTransfer({ id }: Transfer, transferState: TransferState): Promise<void> {
    return updateLog((log) => advanceTransfer(log, id, transferState));
  }

  function startAckTimeout(transfer: Transfer): void {
    const remainingMs = transfer.startedAtMs + ACK_TIMEOUT_MS - clock.getNowMs();
    clock.startTimer(clamp(remainingMs, 0, ACK_TIMEOUT_MS), () => {
      void updateTransfer(transfer, { type: 'failed', reason: 'timeout' });
    });
  }

  /** Never rejects: the outcome is the plan's watch status. */
  async function sendPlan(plan: Plan, route: Route): Promise<void> {
    const { units } = settingsStore.state.getState();
    const watchId = getWatchId(state.getState().connection);
    const { type } = getWatchStatus(state.getState(), plan, units);
    if (watchId === null || type === 'sending' || type === 'on_watch') return;

    const transfer: Transfer = {
      id: createId(),
      watchId,
      planId: plan.id,
      revision: plan.revision,
      units,
      startedAtMs: clock.getNowMs(),
      state: { type: 'sending', isDelivered: false },
    };
    startAckTimeout(transfer);
    await updateLog((log) => addTransfer(log, transfer));
    try {
      await watchLink.install(createPayload(plan, route, units));
      await updateTransfer(transfer, { type: 'sending', isDelivered: true });
    } catch {
      await updateTransfer(transfer, { type: 'failed', reason: 'transfer_failed' });
    }
  }

  /** A request that fails stays pending, and is repeated at the next launch or change of watch. */
  async function requestPendingRemovals(): Promise<void> {
    const { connection, log } = state.getState();
    const removals = log.removals.filter(({ watchId }) => watchId === getWatchId(connection));
    await Promise.allSettled(
      removals.map(({ planId, revision }) => watchLink.remove({ planId, revision })),
    );
  }

  async function removePlans(isDeleted: (planId: string) => boolean): Promise<void> {
    const copies = listCopies(state.getState()).filter(({ planId }) => isDeleted(planId));
    await updateLog((log) => copies.reduce(addRemoval, log));
    await requestPendingRemovals();
  }

  /** Leaves only the ids of pending removals in storage, or no record if there are none. */
  async function removeAllPlans(): Promise<void> {
    await removePlans(() => true);
    await store.save(state.getState().log);
  }

  function handleConnectionChange(connection: WatchConnection): void {
    const previousWatchId = getWatchId(state.getState().connection);
    state.setState({ connection });
    if (getWatchId(connection) !== previousWatchId) void requestPendingRemovals();
  }

  function handleAck(ack: WatchAck): void {
    const watchId = getWatchId(watchLink.getConnection());
    if (watchId !== null) void updateLog((log) => applyAck(log, watchId, ack));
  }

  async function restore(): Promise<void> {
    const log = await store.load();
    const planEntries = log.transfers.length > 0 ? await planStore.list() : [];
    if (isRestored) return;
    isRestored = true;

    state.setState({ log });
    watchLink.onConnectionChange(handleConnectionChange);
    state.setState({ connection: watchLink.getConnection() });
    watchLink.onAck(handleAck);
    planRepository.subscribe((change) => {
      if (change.type === 'deleted') void removePlans((planId) => planId === change.planId);
    });
    log.transfers.filter((transfer) => transfer.state.type === 'sending').forEach(startAckTimeout);

    // The app may have been killed between deleting a plan and recording its removal.
    const deletedPlanIds = log.transfers
      .map(({ planId }) => planId)
      .filter((planId) => !planEntries.some(({ id }) => id === planId));
    await removePlans((planId) => deletedPlanIds.includes(planId));
  }

  return { state, restore, sendPlan, removeAllPlans };
}
