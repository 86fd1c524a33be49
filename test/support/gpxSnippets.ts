import { parseGpx } from '@/src/route/gpx/parseGpx';

/** Three points due north, 111.2 m apart. */
export const THREE_POINTS = `
  <trkpt lat="46.000" lon="7.5"><ele>100</ele></trkpt>
  <trkpt lat="46.001" lon="7.5"><ele>110.5</ele></trkpt>
  <trkpt lat="46.002" lon="7.5"><ele>120</ele></trkpt>`;

export const wrapInGpx = (content) =>
  `<?xml version="1.0" encoding="UTF-8"?>\n<gpx version="1.1" creator="test">${content}</gpx>\n`;

export const wrapInTrack = (...segments) =>
  `<trk>${segments.map((points) => `<trkseg>${points}</trkseg>`).join('')}</trk>`;

export const parseGpxText = (text) => parseGpx(new Uint8Array(Buffer.from(text)));

/** Parses a valid track preceded by the elements in `content`. */
export const parseWithTrack = (content) =>
  parseGpxText(wrapInGpx(content + wrapInTrack(THREE_POINTS)));

export const parseSegments = (...segments) => parseGpxText(wrapInGpx(wrapInTrack(...segments)));
