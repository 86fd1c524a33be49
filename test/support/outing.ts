import { createEngineState, stepEngine } from '@/src/guidance/engine';
import { offsetCoordinate } from '@/src/route/geo';
import { getPositionAt } from '@/src/route/route';

import { buildCue, buildRoute } from './builders';

/** Builds cues whose ids are their distances. */
export function buildCues(route, distancesM, overrides = {}) {
  return distancesM.map((distanceM) =>
    buildCue(route, distanceM, { id: `${distanceM}`, repeatReminder: false, ...overrides }),
  );
}

/** Legs of about 200 m that meet in hairpins and are at most 50 m apart. */
export function buildSwitchbacks(legCount) {
  return buildRoute(Array.from({ length: legCount + 1 }, (_, leg) => [200 * (leg % 2), 25 * leg]));
}

/** 2,400 m that start, cross at 1,200 m and finish at `origin`. */
export function buildFigureEight(origin) {
  const loop = [
    [0, 300],
    [300, 300],
    [300, 0],
  ];
  const oppositeLoop = loop.map(([eastM, northM]) => [-northM, -eastM]);
  return buildRoute([[0, 0], ...loop, ...oppositeLoop, [0, 0]], origin);
}

/** Feeds the fixes of a scripted athlete to the engine, and records each step. */
export class Outing {
  timeMs = 0;
  steps = [];

  constructor(route, cues, { startM = 0, speedMps = 4, intervalS = 1, noiseM = 0 } = {}) {
    this.course = { route, cues };
    this.options = { startM, speedMps, intervalS, noiseM };
    this.state = createEngineState({ startedAtMs: 0, startM });
  }

  /** Every event, with the athlete's true distance along the route as `trueM`. */
  get events() {
    return this.steps.flatMap(({ events, trueM }) => events.map((event) => ({ ...event, trueM })));
  }

  /** Every event as its type and cue id, such as "cue 500". */
  get eventLabels() {
    return this.events.map(({ type, cueId }) => (cueId ? `${type} ${cueId}` : type));
  }

  /** Reports `fixCount` fixes at `trueM` along the route, displaced by `eastM` and by the noise. */
  reportAt(trueM, { eastM = 0, accuracyM = 5, fixCount = 1 } = {}) {
    const { intervalS, noiseM } = this.options;
    for (let index = 0; index < fixCount; index++) {
      this.skipTime(intervalS);
      const { lat, lon } = offsetCoordinate(
        getPositionAt(this.course.route, trueM),
        eastM + noiseM * Math.sin(this.timeMs / 7000),
        noiseM * Math.sin(this.timeMs / 11_000),
      );
      const fix = {
        timeMs: this.timeMs,
        lat: Number(lat.toFixed(6)),
        lon: Number(lon.toFixed(6)),
        accuracyM,
      };
      const { state, events } = stepEngine(this.course, this.state, fix);
      this.state = state;
      this.steps.push({ fix, trueM, state, events });
    }
    return this;
  }

  /** Moves along the route, in either direction. */
  travel(fromM, toM, fixOptions = {}) {
    for (const trueM of this.sampleRange(fromM, toM)) this.reportAt(trueM, fixOptions);
    return this;
  }

  /** Moves due east or west, beside the position at `trueM`. */
  travelSideways(trueM, fromEastM, toEastM) {
    for (const eastM of this.sampleRange(fromEastM, toEastM)) this.reportAt(trueM, { eastM });
    return this;
  }

  skipTime(durationS) {
    this.timeMs += 1000 * durationS;
    return this;
  }

  sampleRange(fromM, toM) {
    const { speedMps, intervalS } = this.options;
    const stepCount = Math.ceil(Math.abs(toM - fromM) / (speedMps * intervalS));
    return Array.from(
      { length: stepCount + 1 },
      (_, index) => fromM + ((toM - fromM) * index) / stepCount,
    );
  }
}
