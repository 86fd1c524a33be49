import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

// SCAFFOLD
export function ImportScreen() {
  return (
    <Screen>
      <Header title="Import" />
    </Screen>
  );
}
