import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, type LatLng } from 'react-native-maps';
import { useStore } from 'zustand';

import type { RouteCursor } from '@/src/route/cursor';
import { getPositionAt } from '@/src/route/route';
import type { DraggablePin } from '@/src/services/routeMap';
import { applyOpacity, cueKindColors, sizes } from '@/src/theme';

import { DRAGGABLE_PIN_SIZE } from '../map/mapLayout';
import { type MapState, usePinInView } from '../map/usePinInView';
import { CuePin } from '../pins/CuePin';

import { fromLatLng, toLatLng } from './googleCamera';
import { RouteMarker, Z_INDEX } from './RouteMarker';

interface GoogleDraggablePinProps extends DraggablePin {
  map: MapState;
  cursor: RouteCursor;
}

/** A native drag cannot be constrained, so the finger moves an invisible marker and the pin follows on the line. */
export function GoogleDraggablePin({
  map,
  cursor,
  kind,
  radiusM,
  onDrag,
}: GoogleDraggablePinProps) {
  const { distanceM, settledM } = useStore(cursor.state);
  const [dragCount, setDragCount] = useState(0);
  const { route, camera } = map;
  const position = getPositionAt(route, distanceM);
  const color = cueKindColors[kind];
  usePinInView(cursor, map);

  function dragTo(latLng: LatLng) {
    onDrag({ coordinate: fromLatLng(latLng), metersPerPixel: camera.metersPerPixel });
  }

  function dropAt(latLng: LatLng) {
    dragTo(latLng);
    cursor.endDrag();
    // Remounting returns the handle to the line even if the pin has not moved.
    setDragCount(dragCount + 1);
  }

  return (
    <>
      <Circle
        center={toLatLng(position)}
        radius={radiusM}
        strokeColor={color}
        fillColor={applyOpacity(color, 0.18)}
      />
      <RouteMarker key={kind} position={position} zIndex={Z_INDEX.foreground} tappable={false}>
        <CuePin kind={kind} size={DRAGGABLE_PIN_SIZE} isSelected />
      </RouteMarker>
      <RouteMarker
        key={dragCount}
        position={getPositionAt(route, settledM)}
        zIndex={Z_INDEX.dragHandle}
        draggable
        onDrag={(event) => dragTo(event.nativeEvent.coordinate)}
        onDragEnd={(event) => dropAt(event.nativeEvent.coordinate)}
      >
        <View collapsable={false} style={styles.handle} />
      </RouteMarker>
    </>
  );
}

const styles = StyleSheet.create({
  handle: { width: sizes.touchTarget, height: sizes.touchTarget },
});
