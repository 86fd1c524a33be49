import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, View } from 'react-native';
import { useStore } from 'zustand';

import { layout } from '@/components/ui/layout';
import { useDisplayUnits } from '@/hooks/useDisplayUnits';
import { useFormatter } from '@/hooks/useSettings';
import type { RouteCursor } from '@/src/route/cursor';
import { getRoundStep } from '@/src/route/display/ticks';
import { getSpanM } from '@/src/route/range';
import { stepDistance } from '@/src/route/snapping';

import type { Plot } from './plot';

const MAX_STEP_COUNT = 50;
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }, { name: 'activate' }];

interface ProfileSliderProps {
  plot: Plot;
  cursor: RouteCursor;
  onActivate: (distanceM: number) => void;
}

/** The profile as a screen reader meets it: a slider that steps the cursor. */
export function ProfileSlider({ plot, cursor, onActivate }: ProfileSliderProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const { distanceUnitM } = useDisplayUnits();
  const distanceM = useStore(cursor.state, (state) => state.settledM);
  const range = plot.viewport.drawn;

  function handleAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
    if (actionName === 'activate') return onActivate(distanceM);
    const stepM = getRoundStep(getSpanM(range) / distanceUnitM / MAX_STEP_COUNT) * distanceUnitM;
    cursor.moveTo(stepDistance(plot.route, distanceM, actionName === 'increment' ? stepM : -stepM));
  }

  return (
    <View
      accessible
      // iOS maps role="slider" to no trait.
      accessibilityRole="adjustable"
      aria-label={t('route.profile.label')}
      aria-valuemin={Math.round(range.fromM)}
      aria-valuemax={Math.round(range.toM)}
      aria-valuenow={Math.round(distanceM)}
      aria-valuetext={formatDistance(distanceM, 2)}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={handleAction}
      onAccessibilityTap={() => onActivate(distanceM)}
      style={layout.fill}
    />
  );
}
