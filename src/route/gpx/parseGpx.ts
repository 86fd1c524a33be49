import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { getEncoding } from 'encoding-sniffer/sniffer';

import type { Waypoint } from '../route';

import { GpxError, type GpxErrorReason } from './gpxError';
import { MAX_DISTANCE_M, MAX_WAYPOINT_COUNT } from './limits';
import { parseGpxElement } from './parseXml';
import { type JoinedSegments, joinSegments, readCoordinate } from './points';
import { getContents, getText, type XmlNode } from './xmlNode';

/** Text fields are empty strings where the file has none. */
export interface GpxDocument extends JoinedSegments {
  readonly name: string;
  /** The free-text `<type>` of the track or route, such as "running" or "Ride". */
  readonly activityType: string;
  readonly waypoints: readonly Waypoint[];
  /** Waypoints left out because they have no usable position or exceed MAX_WAYPOINT_COUNT. */
  readonly skippedWaypointCount: number;
  /** The unvalidated text of the extension in which a Cueline export carries its plan. */
  readonly planExtension: string;
}

function readWaypoint(node: XmlNode): Waypoint[] {
  const coordinate = readCoordinate(node);
  if (!coordinate || !node.wpt) return [];
  return [
    {
      ...coordinate,
      name: getText(node.wpt, 'name'),
      description: getText(node.wpt, 'desc') || getText(node.wpt, 'cmt'),
      symbol: getText(node.wpt, 'sym'),
      type: getText(node.wpt, 'type'),
    },
  ];
}

/** Empty if the tracks are named differently, since "Leg 1" does not name the whole course. */
function getSharedTrackName(gpx: readonly XmlNode[]): string {
  const names = getContents(gpx, 'trk')
    .map((track) => getText(track, 'name'))
    .filter(Boolean);
  return new Set(names).size === 1 ? names[0] : '';
}

function getNoRouteReason(segmentNodes: readonly XmlNode[], hasWaypoints: boolean): GpxErrorReason {
  if (segmentNodes.some((node) => node.trkpt ?? node.rtept)) return 'no_usable_points';
  return hasWaypoints ? 'waypoints_only' : 'no_points';
}

/** Parses GPX 1.0 or 1.1. Track points take precedence over route points. Throws GpxError. */
export function parseGpx(bytes: Uint8Array): GpxDocument {
  const gpx = parseGpxElement(
    legacyHookDecode(bytes, getEncoding(bytes, { defaultEncoding: 'utf-8' }).toLowerCase()),
  );
  const trackSegments = getContents(gpx, 'trk').flatMap((track) => getContents(track, 'trkseg'));
  const routeSegments = getContents(gpx, 'rte');
  const waypointNodes = gpx.filter((node) => node.wpt);

  const joined = joinSegments(trackSegments, 'trkpt') ?? joinSegments(routeSegments, 'rtept');
  if (!joined) {
    const segmentNodes = [...trackSegments, ...routeSegments].flat();
    throw new GpxError(getNoRouteReason(segmentNodes, waypointNodes.length > 0));
  }
  if (joined.route.distanceM > MAX_DISTANCE_M) throw new GpxError('too_long');

  const waypoints = waypointNodes.slice(0, MAX_WAYPOINT_COUNT).flatMap(readWaypoint);
  return {
    ...joined,
    name:
      getText(gpx, 'metadata', 'name') ||
      getText(gpx, 'name') ||
      getSharedTrackName(gpx) ||
      getText(gpx, 'rte', 'name'),
    activityType: getText(gpx, 'trk', 'type') || getText(gpx, 'rte', 'type'),
    waypoints,
    skippedWaypointCount: waypointNodes.length - waypoints.length,
    planExtension: getText(gpx, 'extensions', 'CuelinePlan'),
  };
}
