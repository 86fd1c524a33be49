import type { RouteMapView } from '@/src/services/routeMap';

import { SvgRouteMap } from '../SvgRouteMap';

import { GoogleRouteMap } from './GoogleRouteMap';

/** Without a key Google's view crashes on Android and is not linked on iOS. */
export function selectRouteMapView(hasApiKey: boolean): RouteMapView {
  return hasApiKey ? GoogleRouteMap : SvgRouteMap;
}
