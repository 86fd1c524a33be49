import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useFormatter } from '@/hooks/useSettings';
import { countUnresolvedCutoffs } from '@/src/plan/pacing/goal';
import type { Plan } from '@/src/plan/plan';
import { listRetimableSeries } from '@/src/plan/series/seriesEdits';
import { describeRule } from '@/src/plan/series/seriesText';
import type { Route } from '@/src/route/route';

interface GoalNoticesProps {
  plan: Plan;
  draftPlan: Plan;
  route: Route;
}

/** The side effects of saving `draftPlan` over `plan`. */
export function GoalNotices({ plan, draftPlan, route }: GoalNoticesProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const cutoffCount = countUnresolvedCutoffs(draftPlan);

  return (
    <>
      {cutoffCount > 0 && (
        <Notice tone="warning" message={t('goal.unusableCutoffs', { count: cutoffCount })} />
      )}
      {listRetimableSeries(plan, draftPlan, route).map(({ id, template, interval }) => (
        <Notice
          key={id}
          message={t('goal.retimedSeries', {
            rule: describeRule(template.title, interval, formatter),
          })}
        />
      ))}
    </>
  );
}
