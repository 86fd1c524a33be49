import { useTranslation } from 'react-i18next';

import { StatRow } from '@/components/ui/StatRow';
import { SwipeableRow } from '@/components/ui/SwipeableRow';
import { WatchStatusBadge } from '@/components/watch/WatchStatusBadge';
import { useFormatter } from '@/hooks/useSettings';
import type { Plan } from '@/src/plan/plan';

import { CourseCard } from './CourseCard';

interface PlanCardProps {
  plan: Plan;
  onPress: () => void;
  onDelete: () => void;
}

export function PlanCard({ plan, onPress, onDelete }: PlanCardProps) {
  const { t } = useTranslation();
  const { formatDistance, formatLength } = useFormatter();

  const activity = t(`common.activity.${plan.activity}`);
  const distance = formatDistance(plan.distanceM);
  const hasElevation = plan.thumbnailElevationsM.some((elevationM) => elevationM !== null);
  const ascent = hasElevation ? formatLength(plan.ascentM) : t('plans.noElevation');

  return (
    <SwipeableRow
      label={plan.name}
      description={t('plans.cardSummary', { activity, distance, ascent, count: plan.cues.length })}
      deleteLabel={t('plans.delete.label', { name: plan.name })}
      onPress={onPress}
      onDelete={onDelete}
    >
      <CourseCard
        plan={plan}
        subtitle={plan.isSample ? t('plans.sampleActivity', { activity }) : activity}
        badge={<WatchStatusBadge plan={plan} />}
      >
        <StatRow
          stats={[
            { label: t('common.distance'), value: distance },
            { label: t('common.ascent'), value: ascent },
            { label: t('common.cues'), value: String(plan.cues.length) },
          ]}
        />
      </CourseCard>
    </SwipeableRow>
  );
}
