import { useTranslation } from 'react-i18next';

import { ScrollContent } from '@/components/ui/ScrollContent';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useEditPlan } from '@/hooks/usePlans';
import type { Activity, Plan } from '@/src/plan/plan';
import { colors } from '@/src/theme';

import { ActivityPicker } from './ActivityPicker';

export function ActivitySheet({ plan, onClose }: { plan: Plan; onClose: () => void }) {
  const { t } = useTranslation();
  const editPlan = useEditPlan(plan.id);

  function saveActivity(activity: Activity) {
    if (activity === plan.activity) onClose();
    else editPlan.mutate((current) => ({ ...current, activity }), { onSuccess: onClose });
  }

  return (
    <Sheet title={t('common.activityLabel')} onClose={onClose}>
      <ScrollContent>
        <Text color={colors.muted}>{t('planEditor.activityEffect')}</Text>
        <ActivityPicker value={plan.activity} onChange={saveActivity} isLabelHidden />
      </ScrollContent>
    </Sheet>
  );
}
