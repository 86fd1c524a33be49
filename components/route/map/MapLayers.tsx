import { useDisplayUnits } from '@/hooks/useDisplayUnits';
import { getVisibleBounds, isInBounds } from '@/src/route/display/camera';
import type { RouteMapProps } from '@/src/services/routeMap';

import { DistanceLabel } from './DistanceLabel';
import { MapAnchor } from './MapAnchor';
import { MapCanvas } from './MapCanvas';
import { layOutMap, MAP_PIN_SIZE } from './mapLayout';
import type { Scene } from './scene';
import { Flag } from '../pins/Flag';
import { PinButton } from '../pins/PinButton';
import { PositionDot } from '../pins/PositionDot';

interface MapLayersProps extends Pick<RouteMapProps, 'cues' | 'positionM' | 'onCuesPress'> {
  scene: Scene;
  /** How far the drawing extends past each edge of the map, for a pan to uncover. */
  overscanPx: number;
}

/** Everything that is rendered for one camera: the line, its marks, the flags and the pins. */
export function MapLayers({ scene, overscanPx, cues, positionM, onCuesPress }: MapLayersProps) {
  const { distanceUnitM: unitM } = useDisplayUnits();
  const { route, focusRange, size } = scene;
  const camera = scene.viewport.drawn;
  const canvasSize = { width: size.width + 2 * overscanPx, height: size.height + 2 * overscanPx };
  const visibleBounds = getVisibleBounds(camera, size);

  const { groups, flags, labels, arrows } = layOutMap(
    { route, cues, focusRange, unitM },
    camera,
    canvasSize,
  );

  return (
    <>
      <MapCanvas scene={scene} canvasSize={canvasSize} arrows={arrows} />
      {labels.map(({ distanceM, text }) => (
        <MapAnchor key={distanceM} scene={scene} distanceM={distanceM}>
          <DistanceLabel text={text} />
        </MapAnchor>
      ))}
      {flags.map(({ type, distanceM, offsetPx }) => (
        <MapAnchor key={type} offsetPx={offsetPx} scene={scene} distanceM={distanceM}>
          <Flag type={type} />
        </MapAnchor>
      ))}
      {groups.map(({ point, items }) => (
        <MapAnchor key={items[0].id} scene={scene} distanceM={items[0].distanceFromStartM}>
          {/* A pin beyond the edge must not take the focus of a screen reader. */}
          <PinButton
            cues={items}
            size={MAP_PIN_SIZE}
            onPress={isInBounds(visibleBounds, point) ? onCuesPress : undefined}
          />
        </MapAnchor>
      ))}
      {positionM !== undefined && (
        <MapAnchor scene={scene} distanceM={positionM}>
          <PositionDot />
        </MapAnchor>
      )}
    </>
  );
}
