import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

// SCAFFOLD
export function ClimbsScreen() {
  return (
    <Screen>
      <Header title="Climbs" />
    </Screen>
  );
}
