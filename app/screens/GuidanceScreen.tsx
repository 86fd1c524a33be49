import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

// SCAFFOLD
export function GuidanceScreen() {
  return (
    <Screen>
      <Header title="Guidance" />
    </Screen>
  );
}
