import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

// SCAFFOLD
export function CueEditorScreen() {
  return (
    <Screen>
      <Header title="CueEditor" />
    </Screen>
  );
}
