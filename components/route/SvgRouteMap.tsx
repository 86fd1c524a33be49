import type { RouteMapProps } from '@/src/services/routeMap';

// SCAFFOLD
export function SvgRouteMap(_props: RouteMapProps) {
  return null;
}
