import { z } from 'zod';

const usableFixSchema = z.object({
  timeMs: z.number(),
  lat: z.number(),
  lon: z.number(),
  accuracyM: z.number(),
});

const statusSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('waiting') }),
  z.object({ type: z.literal('before_start') }),
  z.object({ type: z.literal('off_route_before_joining') }),
  z.object({ type: z.literal('on_course') }),
  z.object({ type: z.literal('off_course') }),
  z.object({ type: z.literal('finished'), finishedAtMs: z.number() }),
]);

/** The end of one path along the route that explains the fixes so far. */
const hypothesisSchema = z.object({
  distanceM: z.number(),
  /** Negative log-likelihood of the path, relative to the best hypothesis. */
  cost: z.number(),
  /** The lowest `distanceM` on the path. */
  minDistanceM: z.number(),
  /** The highest distance that the path has certainly reached. */
  maxDistanceM: z.number(),
  /** Distance to the fix. Null if the path left the route at `distanceM` and has not returned. */
  offsetM: z.number().nullable(),
});

const trackerSchema = z.object({
  /** Sorted by ascending cost. */
  hypotheses: z.array(hypothesisSchema).min(1),
  /** The fix that `hypotheses` were computed for. */
  anchorFix: usableFixSchema,
  /** Exponentially decayed totals of forward movement. Their ratio is the learned speed. */
  odometer: z.object({ distanceM: z.number(), durationS: z.number() }),
});

const cueRecordSchema = z.object({
  firedAtMs: z.number().optional(),
  passedAtMs: z.number().optional(),
  isReminded: z.boolean().optional(),
  /** The cue fired too late to be announced, and is reported as passed. */
  isMissed: z.boolean().optional(),
});

export const engineStateSchema = z.object({
  status: statusSchema,
  /** Distance along the route. While `tracker` is null, the distance that the athlete stated. */
  progressM: z.number(),
  /** The lowest progress of the session. Null until the athlete has joined the route. */
  joinedAtM: z.number().nullable(),
  /** Time of the last fix at the start line. Null if the athlete joined mid-course. */
  startCrossedAtMs: z.number().nullable(),
  /** The `startCrossedAtMs` that a relocation cleared, and the progress before that relocation. */
  clearedStart: z.object({ timeMs: z.number(), progressM: z.number() }).optional(),
  /** The progress at `startCrossedAtMs`. */
  startProgressM: z.number(),
  /** True once the athlete has gone too far for a return to the start to be a new start. */
  isStartFinal: z.boolean(),
  /** Keyed by cue id, so that cues can be edited during a session. */
  cueRecords: z.record(z.string(), cueRecordSchema),
  /** Time of Start or of the last Resume. Earlier fixes are ignored. */
  activeSinceMs: z.number(),
  /** The newest usable fix, which may be an outlier. */
  lastFix: usableFixSchema.nullable(),
  /** The newest fix that was not an outlier. */
  lastAcceptedFix: usableFixSchema.nullable(),
  /** Number of consecutive outliers, up to `lastFix`, that agree with each other. */
  outlierCount: z.int(),
  /** Number of consecutive fixes, up to `lastFix`, that are off the route. */
  offRouteCount: z.int(),
  tracker: trackerSchema.nullable(),
});

export type UsableFix = z.infer<typeof usableFixSchema>;
export type EngineStatus = z.infer<typeof statusSchema>;
export type Hypothesis = z.infer<typeof hypothesisSchema>;
export type Tracker = z.infer<typeof trackerSchema>;
export type CueRecord = z.infer<typeof cueRecordSchema>;
export type EngineState = z.infer<typeof engineStateSchema>;

interface StartOptions {
  readonly startedAtMs: number;
  /** Where the athlete says that they start. The fixes overrule it. */
  readonly startM?: number;
}

export function createEngineState({ startedAtMs, startM = 0 }: StartOptions): EngineState {
  return {
    status: { type: 'waiting' },
    progressM: startM,
    joinedAtM: null,
    startCrossedAtMs: null,
    startProgressM: 0,
    isStartFinal: false,
    cueRecords: {},
    activeSinceMs: startedAtMs,
    lastFix: null,
    lastAcceptedFix: null,
    outlierCount: 0,
    offRouteCount: 0,
    tracker: null,
  };
}
