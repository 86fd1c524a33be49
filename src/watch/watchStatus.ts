import type { Plan } from '@/src/plan/plan';
import type { UnitSystem } from '@/src/plan/settings';
import type { WatchConnection } from '@/src/services/watchLink';

import type { InstalledPlan, WatchReport } from './messages';
import { type FailureReason, isSamePayload, type SyncLog, type Transfer } from './syncLog';

export interface WatchSyncState {
  readonly connection: WatchConnection;
  readonly log: SyncLog;
}

export type WatchStatus =
  | { readonly type: 'not_sent' }
  /** The plan was installed, but on a different watch or installation of the watch app. */
  | { readonly type: 'other_watch' }
  | { readonly type: 'sending'; readonly isDelivered: boolean }
  | { readonly type: 'failed'; readonly reason: FailureReason }
  | { readonly type: 'on_watch'; readonly syncedAtMs: number }
  | { readonly type: 'outdated'; readonly syncedAtMs: number; readonly cause: 'edit' | 'units' };

/** Acknowledgements and reports arrive in no fixed order, so the one written later decides. */
function findInstalledPlan(
  planId: string,
  transfer: Transfer | undefined,
  report: WatchReport | null,
): InstalledPlan | undefined {
  if (transfer?.state.type === 'installed') {
    const { installedAtMs } = transfer.state;
    if (!report || installedAtMs >= report.reportedAtMs) return { ...transfer, installedAtMs };
  }
  return report?.plans.find((plan) => plan.planId === planId);
}

/** Derived and never stored, so no edit, change of units or change of watch can leave it stale. */
export function getWatchStatus(
  { connection, log }: WatchSyncState,
  plan: Pick<Plan, 'id' | 'revision'>,
  units: UnitSystem,
): WatchStatus {
  if (connection.status !== 'ready') return { type: 'not_sent' };

  const currentKey = { planId: plan.id, revision: plan.revision, units };
  const planTransfers = log.transfers.filter(({ planId }) => planId === plan.id);
  const transfer = planTransfers.find(({ watchId }) => watchId === connection.watchId);
  const installedPlan = findInstalledPlan(plan.id, transfer, connection.report);

  if (installedPlan && isSamePayload(installedPlan, currentKey)) {
    return { type: 'on_watch', syncedAtMs: installedPlan.installedAtMs };
  }
  if (transfer && isSamePayload(transfer, currentKey) && transfer.state.type !== 'installed') {
    return transfer.state;
  }
  if (installedPlan) {
    const cause = installedPlan.revision === plan.revision ? 'units' : 'edit';
    return { type: 'outdated', syncedAtMs: installedPlan.installedAtMs, cause };
  }
  const isOnOtherWatch = planTransfers.some(
    (other) => other !== transfer && other.state.type === 'installed',
  );
  return { type: isOnOtherWatch ? 'other_watch' : 'not_sent' };
}
