import { act, fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import MapView from 'react-native-maps';

import { toLatLng } from '@/components/route/google/googleCamera';
import { GoogleRouteMap } from '@/components/route/google/GoogleRouteMap';
import { selectRouteMapView } from '@/components/route/google/selectRouteMapView';
import { SvgRouteMap } from '@/components/route/SvgRouteMap';
import { hasGoogleMapsApiKey } from '@/src/device/mapsApiKey';
import { createRouteCursor } from '@/src/route/cursor';
import { METERS_PER_DEGREE } from '@/src/route/geo';
import { getPositionAt } from '@/src/route/route';
import { buildCue, buildRoute, buildStraightRoute } from '@/test/support/builders';
import { LAYOUT, layOutViews, renderWithRuntime } from '@/test/support/nativeRender';

jest.mock('react-native-maps', () => {
  const { Component } = jest.requireActual('react');
  class MockMapView extends Component {
    animateCamera() {}
    render() {
      return this.props.children;
    }
  }
  return {
    __esModule: true,
    default: MockMapView,
    PROVIDER_GOOGLE: 'google',
    Circle: 'Circle',
    Marker: 'Marker',
    Polyline: 'Polyline',
  };
});
jest.mock('expo-constants', () => ({ expoConfig: {} }));

jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');

const route = buildStraightRoute(10_000, { spacingM: 100 });
const cues = [buildCue(route, 5000), buildCue(route, 5100)];

const getGoogleMap = () => screen.UNSAFE_getByType(MapView);
const findMarkers = (propName) =>
  screen.UNSAFE_getAllByType('Marker').filter((marker) => marker.props[propName]);
const getLatLng = (distanceM) => toLatLng(getPositionAt(route, distanceM));
const emitEvent = (node, handlerName, event) => act(() => node.props[handlerName](event));

function renderMap(props = {}) {
  return renderWithRuntime(
    <GoogleRouteMap route={route} cues={cues} onTap={jest.fn()} {...props} />,
  );
}

function zoomTo(metersPerPixel) {
  const latitudeDelta = (metersPerPixel * LAYOUT.height) / METERS_PER_DEGREE;
  emitEvent(getGoogleMap(), 'onRegionChangeComplete', { ...getLatLng(5000), latitudeDelta });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

describe('choice of map', () => {
  test.each([
    ['no keys', undefined, SvgRouteMap],
    ['only the other platform’s key', { android: 'key', ios: '' }, SvgRouteMap],
    ['this platform’s key', { ios: 'key' }, GoogleRouteMap],
  ])('follows an app config with %s', (_name, googleMapsApiKey, expected) => {
    Constants.expoConfig.extra = { googleMapsApiKey };
    expect(selectRouteMapView(hasGoogleMapsApiKey())).toBe(expected);
  });

  test('shows the plain map for as long as tiles do not load', () => {
    renderMap();
    emitEvent(getGoogleMap(), 'onMapReady');
    expect(screen.getByLabelText('Route map')).toBeVisible();
  });

  test('uncovers Google’s map once its tiles have loaded', () => {
    renderMap();
    emitEvent(getGoogleMap(), 'onMapLoaded');
    expect(screen.queryByLabelText('Route map')).toBeNull();
  });

  test('unmounts Google’s map when the athlete chooses the plain one', async () => {
    const { settingsStore } = renderMap();
    fireEvent.press(screen.getByLabelText('Use the plain map'));
    await screen.findByLabelText('Use the Google map');
    layOutViews();
    expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
    expect(settingsStore.state.getState().showsMapTiles).toBe(false);
  });
});

describe('camera', () => {
  test('starts at the zoom that frames the route', () => {
    renderMap();
    const { center, zoom } = getGoogleMap().props.initialCamera;
    const metersPerPixel = (156_543 * Math.cos((center.latitude * Math.PI) / 180)) / 2 ** zoom;
    expect(route.distanceM / metersPerPixel / LAYOUT.height).toBeCloseTo(0.87, 2);
  });

  test('centers on a route across the antimeridian', () => {
    const crossing = buildRoute(
      [
        [-3000, 0],
        [3000, 0],
      ],
      { lat: -16.8, lon: 180 },
    );
    renderMap({ route: crossing, cues: [] });
    expect(Math.abs(getGoogleMap().props.initialCamera.center.longitude)).toBeCloseTo(180, 1);
  });

  test('follows a change of the focus range', () => {
    const animateCamera = jest.spyOn(MapView.prototype, 'animateCamera');
    renderMap();
    emitEvent(getGoogleMap(), 'onMapReady');
    screen.rerender(
      <GoogleRouteMap route={route} cues={cues} focusRange={{ fromM: 1000, toM: 2000 }} />,
    );
    expect(animateCamera.mock.lastCall[0].center.latitude).toBeCloseTo(getLatLng(1500).latitude, 6);
  });
});

describe('taps', () => {
  test('reports a tap with the current scale', () => {
    const onTap = jest.fn();
    renderMap({ onTap });
    zoomTo(2);
    emitEvent(getGoogleMap(), 'onPress', {
      nativeEvent: { coordinate: { latitude: 46, longitude: 7 } },
    });
    expect(onTap).toHaveBeenCalledWith({
      coordinate: { lat: 46, lon: 7 },
      metersPerPixel: expect.closeTo(2),
    });
  });

  test('ignores the map press that Android sends with a marker press', () => {
    const onTap = jest.fn();
    renderMap({ onTap });
    emitEvent(getGoogleMap(), 'onPress', {
      nativeEvent: { coordinate: getLatLng(5000), action: 'marker-press' },
    });
    expect(onTap).not.toHaveBeenCalled();
  });

  test('reports every cue of a tapped group', () => {
    const onCuesPress = jest.fn();
    renderMap({ onCuesPress });
    emitEvent(findMarkers('accessibilityLabel')[0], 'onPress');
    expect(onCuesPress).toHaveBeenCalledWith(cues);
  });

  test('parts a group when the map zooms in', () => {
    renderMap();
    zoomTo(1);
    expect(findMarkers('accessibilityLabel')).toHaveLength(2);
  });
});

describe('draggable pin', () => {
  function renderPin() {
    const cursor = createRouteCursor(3000);
    renderMap({
      cursor,
      draggablePin: { kind: 'drink', radiusM: 80, onDrag: () => cursor.dragTo(3200) },
    });
    return cursor;
  }
  const fingerEvent = { nativeEvent: { coordinate: { latitude: 46.03, longitude: 7.01 } } };

  test('keeps the trigger radius on the line during a drag', () => {
    renderPin();
    emitEvent(findMarkers('draggable')[0], 'onDrag', fingerEvent);
    expect(screen.UNSAFE_getByType('Circle').props).toMatchObject({
      center: getLatLng(3200),
      radius: 80,
    });
  });

  test('returns the handle to the pin after a drop', () => {
    renderPin();
    emitEvent(findMarkers('draggable')[0], 'onDragEnd', fingerEvent);
    expect(findMarkers('draggable')[0].props.coordinate).toEqual(getLatLng(3200));
  });
});
