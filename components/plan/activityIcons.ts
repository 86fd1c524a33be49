import type { IconName } from '@/components/ui/Icon';
import type { Activity } from '@/src/plan/plan';

export const activityIcons: Record<Activity, IconName> = {
  road_run: 'footsteps',
  trail_run: 'trail-sign',
  hike: 'walk',
  cycle: 'bicycle',
};
