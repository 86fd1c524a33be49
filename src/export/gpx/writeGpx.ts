import type { Cue, CueKind } from '@/src/plan/cue';
import { composeDelivery, type DeliveryContext } from '@/src/plan/delivery/composeDelivery';
import type { Activity } from '@/src/plan/plan';
import { getElevationAt } from '@/src/route/elevation';
import type { Route } from '@/src/route/route';

import { type Markup, markup } from '../markup';

import { encodePlanExtension } from './planExtension';

/** `type` is the name of a Garmin course point type, and `symbol` that of a Garmin waypoint icon. */
const WAYPOINT_STYLES: Record<CueKind, { type: string; symbol: string }> = {
  nutrition: { type: 'FOOD', symbol: 'Fast Food' },
  drink: { type: 'WATER', symbol: 'Drinking Water' },
  aid_station: { type: 'AID STATION', symbol: 'Restaurant' },
  equipment: { type: 'GEAR', symbol: 'Flag, Blue' },
  hazard: { type: 'DANGER', symbol: 'Danger Area' },
  note: { type: 'GENERIC', symbol: 'Information' },
};

const TRACK_TYPES: Record<Activity, string> = {
  road_run: 'running',
  trail_run: 'trail_running',
  hike: 'hiking',
  cycle: 'cycling',
};

/** Below this, JavaScript prints a number with an exponent, which xsd:decimal forbids. */
const MIN_PLAIN_DECIMAL = 1e-6;

function formatDecimal(value: number): string {
  return Math.abs(value) < MIN_PLAIN_DECIMAL && value !== 0 ? value.toFixed(15) : String(value);
}

/** The schema's range of longitudes includes -180 and excludes 180. */
const formatLongitude = (lon: number) => formatDecimal(lon === 180 ? -180 : lon);

function writeWaypoint(context: DeliveryContext, cue: Cue): Markup {
  const { type, symbol } = WAYPOINT_STYLES[cue.kind];
  const elevationM = getElevationAt(context.route, cue.distanceFromStartM);
  return markup`
  <wpt lat="${formatDecimal(cue.lat)}" lon="${formatLongitude(cue.lon)}">
    ${elevationM !== null && markup`<ele>${elevationM.toFixed(1)}</ele>`}
    <name>${cue.title}</name>
    <desc>${composeDelivery(context, cue).notification.body}</desc>
    <sym>${symbol}</sym>
    <type>${type}</type>
  </wpt>`;
}

/** Holds only numbers, so it skips escaping. They are not rounded, so distances survive exactly. */
function writeTrackPoints({ lat, lon, eleM }: Route): Markup {
  const points = Array.from(eleM, (elevationM, index) => {
    const position = `lat="${formatDecimal(lat[index])}" lon="${formatLongitude(lon[index])}"`;
    const elevation = Number.isNaN(elevationM) ? '' : `<ele>${formatDecimal(elevationM)}</ele>`;
    return `\n      <trkpt ${position}>${elevation}</trkpt>`;
  });
  return { source: points.join('') };
}

/** GPX 1.1 with the cues as waypoints for other apps, and the whole plan in an extension. */
export function writeGpx(context: DeliveryContext): string {
  const { plan, route } = context;
  return markup`<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Cueline" xmlns="http://www.topografix.com/GPX/1/1" xmlns:cueline="urn:cueline:plan">
  <metadata>
    <name>${plan.name}</name>
    <time>${plan.updatedAt}</time>
  </metadata>${plan.cues.map((cue) => writeWaypoint(context, cue))}
  <trk>
    <name>${plan.name}</name>
    <type>${TRACK_TYPES[plan.activity]}</type>
    <trkseg>${writeTrackPoints(route)}
    </trkseg>
  </trk>
  <extensions>
    <cueline:CuelinePlan>${encodePlanExtension(plan)}</cueline:CuelinePlan>
  </extensions>
</gpx>
`.source;
}
