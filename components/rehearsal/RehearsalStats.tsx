import { useTranslation } from 'react-i18next';

import { StatRow } from '@/components/ui/StatRow';
import { useFormatter } from '@/hooks/useSettings';
import { createSchedule } from '@/src/plan/pacing/schedule';
import type { Plan } from '@/src/plan/plan';
import { formatHoursMinutes } from '@/src/plan/units/format';
import type { Route } from '@/src/route/route';

interface RehearsalStatsProps {
  plan: Plan;
  route: Route;
  distanceM: number;
  /** The cue of the last alert. */
  cueId?: string;
}

export function RehearsalStats({ plan, route, distanceM, cueId }: RehearsalStatsProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const schedule = createSchedule(plan, route);
  const cueNumber = plan.cues.findIndex(({ id }) => id === cueId) + 1;
  const timeStats = schedule
    ? [
        {
          label: t('rehearsal.plannedTime'),
          value: formatHoursMinutes(schedule.getElapsedAt(distanceM)),
        },
      ]
    : [];

  return (
    <StatRow
      stats={[
        { label: t('rehearsal.done'), value: formatDistance(distanceM) },
        { label: t('rehearsal.toGo'), value: formatDistance(route.distanceM - distanceM) },
        ...timeStats,
        {
          label: t('rehearsal.cue'),
          value: t('rehearsal.cueNumber', { cueNumber, total: plan.cues.length }),
        },
      ]}
    />
  );
}
