import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

// SCAFFOLD
export function FuelScreen() {
  return (
    <Screen>
      <Header title="Fuel" />
    </Screen>
  );
}
