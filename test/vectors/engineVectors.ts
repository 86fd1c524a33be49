import { join } from 'node:path';

import { getCueOutcome } from '@/src/guidance/engine';

import { runEngineScenarios } from './engineScenarios';

export const ENGINE_VECTORS_PATH = join(__dirname, 'engine.json');

/** Lists the event's fields in the same way as EngineVector.swift. */
function describeEvent({ type, cueId, aheadM, behindM, isBeforeJoin }) {
  const fields = [type, cueId, (aheadM ?? behindM)?.toFixed(0), isBeforeJoin];
  return fields.filter((field) => field !== undefined).join(' ');
}

function createVectorStep({ fix, state, events }) {
  return {
    fix,
    status: state.status.type,
    progressM: Number(state.progressM.toFixed(2)),
    // Differs as soon as a constant of the model does, even if no event changes.
    alternativeCost: Number((state.tracker?.hypotheses[1]?.cost ?? 0).toFixed(2)),
    events: events.map(describeEvent),
  };
}

function createVector([name, { course, options, steps, state }]) {
  const { route, cues } = course;
  return {
    name,
    course: {
      route: { lat: [...route.lat], lon: [...route.lon], cumDistM: [...route.cumDistM] },
      cues: cues.map(({ id, lat, lon, distanceFromStartM, radiusM, repeatReminder }) => ({
        id,
        lat: Number(lat.toFixed(8)),
        lon: Number(lon.toFixed(8)),
        distanceFromStartM,
        radiusM,
        repeatReminder,
      })),
    },
    startM: options.startM,
    steps: steps.map(createVectorStep),
    startCrossedAtMs: state.startCrossedAtMs,
    outcomes: cues.map((cue) => getCueOutcome(state, cue).type),
  };
}

/** A JSON array with one scenario per line. */
export function serializeEngineVectors() {
  const vectors = Object.entries(runEngineScenarios()).map(createVector);
  return `[\n${vectors.map((vector) => JSON.stringify(vector)).join(',\n')}\n]\n`;
}
