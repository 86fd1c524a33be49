import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

// SCAFFOLD
export function SeriesScreen() {
  return (
    <Screen>
      <Header title="Series" />
    </Screen>
  );
}
