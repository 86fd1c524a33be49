import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useFormatter } from '@/hooks/useSettings';
import { createSchedule } from '@/src/plan/pacing/schedule';
import type { Plan } from '@/src/plan/plan';
import type { Route } from '@/src/route/route';

interface GoalOverrunNoticeProps {
  plan: Plan;
  route: Route;
  onEditGoal: () => void;
}

/** Shown when later edits, such as longer stops, have made the goal time impossible. */
export function GoalOverrunNotice({ plan, route, onEditGoal }: GoalOverrunNoticeProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { goalTimeS } = plan;
  if (goalTimeS === null || createSchedule(plan, route)?.finishTimeS === goalTimeS) return null;

  return (
    <Notice tone="warning" message={t('timeline.goalOverrun', { goal: formatDuration(goalTimeS) })}>
      <Button label={t('timeline.changeGoal')} onPress={onEditGoal} />
    </Notice>
  );
}
