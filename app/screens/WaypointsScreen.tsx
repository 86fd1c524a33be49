import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

// SCAFFOLD
export function WaypointsScreen() {
  return (
    <Screen>
      <Header title="Waypoints" />
    </Screen>
  );
}
