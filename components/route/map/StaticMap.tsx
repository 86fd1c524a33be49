import { useViewport } from '@/hooks/useViewport';
import { fitCamera } from '@/src/route/display/camera';
import type { Size } from '@/src/route/display/path';
import { getFullRange } from '@/src/route/range';
import type { RouteMapProps } from '@/src/services/routeMap';

import { AthleteDots } from './AthleteDots';
import { MapLayers } from './MapLayers';
import { MapScale } from './MapScale';

export function StaticMap({
  route,
  cues,
  positionM,
  offRouteCoordinate,
  focusRange = getFullRange(route),
  size,
}: RouteMapProps & { size: Size }) {
  const viewport = useViewport(fitCamera(route, focusRange, size, 0, offRouteCoordinate));
  const scene = { route, focusRange, viewport, size };
  return (
    <>
      <MapLayers scene={scene} overscanPx={0} cues={cues} />
      <AthleteDots scene={scene} positionM={positionM} offRouteCoordinate={offRouteCoordinate} />
      <MapScale metersPerPixel={viewport.drawn.metersPerPixel} />
    </>
  );
}
