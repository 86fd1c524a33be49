import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

// SCAFFOLD
export function GoalScreen() {
  return (
    <Screen>
      <Header title="Goal" />
    </Screen>
  );
}
