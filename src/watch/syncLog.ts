import { z } from 'zod';

import {
  type PayloadKey,
  payloadKeySchema,
  planRevisionSchema,
  REJECTION_REASONS,
  type WatchAck,
} from './messages';

const failureReasonSchema = z.enum(['timeout', 'transfer_failed', ...REJECTION_REASONS]);

const transferStateSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('sending'), isDelivered: z.boolean() }),
  z.object({ type: z.literal('failed'), reason: failureReasonSchema }),
  z.object({ type: z.literal('installed'), installedAtMs: z.number() }),
]);

/** Refers to one plan's copy on one watch, by opaque ids alone. */
const copyRefSchema = planRevisionSchema.extend({ watchId: z.string().min(1) });

const transferSchema = z.object({
  ...copyRefSchema.shape,
  ...payloadKeySchema.shape,
  id: z.string().min(1),
  startedAtMs: z.number(),
  state: transferStateSchema,
});

export const syncLogSchema = z.object({
  /** The latest transfer of each plan to each watch. */
  transfers: z.array(transferSchema),
  /** Copies of deleted plans whose removal has not been acknowledged. */
  removals: z.array(copyRefSchema),
});

export type FailureReason = z.infer<typeof failureReasonSchema>;
export type TransferState = z.infer<typeof transferStateSchema>;
export type CopyRef = z.infer<typeof copyRefSchema>;
export type Transfer = z.infer<typeof transferSchema>;
export type SyncLog = z.infer<typeof syncLogSchema>;

export const EMPTY_SYNC_LOG: SyncLog = { transfers: [], removals: [] };

const isSameCopy = (a: CopyRef, b: CopyRef) => a.watchId === b.watchId && a.planId === b.planId;

export function isSamePayload(a: PayloadKey, b: PayloadKey): boolean {
  return a.planId === b.planId && a.revision === b.revision && a.units === b.units;
}

export function addTransfer(log: SyncLog, transfer: Transfer): SyncLog {
  const otherTransfers = log.transfers.filter((other) => !isSameCopy(other, transfer));
  return { ...log, transfers: [...otherTransfers, transfer] };
}

function setTransferState(
  log: SyncLog,
  isMatch: (transfer: Transfer) => boolean,
  state: TransferState,
): SyncLog {
  const transfer = log.transfers.find(isMatch);
  return transfer ? addTransfer(log, { ...transfer, state }) : log;
}

/** Has no effect once the transfer has ended or has been replaced. */
export function advanceTransfer(log: SyncLog, transferId: string, state: TransferState): SyncLog {
  const isMatch = (transfer: Transfer) =>
    transfer.id === transferId && transfer.state.type === 'sending';
  return setTransferState(log, isMatch, state);
}

/** An acknowledgement counts however late it is, but only for the revision that it names. */
export function applyAck(log: SyncLog, watchId: string, ack: WatchAck): SyncLog {
  const isAcknowledged = (copy: CopyRef) =>
    isSameCopy(copy, { ...ack, watchId }) && copy.revision === ack.revision;

  switch (ack.type) {
    case 'installed':
      return setTransferState(
        log,
        (transfer) => isAcknowledged(transfer) && transfer.units === ack.units,
        { type: 'installed', installedAtMs: ack.installedAtMs },
      );
    case 'rejected':
      return setTransferState(
        log,
        (transfer) => isAcknowledged(transfer) && transfer.state.type !== 'installed',
        { type: 'failed', reason: ack.reason },
      );
    case 'removed':
      return { ...log, removals: log.removals.filter((removal) => !isAcknowledged(removal)) };
  }
}

/** Replaces what `log` holds about `copy` with one removal of its highest known revision. */
export function addRemoval(log: SyncLog, copy: CopyRef): SyncLog {
  const knownRevisions = [copy, ...log.transfers, ...log.removals]
    .filter((other) => isSameCopy(other, copy))
    .map(({ revision }) => revision);
  return {
    transfers: log.transfers.filter((transfer) => !isSameCopy(transfer, copy)),
    removals: [
      ...log.removals.filter((removal) => !isSameCopy(removal, copy)),
      { watchId: copy.watchId, planId: copy.planId, revision: Math.max(...knownRevisions) },
    ],
  };
}
