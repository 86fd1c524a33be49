import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { fitCamera, getZoomAnchor, toPlanePoint } from '@/src/route/display/camera';
import type { Size } from '@/src/route/display/path';
import { getRoutePlane, unprojectPoint } from '@/src/route/plane';
import { getFullRange } from '@/src/route/range';
import { MAX_TAP_TRAVEL_PX } from '@/src/route/snapping';
import type { RouteMapProps } from '@/src/services/routeMap';

import { PositionDot } from '../pins/PositionDot';

import { AthleteDots } from './AthleteDots';
import { DraggableMapPin } from './DraggableMapPin';
import { MAP_CONTROLS_INSET, MapControls } from './MapControls';
import { MapCursor } from './MapCursor';
import { MapLayers } from './MapLayers';
import { MapScale } from './MapScale';
import { useMapCamera } from './useMapCamera';

const OVERSCAN_PX = 200;

export function InteractiveMap({
  route,
  cues,
  positionM,
  offRouteCoordinate,
  focusRange = getFullRange(route),
  cursor,
  draggablePin,
  onTap,
  onCuesPress,
  size,
}: RouteMapProps & { size: Size }) {
  const defaultCamera = fitCamera(route, focusRange, size, MAP_CONTROLS_INSET, offRouteCoordinate);
  const { viewport, gesture, fitRoute, zoomAround } = useMapCamera(route, size, defaultCamera);
  const { drawn, live } = viewport;
  const scene = { route, focusRange, viewport, size };

  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(MAX_TAP_TRAVEL_PX)
    .onStart((screenPoint) => {
      const camera = live.get();
      const coordinate = unprojectPoint(
        getRoutePlane(route),
        toPlanePoint(camera, size, screenPoint),
      );
      onTap?.({ coordinate, metersPerPixel: camera.metersPerPixel });
    });

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <GestureDetector gesture={tap}>
            <View collapsable={false} style={StyleSheet.absoluteFill} />
          </GestureDetector>
          {/* The key mounts a new drawing together with its transform, so they never disagree for a frame. */}
          <MapLayers
            key={Object.values(drawn).join()}
            scene={scene}
            overscanPx={OVERSCAN_PX}
            cues={cues}
            onCuesPress={onCuesPress}
          >
            {cursor && !draggablePin && (
              <MapCursor scene={scene} cursor={cursor}>
                <PositionDot isLarge />
              </MapCursor>
            )}
          </MapLayers>
        </View>
      </GestureDetector>
      <MapScale metersPerPixel={drawn.metersPerPixel} />
      <AthleteDots scene={scene} positionM={positionM} offRouteCoordinate={offRouteCoordinate} />
      {cursor && draggablePin && (
        <MapCursor scene={scene} cursor={cursor} isInteractive>
          <DraggableMapPin scene={scene} cursor={cursor} {...draggablePin} />
        </MapCursor>
      )}
      <MapControls
        onFit={fitRoute}
        onZoom={(factor) => zoomAround(getZoomAnchor(route, drawn, size, cursor), factor)}
      />
    </>
  );
}
