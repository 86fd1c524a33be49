// Usage: npm run -s replay < JOBS
// Replays fixes through the phone's engine. docs/triggering.md describes the format.
import { createEngineState, engineStateSchema, stepEngine } from '@/src/guidance/engine';

import { type ReplayJob, serveJobs } from './replayProtocol';

function replayJob({ course, startM, fixes, restartAt }: ReplayJob): string {
  const restartIndices = new Set(restartAt);
  const events: { fix: number; type: string; cue?: string }[] = [];
  let state = createEngineState({ startedAtMs: 0, startM });
  for (const [index, fix] of fixes.entries()) {
    if (restartIndices.has(index)) {
      state = engineStateSchema.parse(JSON.parse(JSON.stringify(state)));
    }
    const result = stepEngine(course, state, fix);
    state = result.state;
    for (const event of result.events) {
      events.push({
        fix: index,
        type: event.type,
        cue: 'cueId' in event ? event.cueId : undefined,
      });
    }
  }
  return JSON.stringify({ events });
}

void serveJobs(replayJob);
