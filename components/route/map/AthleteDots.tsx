import { getPlanePoint } from '@/src/route/display/camera';
import { getRoutePlane, projectCoordinate } from '@/src/route/plane';
import type { RouteMapProps } from '@/src/services/routeMap';
import { colors } from '@/src/theme';

import { PositionDot } from '../pins/PositionDot';

import { MapAnchor } from './MapAnchor';
import type { Scene } from './scene';

interface AthleteDotsProps extends Pick<RouteMapProps, 'positionM' | 'offRouteCoordinate'> {
  scene: Scene;
}

export function AthleteDots({ scene, positionM, offRouteCoordinate }: AthleteDotsProps) {
  const { route } = scene;
  return (
    <>
      {positionM !== undefined && (
        <MapAnchor scene={scene} point={getPlanePoint(route, positionM)}>
          <PositionDot />
        </MapAnchor>
      )}
      {offRouteCoordinate && (
        <MapAnchor
          scene={scene}
          point={projectCoordinate(getRoutePlane(route), offRouteCoordinate)}
        >
          <PositionDot color={colors.danger} />
        </MapAnchor>
      )}
    </>
  );
}
