import { Gesture } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useViewport } from '@/hooks/useViewport';
import { type Camera, fitCamera, toPlanePoint, zoomCamera } from '@/src/route/display/camera';
import type { Size } from '@/src/route/display/path';
import { getRouteBounds, type Point } from '@/src/route/plane';
import { getFullRange } from '@/src/route/range';
import type { Route } from '@/src/route/route';

import { MAP_CONTROLS_INSET } from './MapControls';

/** The map zooms out until the whole route is this many times smaller than when it is framed. */
const MAX_ZOOM_OUT = 2;

/** The SVG map's camera, with the gestures and the commands that move it. */
export function useMapCamera(route: Route, size: Size, defaultCamera: Camera) {
  const viewport = useViewport(defaultCamera);
  const { drawn, live, animateTo, commitGesture } = viewport;
  const overview = fitCamera(route, getFullRange(route), size, MAP_CONTROLS_INSET);
  const maxMetersPerPixel = MAX_ZOOM_OUT * overview.metersPerPixel;
  const { minX, minY, maxX, maxY } = getRouteBounds(route);

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { x, y, metersPerPixel } = live.get();
      // The route's bounding box cannot be pushed off the map.
      const panMarginM = (Math.min(size.width, size.height) / 3) * metersPerPixel;
      live.set({
        x: clamp(x - changeX * metersPerPixel, minX - panMarginM, maxX + panMarginM),
        y: clamp(y - changeY * metersPerPixel, minY - panMarginM, maxY + panMarginM),
        metersPerPixel,
      });
    })
    .onEnd(() => scheduleOnRN(commitGesture, live.get()));

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const anchor = toPlanePoint(live.get(), size, { x: focalX, y: focalY });
      live.set(zoomCamera(live.get(), scaleChange, anchor, maxMetersPerPixel));
    })
    .onEnd(() => scheduleOnRN(commitGesture, live.get()));

  return {
    viewport,
    gesture: Gesture.Simultaneous(pan, pinch),
    fitRoute: () => animateTo(overview),
    zoomAround: (anchor: Point, factor: number) =>
      animateTo(zoomCamera(drawn, factor, anchor, maxMetersPerPixel)),
  };
}
