import { decodeRoute, encodeRoute } from '@/src/watch/routeEncoding';
import { buildStraightRoute } from '@/test/support/builders';
import { buildCues, buildFigureEight, buildSwitchbacks, Outing } from '@/test/support/outing';
import { buildLaps, buildOutAndBack } from '@/test/support/routeShapes';

/** An outing on the route as the watch receives it, with sparse fixes that keep the vectors small. */
function createOuting(phoneRoute, cueDistancesM, options = {}) {
  const cues = buildCues(phoneRoute, cueDistancesM, { repeatReminder: true });
  return new Outing(decodeRoute(encodeRoute(phoneRoute)), cues, {
    intervalS: 8,
    noiseM: 6,
    ...options,
  });
}

export function runEngineScenarios() {
  const outAndBack = buildOutAndBack(1500, { gapM: 4 });
  return {
    'start pen, a lap in a gap and the finish on a track': createOuting(
      buildLaps(400, 3),
      [250, 600, 1190],
    )
      .reportAt(0)
      .reportAt(340, { fixCount: 3 })
      .travel(0, 420)
      .skipTime(110)
      .travel(900, 1200)
      .reportAt(1200),
    'backtrack and early turn': createOuting(outAndBack, [700, 1500, 2700])
      .travel(400, 800)
      .travel(800, 680)
      .travel(680, 900)
      .travel(2104, 2800),
    'warm-up on an out-and-back': createOuting(outAndBack, [1000], { intervalS: 15 })
      .travel(0, 600)
      .travel(600, 0)
      .travel(0, 200),
    'join on the return leg': createOuting(outAndBack, [1000, 2004, 2400]).travel(2004, 2450),
    'wait past the line, and a return from 2.4 km': createOuting(buildStraightRoute(5000), [], {
      intervalS: 60,
    })
      .reportAt(40, { fixCount: 3 })
      .travel(40, 2400)
      .travel(2400, 0),
    'stated start': createOuting(outAndBack, [1000, 2004], { startM: 1950 }).travel(2004, 2100),
    'untrue stated start': createOuting(buildOutAndBack(5000), [100], { startM: 7000 }).travel(
      0,
      100,
    ),
    'off the route, wrong turn and shortcut': createOuting(
      buildOutAndBack(1000, { gapM: 400 }),
      [1000, 2350],
    )
      .reportAt(0, { eastM: -200 })
      .travel(0, 200)
      .travelSideways(200, 0, -260)
      .travelSideways(200, -260, 0)
      .travel(200, 500)
      .travelSideways(500, 0, 400)
      .reportAt(1900, { fixCount: 4 })
      .travel(1900, 2400),
    'unusable fixes, a spike and a jump': createOuting(outAndBack, [300, 1000], { intervalS: 1 })
      .reportAt(300, { accuracyM: null })
      .reportAt(300, { accuracyM: -1 })
      .reportAt(300, { accuracyM: 51 })
      .travel(0, 40)
      .reportAt(300)
      .travel(48, 60)
      .skipTime(-1)
      .reportAt(80)
      .reportAt(1000, { fixCount: 6 }),
    'return to a passed cue': createOuting(outAndBack, [400])
      .travel(0, 300)
      .skipTime(50)
      .travel(520, 400),
    'noise and a stop on switchbacks': createOuting(buildSwitchbacks(5), [190, 420, 700], {
      noiseM: 16,
      speedMps: 2,
    })
      .travel(0, 380, { accuracyM: 25 })
      .reportAt(380, { fixCount: 12 })
      .travel(380, 800),
    'figure-eight across the date line': createOuting(
      buildFigureEight({ lat: -16.8, lon: 179.9995 }),
      [480, 1200, 2000],
      { intervalS: 60 },
    ).travel(0, 2400),
  };
}
