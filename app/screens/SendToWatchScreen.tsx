import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

// SCAFFOLD
export function SendToWatchScreen() {
  return (
    <Screen>
      <Header title="SendToWatch" />
    </Screen>
  );
}
