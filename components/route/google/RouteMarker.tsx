import { useEffect, useState } from 'react';
import { type MapMarkerProps, Marker } from 'react-native-maps';

import type { Coordinate } from '@/src/route/geo';

import { toLatLng } from './googleCamera';

const CENTER = { x: 0.5, y: 0.5 };
const SNAPSHOT_DELAY_MS = 500;

/** Google stacks markers by `zIndex`, not by their order among the map's children. */
export const Z_INDEX = { cursor: 1, flag: 2, pin: 3, foreground: 4, dragHandle: 5 };

interface RouteMarkerProps extends Omit<MapMarkerProps, 'coordinate'> {
  position: Coordinate;
}

/**
 * Centers its children on `position`. Google shows them as a bitmap that is costly to keep fresh, so
 * it is frozen once they have been drawn: to change the picture, change the `key`.
 */
export function RouteMarker({ position, ...markerProps }: RouteMarkerProps) {
  const [isFrozen, setIsFrozen] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsFrozen(true), SNAPSHOT_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <Marker
      coordinate={toLatLng(position)}
      anchor={CENTER}
      tracksViewChanges={!isFrozen}
      stopPropagation
      {...markerProps}
    />
  );
}
