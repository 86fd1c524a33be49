export { type Fix, isUsableFix } from './fixes';
export { createEngineState, type EngineState, engineStateSchema, type EngineStatus } from './state';
export {
  type Course,
  type EngineEvent,
  getSpeedMps,
  relocate,
  resumeAfterPause,
  step,
  stepBatch,
} from './step';
export { type CueOutcome, type EngineCue, getCueOutcome, markCuePassed } from './triggers';
