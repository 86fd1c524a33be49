import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

// SCAFFOLD
export function ExportScreen() {
  return (
    <Screen>
      <Header title="Export" />
    </Screen>
  );
}
