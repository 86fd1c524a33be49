import { z } from 'zod';

import type { RouteData } from '@/src/services/planStore';

import { decodeRecord, encodeRecord } from './record';

// Layout, little-endian: uint32 point count, uint32 checksum, four float64 columns
// (lat, lon, eleM, cumDistM), then the waypoints as a UTF-8 record that carries the version.
const HEADER_BYTES = 8;
const COLUMN_COUNT = 4;
const BYTES_PER_POINT = COLUMN_COUNT * Float64Array.BYTES_PER_ELEMENT;

const waypointsSchema = z.array(
  z.object({
    lat: z.number(),
    lon: z.number(),
    name: z.string(),
    description: z.string(),
    symbol: z.string(),
    type: z.string(),
  }),
);

/** Sum of the 32-bit words modulo 2^32. Detects zeroed blocks and flipped bits. */
function computeChecksum(values: Float64Array): number {
  const words = new Int32Array(values.buffer);
  let sum = 0;
  for (let index = 0; index < words.length; index++) sum = (sum + words[index]) | 0;
  return sum >>> 0;
}

export function encodePointsFile({ route, waypoints }: RouteData): Uint8Array {
  const pointCount = route.lat.length;
  const values = new Float64Array(pointCount * COLUMN_COUNT);
  [route.lat, route.lon, route.eleM, route.cumDistM].forEach((column, columnIndex) => {
    values.set(column, columnIndex * pointCount);
  });
  const waypointBytes = new TextEncoder().encode(encodeRecord(waypoints));

  const bytes = new Uint8Array(HEADER_BYTES + values.byteLength + waypointBytes.length);
  bytes.set(new Uint8Array(Uint32Array.of(pointCount, computeChecksum(values)).buffer));
  bytes.set(new Uint8Array(values.buffer), HEADER_BYTES);
  bytes.set(waypointBytes, HEADER_BYTES + values.byteLength);
  return bytes;
}

/** Returns null if the file is truncated, corrupt or of a newer version. */
export function decodePointsFile(bytes: Uint8Array): RouteData | null {
  // Copying gives the typed arrays an aligned buffer, whatever the offset of `bytes`.
  const copyRange = (start: number, end: number) =>
    new Uint8Array(bytes.subarray(start, end)).buffer;

  if (bytes.length < HEADER_BYTES) return null;
  const [pointCount, checksum] = new Uint32Array(copyRange(0, HEADER_BYTES));
  const waypointsOffset = HEADER_BYTES + pointCount * BYTES_PER_POINT;
  const waypoints = decodeRecord(
    waypointsSchema,
    new TextDecoder().decode(bytes.subarray(waypointsOffset)),
  );
  if (waypoints.status !== 'readable') return null;

  const values = new Float64Array(copyRange(HEADER_BYTES, waypointsOffset));
  if (computeChecksum(values) !== checksum) return null;

  const [lat, lon, eleM, cumDistM] = Array.from({ length: COLUMN_COUNT }, (_, columnIndex) =>
    values.subarray(columnIndex * pointCount, (columnIndex + 1) * pointCount),
  );
  return {
    route: { lat, lon, eleM, cumDistM, distanceM: cumDistM[pointCount - 1] },
    waypoints: waypoints.value,
  };
}
