import { i18n } from '@/src/i18n';
import type { DeliveryContext } from '@/src/plan/delivery/composeDelivery';
import { DISPLAY_UNITS, METERS_PER_UNIT } from '@/src/plan/units/conversion';
import { formatNumber } from '@/src/plan/units/format';
import {
  buildProfilePaths,
  type ElevationRange,
  getElevationRange,
  getProfileY,
} from '@/src/route/display/profile';
import { listTicks } from '@/src/route/display/ticks';
import { getElevationAt } from '@/src/route/elevation';
import { getFullRange } from '@/src/route/range';
import type { Route } from '@/src/route/route';

import { type Markup, markup } from '../markup';

import { MARKER_SIZE, writeMarker } from './writeMarker';

// SVG user units, about one CSS pixel each on the page. The origin is the plot's top left corner.
const PLOT_WIDTH = 640;
const PLOT_HEIGHT = 130;
const FLAT_PLOT_HEIGHT = 24;
const MARGIN = { left: 46, right: 12, bottom: 18 };
const LANE_HEIGHT = MARKER_SIZE + 1;
const MAX_LANE_COUNT = 6;

interface Plot {
  readonly elevationRange: ElevationRange | null;
  readonly height: number;
}

const getPlotX = (route: Route, distanceM: number) => (distanceM / route.distanceM) * PLOT_WIDTH;

/** For each of the ascending `xs`, the lowest lane in which its marker overlaps no other. */
function assignLanes(xs: readonly number[]): number[] {
  const lastXByLane: number[] = [];
  return xs.map((x) => {
    const freeLane = lastXByLane.findIndex((lastX) => x - lastX >= MARKER_SIZE);
    const lane = freeLane === -1 ? lastXByLane.length : freeLane;
    lastXByLane[lane] = x;
    return lane;
  });
}

function writeDistanceAxis({ route, units }: DeliveryContext, { height }: Plot): Markup[] {
  const unit = DISPLAY_UNITS[units].distance;
  return listTicks(0, route.distanceM / METERS_PER_UNIT[unit], 12).map((tick) => {
    const x = getPlotX(route, tick * METERS_PER_UNIT[unit]);
    return markup`<text class="tick" x="${x}" y="${height + 14}" text-anchor="middle">${tick} ${i18n.t(`units.symbol.${unit}`)}</text>`;
  });
}

function writeElevationAxis(
  { units }: DeliveryContext,
  { elevationRange, height }: Plot,
): Markup[] {
  if (!elevationRange) return [];
  const unit = DISPLAY_UNITS[units].length;
  const unitM = METERS_PER_UNIT[unit];
  return listTicks(elevationRange.minM / unitM, elevationRange.maxM / unitM, 6).map((tick) => {
    const y = getProfileY(elevationRange, height, tick * unitM);
    return markup`<path class="grid" d="M0 ${y}H${PLOT_WIDTH}"/>
      <text class="tick" x="-6" y="${y + 3}" text-anchor="end">${formatNumber(tick)} ${i18n.t(`units.symbol.${unit}`)}</text>`;
  });
}

/** The elevation profile as SVG. Where cues crowd past MAX_LANE_COUNT, only their stems are drawn. */
export function writeProfile(context: DeliveryContext): Markup {
  const { plan, route } = context;
  const range = getFullRange(route);
  const elevationRange = getElevationRange(route, range);
  const height = elevationRange ? PLOT_HEIGHT : FLAT_PLOT_HEIGHT;
  const plot = { elevationRange, width: PLOT_WIDTH, height };
  const { linePath, areaPath } = buildProfilePaths(route, range, elevationRange, plot);

  const xs = plan.cues.map((cue) => getPlotX(route, cue.distanceFromStartM));
  const lanes = assignLanes(xs);
  const getLaneY = (lane: number) => -LANE_HEIGHT * (Math.min(lane, MAX_LANE_COUNT - 1) + 0.5);
  const stems = plan.cues.map((cue, index) => {
    const y = getProfileY(elevationRange, height, getElevationAt(route, cue.distanceFromStartM));
    return markup`<path class="stem" d="M${xs[index]} ${y}V${getLaneY(lanes[index])}"/>`;
  });
  const markers = plan.cues.map(
    ({ kind }, index) =>
      lanes[index] < MAX_LANE_COUNT &&
      writeMarker({ kind, number: index + 1 }, xs[index], getLaneY(lanes[index])),
  );

  const top = getLaneY(Math.max(0, ...lanes)) - LANE_HEIGHT / 2;
  const viewBox = [
    -MARGIN.left,
    top,
    MARGIN.left + PLOT_WIDTH + MARGIN.right,
    height + MARGIN.bottom - top,
  ];
  return markup`<svg class="profile" role="img" aria-label="${i18n.t('route.profile.label')}" viewBox="${viewBox.join(' ')}">
    ${writeElevationAxis(context, plot)}
    <path class="area" d="${areaPath}"/>
    <path class="line" d="${linePath}"/>
    ${writeDistanceAxis(context, plot)}${stems}${markers}
  </svg>`;
}
