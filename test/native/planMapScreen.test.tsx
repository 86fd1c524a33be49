import { NavigationContext } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { PlanMapScreen } from '@/app/screens/PlanMapScreen';
import { offsetCoordinate } from '@/src/route/geo';
import { createBlankRouteMap } from '@/test/fakes/blankRouteMap';
import { buildPlan, buildStraightRoute, ORIGIN } from '@/test/support/builders';
import { renderWithRuntime } from '@/test/support/nativeRender';

jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');

const route = buildStraightRoute(21_000, { spacingM: 300 });

function renderScreen() {
  const map = createBlankRouteMap();
  const navigate = jest.fn();
  renderWithRuntime(
    <NavigationContext value={{ navigate }}>
      <PlanMapScreen plan={buildPlan(route)} route={route} waypoints={[]} />
    </NavigationContext>,
    { RouteMapView: map.RouteMapView },
  );
  return { map, navigate };
}

function performSliderAction(actionName) {
  fireEvent(screen.getByLabelText('Elevation profile'), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

test('opens the cue editor where any RouteMapView reports a tap', () => {
  const { map, navigate } = renderScreen();
  act(() => map.tapAt(offsetCoordinate(ORIGIN, 400, 7002)));
  expect(navigate).toHaveBeenCalledWith('CueEditor', { planId: 'plan-1', distancesM: [7000] });
});

test('lets a screen reader step along the profile and add a cue there', () => {
  const { navigate } = renderScreen();
  ['increment', 'increment', 'increment', 'decrement', 'activate'].forEach(performSliderAction);
  expect(navigate).toHaveBeenCalledWith('CueEditor', { planId: 'plan-1', distancesM: [11_000] });
});

test('does not render the map again when the cursor moves', () => {
  const { map } = renderScreen();
  map.RouteMapView.mockClear();
  performSliderAction('increment');
  expect(screen.getByLabelText('Add cue at 10.5 km')).toBeVisible();
  expect(map.RouteMapView).not.toHaveBeenCalled();
});
