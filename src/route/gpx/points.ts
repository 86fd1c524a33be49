import type { Coordinate } from '../geo';
import { createRoute, type Route } from '../route';

import type { PointName, XmlNode } from './xmlNode';

/** A joint between two segments is reported when it is longer than this. */
const MAX_SILENT_JUMP_M = 500;
// Devices write values such as -32768 and 9999 for an unknown elevation.
const MIN_ELEVATION_M = -500;
const MAX_ELEVATION_M = 9000;
const NEAR_ZERO_DEGREES = 2;

const COMMENT = /<!--[^]*?(?:-->|$)/g;
const ELEVATION_TEXT = /<(?:[\w.-]+:)?ele(?:\s[^<>]*)?>\s*(?:<!\[CDATA\[)?([^<\]]*)/;

/** The straight line that joins the end of one segment to the start of the next. */
export interface SegmentJump {
  readonly fromM: number;
  readonly lengthM: number;
}

export interface JoinedSegments {
  readonly route: Route;
  /** Points left out because they have no usable position. */
  readonly skippedPointCount: number;
  readonly jumps: readonly SegmentJump[];
}

/** NaN for absent or blank `text`. Tools that format by locale write a decimal comma. */
function parseDecimal(text: string | undefined): number {
  const value = Number(text);
  if (value) return value;
  return text?.trim() ? Number(text.replace(',', '.')) : NaN;
}

export function readCoordinate(node: XmlNode): Coordinate | null {
  const lat = parseDecimal(node[':@']?.lat);
  const lon = parseDecimal(node[':@']?.lon);
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : null;
}

const isZeroCoordinate = ({ lat, lon }: Coordinate) => lat === 0 && lon === 0;

/** A receiver without a fix records 0, 0. That is a real position only on a course beside it. */
function startsNearZeroCoordinate(segments: readonly (readonly XmlNode[])[]): boolean {
  for (const segment of segments) {
    for (const node of segment) {
      const coordinate = readCoordinate(node);
      if (coordinate && !isZeroCoordinate(coordinate))
        return Math.hypot(coordinate.lat, coordinate.lon) <= NEAR_ZERO_DEGREES;
    }
  }
  return false;
}

function readElevationM(pointXml: string): number {
  const uncommentedXml = pointXml.includes('<!--') ? pointXml.replace(COMMENT, '') : pointXml;
  const elevationM = parseDecimal(ELEVATION_TEXT.exec(uncommentedXml)?.[1]);
  return elevationM >= MIN_ELEVATION_M && elevationM <= MAX_ELEVATION_M ? elevationM : NaN;
}

function findJumps({ cumDistM }: Route, segmentStartIndices: ReadonlySet<number>): SegmentJump[] {
  return [...segmentStartIndices]
    .filter((index) => index > 0 && index < cumDistM.length)
    .map((index) => ({
      fromM: cumDistM[index - 1],
      lengthM: cumDistM[index] - cumDistM[index - 1],
    }))
    .filter(({ lengthM }) => lengthM > MAX_SILENT_JUMP_M);
}

/** Joins the points of `segments` in order. Returns null unless two usable points differ. */
export function joinSegments(
  segments: readonly (readonly XmlNode[])[],
  pointName: PointName,
): JoinedSegments | null {
  const lats: number[] = [];
  const lons: number[] = [];
  const elevationsM: number[] = [];
  const segmentStartIndices = new Set<number>();
  const isZeroUsable = startsNearZeroCoordinate(segments);
  let skippedPointCount = 0;

  for (const segment of segments) {
    segmentStartIndices.add(lats.length);
    for (const node of segment) {
      const content = node[pointName];
      if (!content) continue;
      const coordinate = readCoordinate(node);
      if (coordinate && (isZeroUsable || !isZeroCoordinate(coordinate))) {
        lats.push(coordinate.lat);
        lons.push(coordinate.lon);
        elevationsM.push(readElevationM(content[0]['#text'] ?? ''));
      } else {
        skippedPointCount++;
      }
    }
  }
  if (lats.length < 2) return null;

  const route = createRoute({
    lat: new Float64Array(lats),
    lon: new Float64Array(lons),
    eleM: new Float64Array(elevationsM),
  });
  if (route.distanceM === 0) return null;
  return { route, skippedPointCount, jumps: findJumps(route, segmentStartIndices) };
}
