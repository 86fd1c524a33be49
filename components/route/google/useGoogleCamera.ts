import { type RefObject, useEffect, useEffectEvent, useState } from 'react';
import type MapView from 'react-native-maps';
import type { Region } from 'react-native-maps';

import type { Camera } from '@/src/route/display/camera';
import type { Size } from '@/src/route/display/path';
import type { Route } from '@/src/route/route';
import { ANIMATION_DURATION_MS } from '@/src/theme';

import { fromRegion, toGoogleCamera } from './googleCamera';

/** Tracks where the native map has come to rest, and moves it to `defaultCamera` whenever that changes. */
export function useGoogleCamera(
  mapRef: RefObject<MapView | null>,
  route: Route,
  size: Size,
  defaultCamera: Camera,
) {
  const [camera, setCamera] = useState(defaultCamera);
  const [isReady, setIsReady] = useState(false);

  function animateTo(target: Camera) {
    mapRef.current?.animateCamera(toGoogleCamera(route, target), {
      duration: ANIMATION_DURATION_MS,
    });
  }

  const resetCamera = useEffectEvent(() => animateTo(defaultCamera));
  useEffect(() => {
    if (isReady) resetCamera();
  }, [isReady, defaultCamera.x, defaultCamera.y, defaultCamera.metersPerPixel]);

  function handleRegionChange(region: Region) {
    // A map that has not been laid out yet has a `latitudeDelta` of 0.
    if (region.latitudeDelta > 0) setCamera(fromRegion(route, region, size));
  }

  return { camera, animateTo, handleRegionChange, handleReady: () => setIsReady(true) };
}
