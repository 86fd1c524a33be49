import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

// SCAFFOLD
export function RehearsalScreen() {
  return (
    <Screen>
      <Header title="Rehearsal" />
    </Screen>
  );
}
