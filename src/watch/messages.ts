import { z } from 'zod';

import { METRICS } from '@/src/plan/metricAlert';
import { ACTIVITIES } from '@/src/plan/plan';
import { UNIT_SYSTEMS } from '@/src/plan/settings';

/** Versions the payload and every message. Increment it for a change that an older app misreads. */
export const PROTOCOL_VERSION = 1;

export const REJECTION_REASONS = [
  'unsupported_version',
  'invalid_payload',
  'storage_failed',
] as const;

const messageSchema = z.object({ version: z.literal(PROTOCOL_VERSION) });

export const planRevisionSchema = z.object({
  planId: z.string().min(1),
  revision: z.int().min(1),
});

/** Identifies a payload's content. A change of units rewrites its text without a new revision. */
export const payloadKeySchema = planRevisionSchema.extend({ units: z.enum(UNIT_SYSTEMS) });

/** Timestamps in the watch's messages are on the watch's clock. */
const installedPlanSchema = payloadKeySchema.extend({ installedAtMs: z.number() });

/** The watch's reply to a payload or to a removal request. It can arrive late, or twice. */
export const watchAckSchema = z.discriminatedUnion('type', [
  messageSchema.extend({ type: z.literal('installed'), ...installedPlanSchema.shape }),
  messageSchema.extend({
    type: z.literal('rejected'),
    ...planRevisionSchema.shape,
    reason: z.enum(REJECTION_REASONS),
  }),
  messageSchema.extend({ type: z.literal('removed'), ...planRevisionSchema.shape }),
]);

/** The watch's whole state, which it publishes after each change. Only the latest is delivered. */
export const watchReportSchema = messageSchema.extend({
  reportedAtMs: z.number(),
  plans: z.array(installedPlanSchema),
  supportedMetrics: z.record(z.enum(ACTIVITIES), z.array(z.enum(METRICS))),
  // Swift's JSONEncoder omits a nil property.
  session: z.object({ planId: z.string().min(1), startedAtMs: z.number() }).nullish(),
});

export type PlanRevision = z.infer<typeof planRevisionSchema>;
export type PayloadKey = z.infer<typeof payloadKeySchema>;
export type InstalledPlan = z.infer<typeof installedPlanSchema>;
export type WatchAck = z.infer<typeof watchAckSchema>;
export type WatchReport = z.infer<typeof watchReportSchema>;

/** The watch deletes its copy, and ignores a payload of at most `revision` that arrives later. */
export function createRemovalRequest({ planId, revision }: PlanRevision) {
  return { version: PROTOCOL_VERSION, type: 'remove', planId, revision } as const;
}
