import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { type MapPressEvent, PROVIDER_GOOGLE } from 'react-native-maps';

import { fitCamera, getZoomAnchor, zoomCamera } from '@/src/route/display/camera';
import type { Size } from '@/src/route/display/path';
import type { Coordinate } from '@/src/route/geo';
import { getFullRange } from '@/src/route/range';
import { getPositionAt } from '@/src/route/route';
import type { RouteMapProps } from '@/src/services/routeMap';
import { colors } from '@/src/theme';

import { MAP_CONTROLS_INSET, MapControls } from '../map/MapControls';
import { PositionDot } from '../pins/PositionDot';

import { fromLatLng, toGoogleCamera } from './googleCamera';
import { GoogleCursor } from './GoogleCursor';
import { GoogleDraggablePin } from './GoogleDraggablePin';
import { GoogleLayers } from './GoogleLayers';
import { RouteMarker, Z_INDEX } from './RouteMarker';
import { useGoogleCamera } from './useGoogleCamera';

interface GoogleMapProps extends RouteMapProps {
  size: Size;
  onTilesLoaded: () => void;
}

export function GoogleMap({
  route,
  cues,
  positionM,
  offRouteCoordinate,
  focusRange = getFullRange(route),
  cursor,
  draggablePin,
  size,
  onTap,
  onCuesPress,
  onTilesLoaded,
}: GoogleMapProps) {
  const mapRef = useRef<MapView>(null);
  const rightInsetPx = onTap ? MAP_CONTROLS_INSET : 0;
  const defaultCamera = fitCamera(route, focusRange, size, rightInsetPx, offRouteCoordinate);
  const { camera, animateTo, handleReady, handleRegionChange } = useGoogleCamera(
    mapRef,
    route,
    size,
    defaultCamera,
  );

  const reportTap = (coordinate: Coordinate) =>
    onTap?.({ coordinate, metersPerPixel: camera.metersPerPixel });

  function handlePress({ nativeEvent }: MapPressEvent) {
    // Android also reports a tap on a marker as a tap on the map.
    if (nativeEvent.action !== 'marker-press') reportTap(fromLatLng(nativeEvent.coordinate));
  }

  return (
    <>
      <MapView
        ref={mapRef}
        provider={PROVIDER_GOOGLE}
        initialCamera={toGoogleCamera(route, defaultCamera)}
        userInterfaceStyle="dark"
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={handleReady}
        onMapLoaded={onTilesLoaded}
        onRegionChangeComplete={handleRegionChange}
        onPress={handlePress}
        onPoiClick={({ nativeEvent }) => reportTap(fromLatLng(nativeEvent.coordinate))}
        style={StyleSheet.absoluteFill}
      >
        <GoogleLayers
          route={route}
          cues={cues}
          focusRange={focusRange}
          camera={camera}
          size={size}
          onCuesPress={onCuesPress}
          onLineTap={reportTap}
        />
        {positionM !== undefined && (
          <RouteMarker position={getPositionAt(route, positionM)} zIndex={Z_INDEX.foreground}>
            <PositionDot />
          </RouteMarker>
        )}
        {offRouteCoordinate && (
          <RouteMarker position={offRouteCoordinate} zIndex={Z_INDEX.foreground}>
            <PositionDot color={colors.danger} />
          </RouteMarker>
        )}
        {cursor && !draggablePin && (
          <GoogleCursor route={route} cursor={cursor} onTap={reportTap} />
        )}
        {cursor && draggablePin && (
          <GoogleDraggablePin
            map={{ route, camera, size, animateTo }}
            cursor={cursor}
            {...draggablePin}
          />
        )}
      </MapView>
      {onTap && (
        <MapControls
          onFit={() => animateTo(fitCamera(route, getFullRange(route), size, rightInsetPx))}
          onZoom={(factor) =>
            animateTo(
              zoomCamera(camera, factor, getZoomAnchor(route, camera, size, cursor), Infinity),
            )
          }
        />
      )}
    </>
  );
}
