import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

// SCAFFOLD
export function PlansScreen() {
  return (
    <Screen>
      <Header title="Plans" />
    </Screen>
  );
}
