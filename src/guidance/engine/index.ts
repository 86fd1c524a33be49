export type { Course } from './course';
export { type CueOutcome, getCueOutcome, markCuePassed } from './cueRecords';
export type { EngineEvent } from './events';
export { isUsableFix } from './fixes';
export { createEngineState, type EngineState, engineStateSchema, type EngineStatus } from './state';
export { getSpeedMps, relocateProgress, resumeAfterPause, stepEngine, stepBatch } from './step';
