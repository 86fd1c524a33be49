import type { ReactNode } from 'react';

import { useDisplayUnits } from '@/hooks/useDisplayUnits';
import { getPlanePoint, getVisibleBounds, isInBounds } from '@/src/route/display/camera';
import type { RouteMapProps } from '@/src/services/routeMap';

import { Flag } from '../pins/Flag';
import { PinButton } from '../pins/PinButton';

import { DistanceLabel } from './DistanceLabel';
import { MapAnchor } from './MapAnchor';
import { MapCanvas } from './MapCanvas';
import { layOutMap, MAP_PIN_SIZE } from './mapLayout';
import type { Scene } from './scene';

interface MapLayersProps extends Pick<RouteMapProps, 'cues' | 'onCuesPress'> {
  scene: Scene;
  /** How far the drawing extends past each edge of the map, for a pan to uncover. */
  overscanPx: number;
  /** Layers below the pins. */
  children?: ReactNode;
}

/** Everything that is rendered for one camera: the line, its marks, the flags and the pins. */
export function MapLayers({ scene, overscanPx, cues, onCuesPress, children }: MapLayersProps) {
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
      {labels.map(({ point, text }) => (
        <MapAnchor key={text} scene={scene} point={point}>
          <DistanceLabel text={text} />
        </MapAnchor>
      ))}
      {children}
      {flags.map(({ type, distanceM, offsetPx }) => (
        <MapAnchor
          key={type}
          scene={scene}
          point={getPlanePoint(route, distanceM)}
          offsetPx={offsetPx}
        >
          <Flag type={type} />
        </MapAnchor>
      ))}
      {groups.map(({ point, items }) => {
        // A pin beyond the edge must not take the focus of a screen reader.
        const onPress = isInBounds(visibleBounds, point) ? onCuesPress : undefined;
        return (
          <MapAnchor
            key={items[0].id}
            scene={scene}
            point={point}
            isInteractive={onPress !== undefined}
          >
            <PinButton cues={items} size={MAP_PIN_SIZE} onPress={onPress} />
          </MapAnchor>
        );
      })}
    </>
  );
}
