import type { Camera as GoogleCamera, LatLng, Region } from 'react-native-maps';

import type { Camera } from '@/src/route/display/camera';
import type { Size } from '@/src/route/display/path';
import { type Coordinate, METERS_PER_DEGREE } from '@/src/route/geo';
import { createPlane, getRoutePlane, projectCoordinate, unprojectPoint } from '@/src/route/plane';
import type { Route } from '@/src/route/route';

/** At zoom 0 the 360 degrees of longitude are 256 points wide. */
const DEGREES_PER_PIXEL_AT_ZOOM_0 = 360 / 256;

export function toLatLng({ lat, lon }: Coordinate): LatLng {
  return { latitude: lat, longitude: lon };
}

export function fromLatLng({ latitude, longitude }: LatLng): Coordinate {
  return { lat: latitude, lon: longitude };
}

export function toGoogleCamera(route: Route, camera: Camera): GoogleCamera {
  const center = unprojectPoint(getRoutePlane(route), camera);
  const degreesPerPixel = camera.metersPerPixel / createPlane(center).metersPerLonDegree;
  const zoom = Math.log2(DEGREES_PER_PIXEL_AT_ZOOM_0 / degreesPerPixel);
  return { center: toLatLng(center), zoom, heading: 0, pitch: 0 };
}

/** The scale comes from the latitudes: on Android `longitudeDelta` is negative across the antimeridian. */
export function fromRegion(route: Route, region: Region, size: Size): Camera {
  return {
    ...projectCoordinate(getRoutePlane(route), fromLatLng(region)),
    metersPerPixel: (region.latitudeDelta * METERS_PER_DEGREE) / size.height,
  };
}
