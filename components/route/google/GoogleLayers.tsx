import { Polyline } from 'react-native-maps';
import Svg, { Path } from 'react-native-svg';

import { useDisplayUnits } from '@/hooks/useDisplayUnits';
import { useFormatter } from '@/hooks/useSettings';
import type { Camera } from '@/src/route/display/camera';
import { getDisplayCoordinates } from '@/src/route/display/mapLine';
import type { Size } from '@/src/route/display/path';
import type { Coordinate } from '@/src/route/geo';
import type { DistanceRange } from '@/src/route/range';
import { getPositionAt, memoizeByRoute } from '@/src/route/route';
import type { RouteMapProps } from '@/src/services/routeMap';
import { colors } from '@/src/theme';

import { DistanceLabel } from '../map/DistanceLabel';
import { ARROW_PATH, layOutMap, MAP_PIN_SIZE, ROUTE_LINE_WIDTH } from '../map/mapLayout';
import { describePin } from '../pins/describePin';
import { Flag, FLAG_SIZE } from '../pins/Flag';
import { Pin } from '../pins/Pin';

import { toLatLng } from './googleCamera';
import { RouteMarker, Z_INDEX } from './RouteMarker';

const getPolyline = memoizeByRoute((route) => getDisplayCoordinates(route).map(toLatLng));

interface GoogleLayersProps extends Pick<RouteMapProps, 'route' | 'cues' | 'onCuesPress'> {
  focusRange: DistanceRange;
  camera: Camera;
  size: Size;
  /** Markers consume press events, so decorative markers forward them to this callback. */
  onLineTap: (coordinate: Coordinate) => void;
}

export function GoogleLayers({
  route,
  cues,
  focusRange,
  camera,
  size,
  onCuesPress,
  onLineTap,
}: GoogleLayersProps) {
  const formatter = useFormatter();
  const { distanceUnitM: unitM } = useDisplayUnits();
  const { groups, flags, labels, arrows } = layOutMap(
    { route, cues, focusRange, unitM },
    camera,
    size,
  );

  function getMarkProps(distanceM: number) {
    const position = getPositionAt(route, distanceM);
    return { position, onPress: () => onLineTap(position) };
  }

  return (
    <>
      <Polyline
        coordinates={getPolyline(route)}
        strokeColor={colors.accent}
        strokeWidth={ROUTE_LINE_WIDTH}
      />
      {arrows.map(({ distanceM, headingDegrees }) => (
        <RouteMarker key={distanceM} {...getMarkProps(distanceM)} rotation={headingDegrees} flat>
          <Svg width={12} height={12} viewBox="-6 -6 12 12">
            <Path d={ARROW_PATH} fill={colors.text} stroke={colors.background} />
          </Svg>
        </RouteMarker>
      ))}
      {labels.map(({ distanceM, text }) => (
        <RouteMarker key={text} {...getMarkProps(distanceM)}>
          <DistanceLabel text={text} />
        </RouteMarker>
      ))}
      {flags.map(({ type, distanceM, offsetPx }) => (
        <RouteMarker
          key={type}
          {...getMarkProps(distanceM)}
          anchor={{ x: 0.5 - offsetPx / FLAG_SIZE, y: 0.5 }}
          zIndex={Z_INDEX.flag}
        >
          <Flag type={type} />
        </RouteMarker>
      ))}
      {groups.map(({ items }) => (
        <RouteMarker
          key={items.map(({ id, kind, isDimmed }) => [id, kind, isDimmed]).join()}
          position={getPositionAt(route, items[0].distanceFromStartM)}
          accessibilityLabel={describePin(items, formatter)}
          zIndex={Z_INDEX.pin}
          onPress={() => onCuesPress?.(items)}
        >
          <Pin cues={items} size={MAP_PIN_SIZE} />
        </RouteMarker>
      ))}
    </>
  );
}
