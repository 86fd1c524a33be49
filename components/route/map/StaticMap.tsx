import { useViewport } from '@/hooks/useViewport';
import { fitCamera } from '@/src/route/display/camera';
import type { Size } from '@/src/route/display/path';
import { getFullRange } from '@/src/route/range';
import type { RouteMapProps } from '@/src/services/routeMap';

import { MapLayers } from './MapLayers';
import { MapScale } from './MapScale';

export function StaticMap({
  route,
  cues,
  positionM,
  focusRange = getFullRange(route),
  size,
}: RouteMapProps & { size: Size }) {
  const viewport = useViewport(fitCamera(route, focusRange, size, 0));
  return (
    <>
      <MapLayers
        scene={{ route, focusRange, viewport, size }}
        overscanPx={0}
        cues={cues}
        positionM={positionM}
      />
      <MapScale metersPerPixel={viewport.drawn.metersPerPixel} />
    </>
  );
}
