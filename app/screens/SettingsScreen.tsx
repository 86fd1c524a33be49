import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

// SCAFFOLD
export function SettingsScreen() {
  return (
    <Screen>
      <Header title="Settings" />
    </Screen>
  );
}
