import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

// SCAFFOLD
export function MetricAlertScreen() {
  return (
    <Screen>
      <Header title="MetricAlert" />
    </Screen>
  );
}
