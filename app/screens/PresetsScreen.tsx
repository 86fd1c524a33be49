import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

// SCAFFOLD
export function PresetsScreen() {
  return (
    <Screen>
      <Header title="Presets" />
    </Screen>
  );
}
