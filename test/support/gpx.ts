/** Serializes `route` as a minimal GPX document. `name` and waypoint text are not escaped. */
export function buildGpx(route, { name = 'Test Race', waypoints = [] } = {}) {
  const waypointElements = waypoints.map(
    ({ lat, lon, name: waypointName = '', description = '', symbol = '', type = '' }) =>
      `<wpt lat="${lat}" lon="${lon}"><name>${waypointName}</name><desc>${description}</desc><sym>${symbol}</sym><type>${type}</type></wpt>`,
  );
  const pointElements = Array.from(route.eleM, (eleM, index) => {
    const elevationElement = Number.isNaN(eleM) ? '' : `<ele>${eleM}</ele>`;
    return `<trkpt lat="${route.lat[index]}" lon="${route.lon[index]}">${elevationElement}</trkpt>`;
  });
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="test" xmlns="http://www.topografix.com/GPX/1/1">',
    ...waypointElements,
    `<trk><name>${name}</name><trkseg>`,
    ...pointElements,
    '</trkseg></trk></gpx>',
  ].join('\n');
}

export function buildRouteSource(route, waypoints = []) {
  return {
    route,
    waypoints: waypoints.map((waypoint) => ({
      name: '',
      description: '',
      symbol: '',
      type: '',
      ...waypoint,
    })),
    gpxBytes: new TextEncoder().encode(buildGpx(route, { waypoints })),
  };
}
