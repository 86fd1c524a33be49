import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCueForm } from '@/components/cue/form/useCueForm';
import { useEditPlan } from '@/hooks/usePlans';
import { useServices } from '@/hooks/useRuntime';
import { useSeriesRuleForm } from '@/hooks/useSeriesRuleForm';
import { useSettings } from '@/hooks/useSettings';
import type { Plan, Series } from '@/src/plan/plan';
import {
  createNumberedCues,
  getSeriesLayout,
  listOtherCues,
  matchesSeriesRule,
  removeSeries,
  saveSeries,
} from '@/src/plan/series/seriesEdits';
import { suggestSeriesTemplate } from '@/src/plan/series/seriesTemplate';
import type { Route } from '@/src/route/route';
import { showToast } from '@/src/store/toastStore';

import { useKindTitle } from './useKindTitle';

/** Edits the series with `seriesId`, or a new one. Its id is fixed, so saving twice adds it once. */
export function useSeriesEditor(plan: Plan, route: Route, seriesId: string | undefined) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { defaultRadiusM } = useSettings();
  const { mutate, isPending, isSuccess } = useEditPlan(plan.id);
  const [id] = useState(() => seriesId ?? createId());
  const storedSeries = plan.series.find((series) => series.id === id);
  const cueForm = useCueForm(storedSeries?.template ?? suggestSeriesTemplate(plan, defaultRadiusM));
  const { control, handleSubmit, isDirty, draftRule } = useSeriesRuleForm(
    storedSeries,
    route.distanceM,
  );

  useKindTitle(cueForm);

  const seriesLayout = draftRule && getSeriesLayout(plan, route, { ...draftRule, id });
  const distancesM = seriesLayout?.distancesM ?? [];

  function storeSeries(series: Series) {
    mutate((latestPlan) =>
      cueForm.applyBulkEdit(saveSeries(latestPlan, route, series, createId), series.template),
    );
  }

  return {
    cueForm,
    ruleControl: control,
    draftRule,
    seriesLayout,
    previewCues: createNumberedCues(cueForm.content, route, distancesM, String),
    otherCues: listOtherCues(plan, id),
    isNew: seriesId === undefined,
    needsGoal: draftRule?.interval.type === 'time' && plan.goalTimeS === null,
    hasDiverged: storedSeries !== undefined && !matchesSeriesRule(plan, route, storedSeries),
    isDirty: isDirty || cueForm.isDirty,
    isSaving: isPending || isSuccess,
    isSaved: isSuccess,
    submitSeries: handleSubmit((rule) =>
      cueForm.submit((template) => storeSeries({ ...rule, id, template })),
    ),
    deleteSeries: () =>
      mutate((latestPlan) => removeSeries(latestPlan, id), {
        onSuccess: () => showToast('success', t('series.deleted')),
      }),
  };
}
