import { findNearestPosition } from '@/src/route/passes';

/** A RouteMapView that draws nothing. `tapAt` reports a tap at the nearest position on the route. */
export function createBlankRouteMap() {
  const RouteMapView = jest.fn(() => null);
  const getProps = () => RouteMapView.mock.lastCall[0];

  function tapAt(coordinate) {
    const { route, onTap } = getProps();
    onTap({ coordinate: findNearestPosition(route, coordinate), metersPerPixel: 1 });
  }

  return { RouteMapView, getProps, tapAt };
}
