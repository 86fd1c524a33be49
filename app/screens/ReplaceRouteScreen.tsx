import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

// SCAFFOLD
export function ReplaceRouteScreen() {
  return (
    <Screen>
      <Header title="ReplaceRoute" />
    </Screen>
  );
}
