import { Icon } from '@/components/ui/Icon';
import type { Activity } from '@/src/plan/plan';
import { colors } from '@/src/theme';
import { useStore } from 'zustand';

import type { WatchSimulator } from '../../standIns/watch';

const WORKOUT_TYPES: Record<Activity, string> = {
  road_run: 'Outdoor Run',
  trail_run: 'Outdoor Run',
  hike: 'Hiking',
  cycle: 'Outdoor Cycle',
};

/** The workout that a real watch would have opened for the running session. */
export function WorkoutHandoff({ watch }: { watch: WatchSimulator }) {
  const { supportsMetricAlerts } = useStore(watch.state);
  const planId = useStore(watch.tracker.state, ({ session }) => session?.planId);
  const plan = useStore(watch.library.state).plans.find(({ payload }) => payload.planId === planId);
  if (!plan) return null;

  const { activity, metricAlert } = plan.payload;
  const alertText = supportsMetricAlerts && metricAlert ? metricAlert.text : 'No metric alert';
  return (
    <div className="watch-workout" role="note" aria-label="Workout">
      <Icon name="fitness" size={22} color={colors.success} />
      <span>
        <small>The Workout app opens {WORKOUT_TYPES[activity]}</small>
        {alertText}
      </span>
    </div>
  );
}
