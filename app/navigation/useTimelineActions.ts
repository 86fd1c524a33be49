import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { PlanningTool } from '@/components/timeline/PlanningTools';
import { useEditPlan } from '@/hooks/usePlans';
import { useSettings } from '@/hooks/useSettings';
import { type Cue, cueContentSchema } from '@/src/plan/cue';
import { removeCue } from '@/src/plan/cueEdits';
import type { Plan } from '@/src/plan/plan';
import { removeSeries } from '@/src/plan/series/seriesEdits';
import { suggestCopyDistanceM, suggestCueDistanceM } from '@/src/plan/timeline/suggestedDistance';
import { showToast } from '@/src/store/toastStore';

import type { RootNavigation } from './routes';

export function useTimelineActions(plan: Plan) {
  const { t } = useTranslation();
  const { navigate } = useNavigation<RootNavigation>();
  const { units } = useSettings();
  const planId = plan.id;
  const { mutate } = useEditPlan(planId);

  return {
    openTool: (tool: PlanningTool) => navigate(tool, { planId }),
    addCue: () => navigate('CueEditor', { planId, distancesM: [suggestCueDistanceM(plan, units)] }),
    editCue: (cue: Cue) => navigate('CueEditor', { planId, cueId: cue.id }),
    duplicateCue: (cue: Cue) =>
      navigate('CueEditor', {
        planId,
        distancesM: [suggestCopyDistanceM(plan, cue, units)],
        initialContent: cueContentSchema.parse(cue),
      }),
    deleteCue: ({ id, title }: Cue) =>
      mutate((latestPlan) => removeCue(latestPlan, id), {
        onSuccess: () => showToast('success', t('cueEditor.deleted', { title })),
      }),
    editSeries: (seriesId: string) => navigate('Series', { planId, seriesId }),
    deleteSeries: (seriesId: string) =>
      mutate((latestPlan) => removeSeries(latestPlan, seriesId), {
        onSuccess: () => showToast('success', t('series.deleted')),
      }),
  };
}
