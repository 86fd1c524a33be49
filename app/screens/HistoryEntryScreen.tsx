import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

// SCAFFOLD
export function HistoryEntryScreen() {
  return (
    <Screen>
      <Header title="HistoryEntry" />
    </Screen>
  );
}
