import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

// SCAFFOLD
export function ReadinessScreen() {
  return (
    <Screen>
      <Header title="Readiness" />
    </Screen>
  );
}
