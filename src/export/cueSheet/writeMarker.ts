import { cueKindColors } from '@/src/theme';

import { type Markup, markup } from '../markup';

import type { CueMarker } from './table';

/** Diameter in SVG user units. */
export const MARKER_SIZE = 18;

/** An SVG fragment centered on `x`, `y`. */
export function writeMarker({ number, kind }: CueMarker, x: number, y: number): Markup {
  return markup`<g class="marker" transform="translate(${x} ${y})">
    <circle r="${MARKER_SIZE / 2}" fill="${cueKindColors[kind]}"/><text dy="0.35em">${number}</text>
  </g>`;
}
