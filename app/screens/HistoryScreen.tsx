import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

// SCAFFOLD
export function HistoryScreen() {
  return (
    <Screen>
      <Header title="History" />
    </Screen>
  );
}
