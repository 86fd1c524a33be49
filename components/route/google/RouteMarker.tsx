import { useEffect, useState } from 'react';
import { type MapMarkerProps, Marker } from 'react-native-maps';

import { getPositionAt, type Route } from '@/src/route/route';

import { toLatLng } from './googleCamera';

const CENTER = { x: 0.5, y: 0.5 };
const SNAPSHOT_DELAY_MS = 500;

/** Google stacks markers by `zIndex`, not by their order among the map's children. */
export const Z_INDEX = { flag: 1, pin: 2, cursor: 3, dragHandle: 4 };

interface RouteMarkerProps extends Omit<MapMarkerProps, 'coordinate'> {
  route: Route;
  distanceM: number;
}

/**
 * Centers its children on the line. Google shows them as a bitmap that is costly to keep fresh, so
 * it is frozen once they have been drawn: to change the picture, change the `key`.
 */
export function RouteMarker({ route, distanceM, ...markerProps }: RouteMarkerProps) {
  const [isFrozen, setIsFrozen] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsFrozen(true), SNAPSHOT_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <Marker
      coordinate={toLatLng(getPositionAt(route, distanceM))}
      anchor={CENTER}
      tracksViewChanges={!isFrozen}
      stopPropagation
      {...markerProps}
    />
  );
}
