import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

// SCAFFOLD
export function PrivacyScreen() {
  return (
    <Screen>
      <Header title="Privacy" />
    </Screen>
  );
}
